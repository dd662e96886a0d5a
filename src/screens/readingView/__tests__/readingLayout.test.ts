import { createTestSong } from '../../../../test/createTestSong';
import { getTimeline } from '../../../song/timeline';
import { findBarAfterLine, getReadingLayout, LABEL_HEIGHT } from '../readingLayout';

const createBars = (barCount: number) => Array(barCount).fill('C').join('|');

describe('the bar after the current line', () => {
  // Played bars 0–5 and 6–11 are the first section, and 12–15 the second.
  const timeline = getTimeline(
    createTestSong([{ bars: createBars(6), repeatCount: 2 }, { bars: createBars(4) }]),
  );

  test.each([
    ['is the first of the next line', 1, 2, null, 4],
    ['starts the repeat after a short last line', 4, 5, null, 6],
    ['is the loop’s start when the loop ends in this line', 12, 13, { startBar: 6, endBar: 15 }, 6],
    ['is the target of a commanded jump', 1, 12, null, 12],
    ['does not exist in the last line', 13, 14, null, null],
  ])('%s', (_, barIndex, nextBarIndex, loop, expected) => {
    expect(findBarAfterLine(timeline, 4, { barIndex, nextBarIndex, loop })).toBe(expected);
  });
});

test.each([
  [360, 640],
  [750, 320],
  [1180, 730],
])(
  'a long chart in %i × %i shows three lines, in larger type than the Arrangement',
  (width, height) => {
    const { barSize } = getReadingLayout(
      getTimeline(createTestSong(createBars(64))),
      width,
      height,
    );
    expect(3 * (barSize.height + LABEL_HEIGHT)).toBeLessThanOrEqual(height);
    expect(barSize.chordSize).toBeGreaterThan(44);
  },
);

test('a short chart grows to fill the window', () => {
  const [short, long] = [12, 64].map((barCount) =>
    getReadingLayout(getTimeline(createTestSong(createBars(barCount))), 1180, 730),
  );
  expect(short.isWholeChartVisible).toBe(true);
  expect(short.barSize.chordSize).toBeGreaterThan(1.4 * long.barSize.chordSize);
});
