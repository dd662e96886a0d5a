import { createTestSong } from '../../../test/createTestSong';
import { formatChord } from '../../music/chord';
import { C_MAJOR } from '../../music/key';
import { findChordAtTick, findPlayedBar, getTimeline, listBarIds, locateBar } from '../timeline';

const song = createTestSong([
  { bars: '% | C' },
  { bars: 'F G | %', repeatCount: 3 },
  { bars: 'N.C.' },
]);
const timeline = getTimeline(song);

it('counts bars with and without repeats', () => {
  expect(timeline).toMatchObject({ barCount: 9, writtenBarCount: 5 });
});

it('finds the repeat and the written bar of a played bar', () => {
  expect(findPlayedBar(timeline, 5)).toMatchObject({
    repeatIndex: 1,
    indexInSection: 1,
    writtenIndex: 3,
  });
});

it.each([-1, 9])('finds no bar at index %i', (barIndex) => {
  expect(findPlayedBar(timeline, barIndex)).toBeNull();
});

it('locates a bar in a given repeat', () => {
  expect(locateBar(timeline, listBarIds(song)[2], 2).barIndex).toBe(6);
});

it.each([
  [0, null],
  [2 * 1920 + 959, 'F'],
  [2 * 1920 + 960, 'G'],
  [3 * 1920, 'G'],
  [8 * 1920, null],
])('finds the chord at tick %i', (tick, expected) => {
  const chord = findChordAtTick(song, tick);
  expect(chord && formatChord(chord, C_MAJOR)).toBe(expected);
});
