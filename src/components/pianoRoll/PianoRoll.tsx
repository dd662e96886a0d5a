import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { getMeter } from '../../music/timeSignature';
import type { Pitch, Ticks } from '../../music/units';
import { IconChip } from '../IconChip';
import { Text } from '../Text';
import { getPitchRange } from './noteOperations';
import { NotePanel } from './NotePanel';
import type { PianoRollProps } from './PianoRollProps';
import { getPitchName } from './PitchRows';
import { RollCanvas } from './RollCanvas';
import { createFrame, getLaneHeight, type Size } from './rollLayout';
import { useIsPanelBeside } from './RollPanel';
import { RollToolbar } from './RollToolbar';
import type { RollNote } from './rollTypes';
import { useNoteEditor } from './useNoteEditor';
import { ViewPanel } from './ViewPanel';
import { getPitchAt, revealPitch, revealTick, type Viewport } from './viewport';

/** Edits a list of notes. It is controlled, and knows nothing of songs or styles. */
export function PianoRoll({ ref, ...roll }: PianoRollProps): ReactElement {
  const { notes, isDrumKit, barCount, getBarLabel } = roll;
  const { barTicks, beatTicks } = getMeter(roll.timeSig);
  const isPanelBeside = useIsPanelBeside();
  const viewportRef = useRef<Viewport>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [isSelecting, setIsSelecting] = useState(false);
  const [openPanel, setOpenPanel] = useState<'notes' | 'view' | null>(null);

  const { lowestPitch, highestPitch } = useMemo(
    () => getPitchRange(notes, isDrumKit),
    [notes, isDrumKit],
  );
  const bounds = useMemo(
    () => ({ lowestPitch, highestPitch, endTick: barCount * barTicks }),
    [lowestPitch, highestPitch, barCount, barTicks],
  );
  const frame = useMemo(
    () => size && createFrame(size, bounds, barTicks, isDrumKit),
    [size, bounds, barTicks, isDrumKit],
  );
  const editor = useNoteEditor(roll, bounds);
  const { selectedNotes, selectId } = editor;

  const handle = useMemo(
    () => ({
      revealTick: (tick: Ticks) =>
        void (viewportRef.current && scheduleOnUI(revealTick, viewportRef.current, tick)),
      revealPitch: (pitch: Pitch) =>
        void (viewportRef.current && scheduleOnUI(revealPitch, viewportRef.current, pitch)),
    }),
    [],
  );
  useImperativeHandle(ref, () => handle, [handle]);

  const inspectedNote = openPanel === 'notes' ? selectedNotes[0] : undefined;
  useEffect(() => {
    if (!inspectedNote) return;
    handle.revealTick(inspectedNote.tick);
    handle.revealPitch(inspectedNote.pitch);
  }, [handle, inspectedNote, frame]);

  const describeNote = useCallback(
    ({ tick, pitch }: RollNote) => {
      const { number } = getBarLabel(Math.floor(tick / barTicks));
      const beat = Math.round(100 * (1 + (tick % barTicks) / beatTicks)) / 100;
      return `${getPitchName(pitch, isDrumKit)}, bar ${number} beat ${beat}`;
    },
    [getBarLabel, barTicks, beatTicks, isDrumKit],
  );
  const inspectNote = useCallback(
    (noteId: string) => {
      selectId(noteId);
      setOpenPanel('notes');
    },
    [selectId],
  );

  function editNotes(): void {
    const firstNote = notes.find(({ tick }) => tick >= roll.cursorTick) ?? notes[0];
    if (selectedNotes.length > 0) setOpenPanel('notes');
    else if (firstNote) inspectNote(firstNote.id);
  }

  function addNoteAtCursor(): void {
    const viewport = viewportRef.current;
    if (!viewport) return;
    editor.addNote(
      roll.cursorTick,
      getPitchAt(viewport, viewport.frame.top + viewport.frame.height / 2),
    );
    setOpenPanel('notes');
  }

  return (
    <View className="flex-1">
      <RollToolbar
        roll={roll}
        editor={editor}
        onAddNote={addNoteAtCursor}
        onEditNotes={editNotes}
        onAdjustView={() => setOpenPanel('view')}
      />
      <View className={isPanelBeside ? 'flex-1 flex-row' : 'flex-1'}>
        <View
          testID="piano-roll-area"
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        >
          {size && frame && (
            <RollCanvas
              key={roll.contentKey}
              roll={roll}
              frame={frame}
              laneHeight={getLaneHeight(size)}
              editor={editor}
              isSelecting={isSelecting}
              viewportRef={viewportRef}
              describeNote={describeNote}
              onActivateNote={inspectNote}
            />
          )}
          <View className="absolute left-1 top-0">
            <IconChip
              icon="select-drag"
              accessibilityLabel="Select several notes"
              isSelected={isSelecting}
              onPress={() => setIsSelecting(!isSelecting)}
            />
          </View>
          {frame && notes.length === 0 && !roll.isRecording && (
            <View
              className="absolute right-0 items-center justify-center px-4"
              style={{
                left: frame.left,
                top: frame.top,
                height: frame.height,
                pointerEvents: 'none',
              }}
            >
              <View className="max-w-[280px] gap-0.5 rounded-card border border-outline bg-surface px-4 py-3">
                <Text variant="label" className="text-center">
                  No notes yet
                </Text>
                <Text variant="meta" className="text-center">
                  {roll.emptyMessage}
                </Text>
              </View>
            </View>
          )}
        </View>
        {inspectedNote && (
          <NotePanel
            roll={roll}
            editor={editor}
            note={inspectedNote}
            title={
              selectedNotes.length > 1
                ? `${selectedNotes.length} notes`
                : describeNote(inspectedNote)
            }
            onClose={() => setOpenPanel(null)}
          />
        )}
        {openPanel === 'view' && (
          <ViewPanel getViewport={() => viewportRef.current} onClose={() => setOpenPanel(null)} />
        )}
      </View>
    </View>
  );
}
