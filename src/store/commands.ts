import type { CoreStores } from './createCoreStores';
import type { EditorStore } from './editor/editorState';
import type { PerformanceStore } from './performance/performanceState';
import type { StyleEditorStore } from './styleEditor/styleEditorState';
import type { TransportStore } from './transport/transportState';

export const COMMAND_LABELS = {
  play: 'Play or stop',
  record: 'Record',
  loop: 'Loop',
  undo: 'Undo',
  redo: 'Redo',
  cursorLeft: 'Previous bar',
  cursorRight: 'Next bar',
  beatLeft: 'Previous beat',
  beatRight: 'Next beat',
  goToStart: 'Go to the start',
  tempoUp: 'Faster',
  tempoDown: 'Slower',
  keyUp: 'Key up',
  keyDown: 'Key down',
  metronome: 'Metronome',
  nextSection: 'Next section',
  finishAfterPass: 'Finish after this pass',
} as const;

export type CommandName = keyof typeof COMMAND_LABELS;

/** The one table behind buttons, keyboard shortcuts and MIDI bindings. */
export type Commands = Record<CommandName, () => void>;

interface Dependencies extends Pick<CoreStores, 'song' | 'settings'> {
  transport: TransportStore;
  editor: EditorStore;
  performance: PerformanceStore;
  styleEditor: StyleEditorStore;
}

function createSongCommands({
  song,
  settings,
  transport,
  editor,
  performance,
}: Dependencies): Commands {
  /** While chord entry is open, the cursor is its bar, so a pedal steps through the chart. */
  function moveCursor(direction: -1 | 1): void {
    const { entry, moveToPreviousBar, moveToNextBar } = editor.getState();
    if (!entry) transport.getState().moveCursorByBars(direction);
    else if (direction < 0) moveToPreviousBar();
    else moveToNextBar();
  }

  return {
    play: () => transport.getState().togglePlayback(),
    record: () => performance.getState().toggleRecord(),
    loop: () => transport.getState().toggleLoop(),
    undo: () => song.getState().undo(),
    redo: () => song.getState().redo(),
    cursorLeft: () => moveCursor(-1),
    cursorRight: () => moveCursor(1),
    beatLeft: () => transport.getState().moveCursorByBeats(-1),
    beatRight: () => transport.getState().moveCursorByBeats(1),
    goToStart: () => transport.getState().seek(0),
    tempoUp: () => transport.getState().changeTempoBy(1),
    tempoDown: () => transport.getState().changeTempoBy(-1),
    keyUp: () => transport.getState().transposeBy(1),
    keyDown: () => transport.getState().transposeBy(-1),
    metronome: () =>
      settings.getState().updateSettings({ metronome: !settings.getState().settings.metronome }),
    nextSection: () => transport.getState().jumpToNextSection(),
    finishAfterPass: () => transport.getState().finishAfterPass(),
  };
}

/** While the Style Editor is open, it takes the commands, so that none changes the unseen song. */
export function createCommands(stores: Dependencies): Commands {
  const { styleEditor } = stores;
  const styleCommands: Partial<Commands> = {
    play: () => styleEditor.getState().togglePlayback(),
    undo: () => styleEditor.getState().undo(),
    redo: () => styleEditor.getState().redo(),
  };
  const songCommands = createSongCommands(stores);
  const commands = { ...songCommands };
  for (const name of Object.keys(commands) as CommandName[]) {
    commands[name] = () => (styleEditor.getState().style ? styleCommands : songCommands)[name]?.();
  }
  return commands;
}
