import { screen } from '@testing-library/react-native';

import { createSampleSong } from '../../../../dev/createSampleSong';
import { createPerformer } from '../../../../test/createPerformer';
import { createTestId, createTestSong } from '../../../../test/createTestSong';
import { dragSliderWithPause } from '../../../../test/dragSliderWithPause';
import { addTestTrack } from '../../../../test/editTestSong';
import {
  activate,
  dragInRoll,
  getRollPoint,
  layOutRoll,
  tapRoll,
} from '../../../../test/pianoRollGestures';
import { press, renderApp, runAndSettle } from '../../../../test/renderApp';
import { deleteTrack } from '../../../song/edits/trackEdits';
import { MAX_NOTE_COUNT } from '../../../song/limits';
import { countSongNotes } from '../../../song/noteSummary';
import type { Song } from '../../../song/song';

const FORM = [{ repeatCount: 2, bars: 'C | F G' }];

async function openSong(song: Song) {
  const app = await renderApp({ openSong: song });
  await app.navigate('PianoRoll', { trackId: song.trackOrder[0] });
  await layOutRoll();
  return { ...app, ...createPerformer(app) };
}

const openNotes = (notes: number[][]) =>
  openSong(addTestTrack(createTestSong(FORM), 'Melody', notes));

async function chooseAction(label: string | RegExp) {
  await press('Note actions');
  await press(label);
}

describe('the Piano Roll', () => {
  it('arms its track, and shows chords and repeats in the ruler', async () => {
    const { stores } = await openNotes([]);
    expect(stores.performance.getState().armedTrackId).toBe('Melody');
    expect(screen.getByText('No notes yet')).toBeTruthy();
    expect(screen.getByText(/Verse 2 of 2/)).toBeTruthy();
    expect(screen.getByText('G')).toBeTruthy();
  });

  it('makes one undo step of a drag on the velocity slider that pauses', async () => {
    const { services, stores } = await openNotes([[480, 64]]);
    const getNotes = () => stores.song.getState().song!.notes;
    const originalNotes = getNotes();
    await activate('E4, bar 1 beat 2');
    await dragSliderWithPause(services, 'Velocity', [60, 20]);
    expect(getNotes()).not.toEqual(originalNotes);
    await runAndSettle(stores.commands.undo);
    expect(getNotes()).toEqual(originalNotes);
  });

  it('adds and sounds a tapped note, and deletes it', async () => {
    const { services, listNotes } = await openNotes([[0, 64]]);
    await tapRoll(getRollPoint(1000, 3));
    expect(listNotes()).toEqual([
      [0, 64, 240],
      [960, 67, 240],
    ]);
    expect(services.audioEngine.getSoundedNotes()).toMatchObject([{ pitch: 67 }]);
    await press('Delete notes');
    expect(listNotes()).toEqual([[0, 64, 240]]);
  });

  it('keeps a freely played note’s timing when it is dragged to another pitch', async () => {
    const { listNotes } = await openNotes([[530, 64, 480]]);
    await dragInRoll(getRollPoint(600), getRollPoint(620, -2));
    expect(listNotes()).toEqual([[530, 62, 480]]);
  });

  it('stops a dragged selection at the song’s start as a whole', async () => {
    const { listNotes } = await openNotes([
      [240, 64],
      [960, 64, 480],
    ]);
    await chooseAction('Select all');
    await dragInRoll(getRollPoint(1000), getRollPoint(280));
    expect(listNotes()).toEqual([
      [0, 64, 240],
      [720, 64, 480],
    ]);
  });

  it('pastes at a cursor set on the ruler, and stacks no notes when pasting again', async () => {
    const { listNotes } = await openNotes([
      [240, 64],
      [480, 66],
    ]);
    await chooseAction('Select all');
    await chooseAction('Copy');
    await tapRoll({ ...getRollPoint(1930), y: 10 });
    await chooseAction('Paste at the cursor');
    await chooseAction('Paste at the cursor');
    expect(listNotes().slice(2)).toEqual([
      [1920, 64, 240],
      [2160, 66, 240],
    ]);
  });

  it('duplicates a selection straight after itself', async () => {
    const { listNotes } = await openNotes([
      [0, 64],
      [240, 66, 200],
    ]);
    await chooseAction('Select all');
    await chooseAction('Duplicate');
    expect(listNotes().map(([tick]) => tick)).toEqual([0, 240, 480, 720]);
  });

  it('quantizes to triplets', async () => {
    const { listNotes } = await openNotes([
      [150, 64],
      [335, 66],
    ]);
    await press('Grid: 1/8');
    await press('1/8 triplet');
    await chooseAction('Quantize all to 1/8 triplet');
    expect(listNotes().map(([tick]) => tick)).toEqual([160, 320]);
  });

  it('copies notes to every repeat', async () => {
    const { listNotes } = await openNotes([[480, 64]]);
    await chooseAction('Copy to every repeat');
    expect(listNotes().map(([tick]) => tick)).toEqual([480, 3840 + 480]);
  });

  it('moves and lengthens a note with buttons alone', async () => {
    const { listNotes } = await openNotes([[480, 64]]);
    await activate('E4, bar 1 beat 2');
    for (const label of ['Move later', 'Move up', 'Octave down', 'Lengthen']) await press(label);
    expect(listNotes()).toEqual([[720, 53, 480]]);
  });

  it('shows a note of a live take while it is held, and the recorded note after that', async () => {
    const { toggleRecord, advanceToTick, pressKey, releaseKey } = await openNotes([]);
    await runAndSettle(toggleRecord);
    await runAndSettle(() => advanceToTick(480));
    await runAndSettle(() => pressKey(64));
    expect(screen.getByTestId('held-note-64')).toBeTruthy();
    await runAndSettle(() => releaseKey(64));
    expect(screen.queryByTestId('held-note-64')).toBeNull();
    expect(screen.getByLabelText('E4, bar 1 beat 2')).toBeTruthy();
  });

  it('shows no held note outside a take', async () => {
    const { pressKey } = await openNotes([]);
    await runAndSettle(() => pressKey(64));
    expect(screen.queryByTestId('held-note-64')).toBeNull();
  });

  it('shows the drum track that is armed from the pads', async () => {
    await openNotes([]);
    await press('Keyboard and pads');
    await press('Pads');
    await press('Arm a drum track');
    expect(screen.getByRole('heading', { name: 'Beat' })).toBeTruthy();
    expect(screen.getByText('Side Stick', { includeHiddenElements: true })).toBeTruthy();
    expect(screen.getAllByLabelText(/^Pad /)).toHaveLength(8);
  });

  it('refuses the 50,001st note with a message', async () => {
    const size = { barCount: 1024, recordedTrackCount: 27, noteCount: MAX_NOTE_COUNT };
    const { stores } = await openSong(createSampleSong(size, createTestId));
    await tapRoll(getRollPoint(0, 8.6));
    expect(screen.getByText('A song holds 50,000 recorded notes.')).toBeTruthy();
    expect(countSongNotes(stores.song.getState().song!)).toBe(MAX_NOTE_COUNT);
  });

  it('says so when its track is deleted, and returns to it on Undo', async () => {
    const { stores } = await openNotes([]);
    await runAndSettle(() => stores.song.getState().editSong(deleteTrack('Melody')));
    expect(screen.getByText('This track is no longer in the song')).toBeTruthy();
    await press('Undo');
    expect(stores.performance.getState().armedTrackId).toBe('Melody');
  });
});
