import { fireEvent, screen } from '@testing-library/react-native';

import { listDiatonicChords } from '../../src/music/diatonicChords';
import type { FakeAudioEngine } from '../createFakeAudioEngine';
import { createTestSong, formatChart } from '../createTestSong';
import { BASS, formatBarRoots, getNoteName } from '../playbackFixtures';
import { enterText, press, renderApp, runAndSettle } from '../renderApp';

const BAR_TICKS = 1920;
const EIGHTH_TICKS = 240;

type App = Awaited<ReturnType<typeof renderApp>>;

async function playBars({ stores, services }: App, barCount: number) {
  await runAndSettle(() => stores.settings.getState().updateSettings({ countInBars: 0 }));
  await press('Play');
  const barSeconds = 240 / stores.song.getState().song!.tempo;
  await runAndSettle(() => services.audioEngine.advance(barCount * barSeconds));
}

/** The note names that a track sounds in a bar before its last eighth, where the next chord may be pushed. */
function listNoteNames(engine: FakeAudioEngine, trackId: string, barIndex: number) {
  const startTick = barIndex * BAR_TICKS + EIGHTH_TICKS / 2;
  const endTick = (barIndex + 1) * BAR_TICKS - EIGHTH_TICKS;
  const notes = engine
    .getSoundedNotes(trackId)
    .filter((note) => note.tick !== null && note.tick < endTick && note.endTick! > startTick);
  return [...new Set(notes.map(({ pitch }) => getNoteName(pitch)))].sort();
}

async function restartApp(app: App) {
  const songId = app.stores.song.getState().song!.id;
  await runAndSettle(() => app.stores.song.getState().flushSaves());
  app.unmount();
  const restartedApp = await renderApp({ services: app.services });
  await runAndSettle(() => restartedApp.stores.library.getState().showSong(songId));
  return restartedApp;
}

const transposeBy = ({ stores }: App, semitones: number) =>
  runAndSettle(() => stores.transport.getState().transposeBy(semitones));

const listBarLabels = () =>
  screen.getAllByLabelText(/^Bar \d+: /).map((bar) => bar.props.accessibilityLabel.split(': ')[1]);

test('acceptance 2: after eight taps enter C | Am | F | G, every part plays and follows the chords', async () => {
  const app = await renderApp();
  await press('New song');
  await press('Create');
  const taps = [
    'Bar 1: empty',
    'Chord C',
    'Next bar',
    'Chord Am',
    'Next bar',
    'Chord F',
    'Next bar',
    'Chord G',
  ];
  for (const label of taps) await press(label);
  await press('Done');
  await press(/^Style: /);
  await runAndSettle(() => app.stores.band.getState().selectStyle('campfire-pop'));
  await press('Back');
  await playBars(app, 4);

  const engine = app.services.audioEngine;
  const { tracks } = app.stores.band.getState();
  expect(tracks.map(({ part }) => part)).toEqual(['Drums', 'Bass', 'Guitar', 'Piano', 'Strings']);
  expect(tracks.filter(({ id }) => engine.getSoundedNotes(id).length === 0)).toEqual([]);
  expect(formatBarRoots(engine)).toBe('C A F G');
  expect(['A', 'C', 'E']).toEqual(expect.arrayContaining(listNoteNames(engine, BASS, 1)));
  for (const { id } of tracks.slice(2))
    expect(listNoteNames(engine, id, 1)).toEqual(['A', 'C', 'E']);
});

describe('acceptance 9: after 51 edits, exactly 50 can be undone', () => {
  async function applyEditsPastUndoLimit() {
    const app = await renderApp({ openSong: createTestSong('C') });
    const { bars } = app.stores.song.getState().song!;
    const editor = app.stores.editor.getState();
    const chords = listDiatonicChords('major');
    await runAndSettle(() => {
      for (let editNumber = 1; editNumber <= 51; editNumber++) {
        editor.openEntry(Object.keys(bars)[0]);
        editor.enterChord(chords[editNumber % chords.length]);
        editor.closeEntry();
      }
    });
    return app;
  }

  async function undoAll() {
    const undoButton = screen.getByLabelText('Undo');
    let undoCount = 0;
    for (; undoCount < 60 && !undoButton.props.accessibilityState.disabled; undoCount++) {
      await runAndSettle(() => fireEvent.press(undoButton));
    }
    return undoCount;
  }

  test.each([
    ['in one session', async (app: App) => app],
    ['across a restart', restartApp],
  ])('%s', async (_, continueWith) => {
    const { stores } = await continueWith(await applyEditsPastUndoLimit());
    expect(await undoAll()).toBe(50);
    expect(formatChart(stores.song.getState().song!)).toBe('Dm');
  });
});

describe('transposed chords', () => {
  async function typeChart(text: string) {
    const app = await renderApp({ openSong: createTestSong('%') });
    await press('Bar 1: empty');
    await press('Type chords');
    await enterText('Chords', text);
    await press('Enter');
    await press('Done');
    return app;
  }

  async function transposeSlashChords() {
    const app = await typeChart('Cm/eb | Cmi/G');
    await transposeBy(app, 2);
    return app;
  }

  test('Cm/eb and Cmi/G up 2 are Dm/F and Dm/A in the chart and the entry sheet', async () => {
    await transposeSlashChords();
    expect(listBarLabels()).toEqual(['Dm/F', 'Dm/A']);

    await press('Bar 1: Dm/F');
    expect(screen.getByLabelText('Root D')).toBeSelected();
    expect(screen.getByLabelText('Quality m')).toBeSelected();
    await press('Slash bass');
    expect(screen.getByLabelText('Bass F')).toBeSelected();
    await press('Next bar');
    expect(screen.getByLabelText('Dm/A')).toBeTruthy();
  });

  test('Cm/eb and Cmi/G up 2 sound as Dm/F and Dm/A', async () => {
    const app = await transposeSlashChords();
    await playBars(app, 2);
    expect(formatBarRoots(app.services.audioEngine)).toBe('F A');
    expect(listNoteNames(app.services.audioEngine, 'part:Guitar', 0)).toEqual(['A', 'D', 'F']);
  });

  test('C Am Bb is A F♯m G in A, and comes back unchanged after a restart', async () => {
    const app = await typeChart('C | Am | Bb');
    await transposeBy(app, -3);
    expect(listBarLabels()).toEqual(['A', 'F♯m', 'G']);

    const restartedApp = await restartApp(app);
    expect(listBarLabels()).toEqual(['A', 'F♯m', 'G']);
    await transposeBy(restartedApp, 3);
    expect(listBarLabels()).toEqual(['C', 'Am', 'B♭']);
  });

  test('qualities with a slash or a letter of a note name keep their quality', async () => {
    const app = await typeChart('C6/9 | C6/9/E | Fadd9 | Faug | AmM7');
    await transposeBy(app, 2);
    expect(listBarLabels()).toEqual(['D6/9', 'D6/9/F♯', 'Gadd9', 'Gaug', 'BmMaj7']);
    await playBars(app, 4.5);
    expect(formatBarRoots(app.services.audioEngine)).toBe('D F# G G B');
  });
});
