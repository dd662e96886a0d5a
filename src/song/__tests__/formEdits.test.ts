import { createTestId, createTestSong, formatChart } from '../../../test/createTestSong';
import { addTestTrack, applyEdits } from '../../../test/editTestSong';
import {
  copyBars,
  deleteBars,
  fillBars,
  insertBars,
  moveBar,
  pasteBars,
  setBarChords,
} from '../edits/barEdits';
import { copyNotesToRepeats } from '../edits/noteEdits';
import {
  addSection,
  deleteSection,
  duplicateSection,
  moveSection,
  updateSection,
} from '../edits/sectionEdits';
import { listSongNotes } from '../recordedNotes';
import { listBarIds } from '../timeline';

const BAR = 1920;
const song = addTestTrack(
  createTestSong([{ bars: 'C | Am' }, { type: 'chorus', bars: 'F | G', repeatCount: 2 }]),
  'melody',
  [
    [0, 60],
    [BAR - 60, 69],
    [2 * BAR, 65],
    [4 * BAR, 77],
  ],
);
const [verseId, chorusId] = song.sectionOrder;
const barIds = listBarIds(song);
const listNotes = (editedSong) =>
  listSongNotes(editedSong, 'melody').map(({ tick, pitch }) => [tick, pitch]);

describe('chart', () => {
  it.each([
    ['addSection', addSection('fill', 1, 1, createTestId), 'C | Am || % || F | G'],
    ['duplicateSection', duplicateSection(verseId, createTestId), 'C | Am || C | Am || F | G'],
    ['deleteSection', deleteSection(verseId), 'F | G'],
    ['moveSection', moveSection(verseId, 1), 'F | G || C | Am'],
    ['updateSection', updateSection(verseId, { barCount: 3 }, createTestId), 'C | Am | % || F | G'],
    [
      'insertBars',
      insertBars({ sectionId: chorusId, index: 1 }, 2, createTestId),
      'C | Am || F | % | % | G',
    ],
    ['deleteBars across sections', deleteBars(barIds.slice(1, 3)), 'C || G'],
    ['deleteBars of a whole section', deleteBars(barIds.slice(0, 3)), 'G'],
    [
      'moveBar within a section',
      moveBar(barIds[0], { sectionId: verseId, index: 1 }),
      'Am | C || F | G',
    ],
    [
      'moveBar across sections',
      moveBar(barIds[0], { sectionId: chorusId, index: 2 }),
      'Am || F | G | C',
    ],
    [
      'pasteBars',
      pasteBars({ sectionId: verseId, index: 0 }, copyBars(song, barIds.slice(2)), createTestId),
      'F | G | C | Am || F | G',
    ],
  ])('%s', (_, edit, expected) => {
    expect(formatChart(applyEdits(song, edit))).toBe(expected);
  });

  it('fillBars appends instead of overwriting the next section', () => {
    const noChord = [{ beat: 0, chord: null }];
    const edit = fillBars(barIds[1], [noChord, noChord], createTestId);
    expect(formatChart(applyEdits(song, edit))).toBe('C | N.C. | N.C. || F | G');
  });
});

describe('recorded notes', () => {
  it('move with their section', () => {
    expect(listNotes(applyEdits(song, moveSection(chorusId, 0)))).toEqual([
      [0, 65],
      [2 * BAR, 77],
      [4 * BAR, 60],
      [5 * BAR - 60, 69],
    ]);
  });

  it('belong to the next bar when played up to a sixteenth early', () => {
    expect(listNotes(applyEdits(song, deleteBars([barIds[1]]))).map(([, pitch]) => pitch)).toEqual([
      60, 65, 77,
    ]);
  });

  it('are copied with new ids', () => {
    const notes = listSongNotes(
      applyEdits(song, duplicateSection(chorusId, createTestId)),
      'melody',
    );
    expect(new Set(notes.map(({ id }) => id)).size).toBe(6);
  });

  it('are deleted with their repeat', () => {
    const edits = [1, 2].map((repeatCount) =>
      updateSection(chorusId, { repeatCount }, createTestId),
    );
    expect(listNotes(applyEdits(song, ...edits)).map(([, pitch]) => pitch)).toEqual([60, 69, 65]);
  });

  it('can be copied to every repeat', () => {
    const edit = copyNotesToRepeats('melody', chorusId, 1, createTestId);
    expect(listNotes(applyEdits(song, edit)).slice(2)).toEqual([
      [2 * BAR, 77],
      [4 * BAR, 77],
    ]);
  });
});

describe('limits', () => {
  const createSections = (count, barCount, repeatCount = 1) =>
    createTestSong(Array(count).fill({ bars: Array(barCount).fill('C').join('|'), repeatCount }));
  const addBar = addSection('verse', 1, 0, createTestId);

  it('refuses a 65th bar in a section', () => {
    const edit = insertBars({ sectionId: verseId, index: 0 }, 63, createTestId);
    expect(() => applyEdits(song, edit)).toThrow('A section holds 64 bars');
  });

  it('refuses a 129th section', () => {
    expect(() => applyEdits(createSections(128, 1), addBar)).toThrow('128 sections');
  });

  it('refuses a 4,097th played bar', () => {
    expect(() => applyEdits(createSections(4, 64, 16), addBar)).toThrow('4,096 bars');
  });

  it('refuses to delete every bar', () => {
    expect(() => applyEdits(song, deleteBars(barIds))).toThrow('at least one bar');
  });

  it('refuses two chords on one beat', () => {
    const slot = { beat: 1, chord: null };
    expect(() => applyEdits(song, setBarChords(barIds[0], [slot, slot]))).toThrow(
      'one on each beat',
    );
  });
});
