import fc from 'fast-check';
import { createKey } from '../src/music/key';
import { TIME_SIGNATURES } from '../src/music/timeSignature';
import * as barEdits from '../src/song/edits/barEdits';
import * as detailEdits from '../src/song/edits/detailEdits';
import * as noteEdits from '../src/song/edits/noteEdits';
import * as sectionEdits from '../src/song/edits/sectionEdits';
import type { SongEdit } from '../src/song/edits/songEdit';
import * as trackEdits from '../src/song/edits/trackEdits';
import { listSongNotes } from '../src/song/recordedNotes';
import { SECTION_TYPES, type Song } from '../src/song/song';
import { listBarIds } from '../src/song/timeline';
import { createTestId } from './createTestSong';

export const pickItem = (items, seed) => items[seed % items.length];
const pickBar = (song, seed) => pickItem(listBarIds(song), seed);
const pickSection = (song, seed) => pickItem(song.sectionOrder, seed);
const pickPosition = (song, seed) => ({ sectionId: pickSection(song, seed), index: seed % 3 });
const createInstrument = (seed) => ({ program: 0, isDrumKit: seed % 2 === 0 });
const createSlots = (seed) => [
  {
    beat: seed % 4,
    chord: { root: seed % 12, rootStep: seed % 7, quality: 'm7', bass: null, bassStep: null },
  },
];

/** Builds an edit of a recorded track, or adds a track if the song has none. */
const createTrackEditBuilder = (buildEdit) => (song, seed) =>
  song.trackOrder.length > 0
    ? buildEdit(pickItem(song.trackOrder, seed), seed, song)
    : trackEdits.addTrack(createTestId(), 'Melody', createInstrument(seed), 5);

const EDIT_BUILDERS: ((song: Song, seed: number) => SongEdit)[] = [
  (song, seed) => barEdits.setBarChords(pickBar(song, seed), createSlots(seed)),
  (song, seed) =>
    barEdits.fillBars(
      pickBar(song, seed),
      [createSlots(seed), [], createSlots(seed + 1)],
      createTestId,
    ),
  (song, seed) => barEdits.insertBars(pickPosition(song, seed), 2, createTestId),
  (song, seed) => barEdits.deleteBars(listBarIds(song).slice(seed % 4, (seed % 4) + 2)),
  (song, seed) => barEdits.moveBar(pickBar(song, seed), pickPosition(song, seed >> 2)),
  (song, seed) =>
    barEdits.pasteBars(
      pickPosition(song, seed),
      barEdits.copyBars(song, [pickBar(song, seed)]),
      createTestId,
    ),
  (_, seed) => sectionEdits.addSection(pickItem(SECTION_TYPES, seed), 2, seed % 3, createTestId),
  (song, seed) => sectionEdits.duplicateSection(pickSection(song, seed), createTestId),
  (song, seed) => sectionEdits.deleteSection(pickSection(song, seed)),
  (song, seed) => sectionEdits.moveSection(pickSection(song, seed), seed % 2),
  (song, seed) =>
    sectionEdits.updateSection(
      pickSection(song, seed),
      { barCount: 1 + (seed % 5), repeatCount: 1 + (seed % 3), label: `L${seed}` },
      createTestId,
    ),
  (_, seed) => detailEdits.updateDetails({ title: `Song ${seed}`, tempo: seed }),
  (_, seed) =>
    detailEdits.updateDetails({
      key: createKey(seed, 'minor'),
      timeSig: pickItem(TIME_SIGNATURES, seed),
    }),
  (_, seed) => detailEdits.transposeSong((seed % 7) - 3),
  (_, seed) => trackEdits.addTrack(createTestId(), 'Melody', createInstrument(seed), 5),
  (_, seed) => trackEdits.setTrackLevel('part:Bass', pickItem(['volume', 'pan'], seed), seed % 100),
  createTrackEditBuilder((trackId) => trackEdits.deleteTrack(trackId)),
  createTrackEditBuilder((trackId) => trackEdits.moveTrack(trackId, 0)),
  createTrackEditBuilder((trackId, seed) =>
    trackEdits.setTrackInstrument(trackId, createInstrument(seed)),
  ),
  createTrackEditBuilder((trackId, seed, song) =>
    noteEdits.copyNotesToRepeats(trackId, pickSection(song, seed), 0, createTestId),
  ),
  createTrackEditBuilder((trackId, seed, song) =>
    noteEdits.changeNotes(trackId, {
      removedIds: listSongNotes(song, trackId)
        .slice(0, seed % 2)
        .map(({ id }) => id),
      addedNotes: [1, 7, 23].map((factor) => ({
        id: createTestId(),
        tick: seed * factor,
        duration: 200,
        pitch: seed % 128,
        velocity: 80,
      })),
    }),
  ),
];

/** A function that builds a random edit for the song that it is given. The edit may be refused. */
export const arbitraryEdit = fc.tuple(fc.constantFrom(...EDIT_BUILDERS), fc.nat(400)).map(
  ([buildEdit, seed]) =>
    (song: Song) =>
      buildEdit(song, seed),
);
