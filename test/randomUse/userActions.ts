import fc from 'fast-check';
import { writeSongJson } from '../../src/formats/json/writeSongJson';
import { runTask } from '../../src/formats/task';
import { parseChord } from '../../src/music/chord';
import { C_MAJOR, createKey } from '../../src/music/key';
import { addPart, removePart, setStyleFeel } from '../../src/song/edits/styleEdits';
import { STARTING_FORMS } from '../../src/song/startingForms';
import { listBarIds } from '../../src/song/timeline';
import { COMMAND_LABELS } from '../../src/store/commands';
import { parseTypedBars } from '../../src/store/editor/parseTypedBars';
import { arbitraryEdit, pickItem } from '../arbitraryEdit';
import { createSourceFile } from '../createFakeFileService';

export const RECORD_PAD = 20;
export const FADER_CONTROLLER = 7;
const KEY_PITCHES = [60, 64, 67, 71];

const BUILT_IN_STYLE_IDS = ['campfire-pop', 'country-waltz', 'power-ballad'];
const CHORD_SYMBOLS = ['Am7', 'Bb/D', 'F#m7b5', 'N.C.'];

const getSong = (app) => app.get('song').song;
const pickBarId = (app, seed) => (getSong(app) ? pickItem(listBarIds(getSong(app)), seed) : 'none');
const pickSongId = (app, seed) => pickItem(app.get('songIndex').songs, seed)?.id ?? 'none';
const pickUserStyleId = (app, seed) => pickItem(app.get('styles').userStyles, seed)?.id ?? 'none';
const pickTrackId = (app, seed) => pickItem(app.get('band').tracks, seed)?.id ?? 'none';
const runCommand = (name) => (app) => app.stores.commands[name]();

const LIBRARY_ACTIONS = {
  openSong: (app, seed) => app.get('library').showSong(pickSongId(app, seed)),
  openDemo: (app, seed) => app.get('library').showSong(pickItem(app.get('library').demos, seed).id),
  createSong: (app, seed) =>
    app.get('library').createNewSong({
      title: `New ${seed}`,
      key: createKey(seed, 'minor'),
      form: pickItem(STARTING_FORMS, seed),
    }),
  renameSong: (app, seed) => app.get('library').renameSong(pickSongId(app, seed), `Tune ${seed}`),
  duplicateSong: (app, seed) => app.get('library').duplicateSong(pickSongId(app, seed)),
  deleteSong: (app, seed) => app.get('library').deleteSong(pickSongId(app, seed)),
  receiveFile(app) {
    const song = getSong(app) ?? app.get('library').demos[0];
    const style = app.get('styles').userStyles.find(({ id }) => id === song.styleId) ?? null;
    const text = runTask(writeSongJson(song, style));
    app.services.files.receiveFile(createSourceFile('song.json', text));
  },
  confirmImport(app) {
    const { step, confirmImport } = app.get('importer');
    if (step.content) confirmImport(step.content.song);
  },
  exportMidi: (app, seed) => app.get('exporter').shareMidiFile([pickTrackId(app, seed)]),
  runNoticeAction: (app) => app.get('notices').notice?.action?.run(),
};

const CHART_ACTIONS = {
  toggleLoop: runCommand('loop'),
  moveCursor: runCommand('cursorRight'),
  openEntry: (app, seed) => getSong(app) && app.get('editor').openEntry(pickBarId(app, seed)),
  enterChord: (app, seed) =>
    app.get('editor').enterChord(parseChord(pickItem(CHORD_SYMBOLS, seed), C_MAJOR)),
  typeBars: (app) =>
    app.get('editor').enterBars(parseTypedBars('C G | F', C_MAJOR, '4/4', 1)['bars']),
  extendSelection: (app, seed) => app.get('editor').extendSelection(pickBarId(app, seed)),
  copySelection: (app) => app.get('editor').copySelection(),
  deleteSelection: (app) => app.get('editor').deleteSelection(),
  paste: (app, seed) => app.get('editor').pasteAfter(pickBarId(app, seed)),
  shiftBar: (app, seed) => app.get('editor').shiftBar(pickBarId(app, seed), seed % 2 ? 1 : -1),
  toggleMute: (app, seed) => app.get('song').toggleMute(pickTrackId(app, seed)),
  toggleSolo: (app, seed) => app.get('song').toggleSolo(pickTrackId(app, seed)),
};

const STYLE_ACTIONS = {
  reopenSong: LIBRARY_ACTIONS.openSong,
  selectStyle: (app, seed) => app.get('band').selectStyle(pickItem(BUILT_IN_STYLE_IDS, seed)),
  selectUserStyle: (app, seed) => app.get('band').selectStyle(pickUserStyleId(app, seed)),
  copyStyle: (app, seed) => app.get('myStyles').copyStyle(pickItem(BUILT_IN_STYLE_IDS, seed)),
  renameStyle: (app, seed) => app.get('myStyles').renameStyle(pickUserStyleId(app, seed), 'Mine'),
  deleteStyle: (app, seed) => app.get('styles').deleteUserStyle(pickUserStyleId(app, seed)),
  editStyle(app, seed) {
    const { openStyle, editStyle, togglePlayback, closeStyle } = app.get('styleEditor');
    openStyle(pickUserStyleId(app, seed));
    togglePlayback();
    editStyle(pickItem([addPart('Organ'), removePart('Bass'), setStyleFeel({ tempo: 99 })], seed), {
      mergeKey: 'style',
    });
    if (seed % 4 > 0) closeStyle();
  },
  closeStyle: (app) => app.get('styleEditor').closeStyle(),
  previewStyle: (app, seed) =>
    getSong(app) &&
    app.get('transport').startPreview({
      id: 'preview',
      song: getSong(app),
      style: app.get('styles').findStyle(pickItem(BUILT_IN_STYLE_IDS, seed)),
    }),
};

const PERFORMANCE_ACTIONS = {
  play: (app) => app.get('transport').play(),
  runCommand: (app, seed) => runCommand(pickItem(Object.keys(COMMAND_LABELS), seed))(app),
  tapRecordPad: (app) => app.controller.tapKeys(RECORD_PAD),
  pressKey: (app, seed) => app.controller.sendNote(pickItem(KEY_PITCHES, seed), 90),
  releaseKeys: (app) => KEY_PITCHES.forEach((pitch) => app.controller.sendNote(pitch, 0)),
  tapChord: (app) => app.controller.tapKeys(...KEY_PITCHES),
  moveSustainPedal: (app, seed) => app.controller.sendControlChanges(64, [seed % 2 ? 127 : 0]),
  moveFader: (app, seed) => app.controller.sendControlChanges(FADER_CONTROLLER, [9, seed % 128]),
  setRecordMode: (app, seed) => app.get('performance').setRecordMode(seed % 2 ? 'live' : 'step'),
  takeStep: (app, seed) => app.get('performance')[pickItem(['enterTie', 'stepBack'], seed)](),
  armTrack: (app, seed) => app.get('performance').armTrackOfKind(seed % 2 === 0),
  setKeyCycle: (app, seed) => app.get('transport').setKeyCycle(seed % 2 ? 'fourth' : null),
  setSpeedTrainer: (app) =>
    app
      .get('transport')
      .setSpeedTrainer({ startTempo: 200, targetTempo: 300, step: 20, passesPerStep: 1 }),
};

const DEVICE_ACTIONS = {
  changePlan: (app, seed) => app.setPro(seed % 2 === 0),
  closePaywall: (app) => app.get('access').closePaywall(),
  leaveApp: (app) => [false, true].forEach(app.services.appLifecycle.emit),
  interruptAudio: (app) => app.services.audioEngine.interrupt({ type: 'began' }),
  reconnectController: (app) => [app.controller.disconnect(), app.controller.connect()],
  failOneWrite: (app, seed) => (app.services.database.writesUntilFailure = seed % 8),
};

const ACTION_GROUPS = [
  LIBRARY_ACTIONS,
  CHART_ACTIONS,
  STYLE_ACTIONS,
  PERFORMANCE_ACTIONS,
  DEVICE_ACTIONS,
];
const ACTIONS = Object.assign(
  { undo: runCommand('undo'), redo: runCommand('redo') },
  ...ACTION_GROUPS,
);

const arbitrarySongEdit = arbitraryEdit.map((buildEdit) => ({
  name: 'editSong',
  run: (app) => getSong(app) && app.get('song').editSong(buildEdit(getSong(app))),
}));

function createArbitraryAction(actionNames: string[]) {
  const arbitraryNamedAction = fc
    .tuple(fc.constantFrom(...actionNames, 'undo', 'redo'), fc.nat(400))
    .map(([name, seed]) => ({ name: `${name} ${seed}`, run: (app) => ACTIONS[name](app, seed) }));
  return fc.oneof(
    { arbitrary: arbitraryNamedAction, weight: 3 },
    { arbitrary: arbitrarySongEdit, weight: 1 },
  );
}

/**
 * Generates a generator of actions. Each draws on a few actions of one or two groups, because a
 * uniform choice among all of them would rarely bring two that conflict together.
 */
export const arbitraryActionSource = fc
  .subarray(ACTION_GROUPS, { minLength: 1, maxLength: 2 })
  .chain((groups) => fc.subarray(groups.flatMap(Object.keys), { minLength: 5 }))
  .map(createArbitraryAction);
