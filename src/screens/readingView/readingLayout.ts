import type { BarSize } from '../../components/chart/BarFace';
import { BAR_GAP, getColumnWidth, type BarRow } from '../../components/chart/chartRows';
import { clamp } from '../../music/units';
import { findPlayedBar, type BarRange, type Timeline } from '../../song/timeline';

export const READING_GUTTER = 8;
export const LABEL_HEIGHT = 24;

const FOUR_COLUMN_MIN_WIDTH = 560;
/** The current line, the one after it, and a pinned line that playback jumps to. */
const MIN_VISIBLE_LINE_COUNT = 3;
/** A bar's height as a fraction of its width: from that of a long chart to that of a short one. */
const MIN_ASPECT = 0.42;
const MAX_ASPECT = 0.8;

export interface ReadingLayout {
  columnCount: number;
  barSize: BarSize;
  /** True when every line is in view without scrolling. */
  isWholeChartVisible: boolean;
}

/** The largest bars that show the whole chart, or else the smallest that read at arm's length. */
export function getReadingLayout(timeline: Timeline, width: number, height: number): ReadingLayout {
  const columnCount = width >= FOUR_COLUMN_MIN_WIDTH ? 4 : 2;
  const barWidth = getColumnWidth(width - 2 * READING_GUTTER, columnCount);
  const lineCount = timeline.spans.reduce(
    (count, { section }) => count + Math.ceil(section.barIds.length / columnCount),
    0,
  );
  const fittingHeight =
    Math.floor((height - timeline.spans.length * LABEL_HEIGHT) / lineCount) - BAR_GAP;
  const maxHeight = height / MIN_VISIBLE_LINE_COUNT - LABEL_HEIGHT - BAR_GAP;
  const barHeight = Math.floor(
    Math.min(maxHeight, clamp(fittingHeight, barWidth * MIN_ASPECT, barWidth * MAX_ASPECT)),
  );
  return {
    columnCount,
    barSize: {
      width: barWidth,
      height: barHeight,
      chordSize: Math.min(barHeight * 0.64, barWidth * 0.42),
    },
    isWholeChartVisible: barHeight <= fittingHeight,
  };
}

/** The index of the line that shows the played bar `barIndex`, or -1. */
export function findLineIndex(
  lines: readonly BarRow[],
  timeline: Timeline,
  barIndex: number | null,
): number {
  const bar = barIndex === null ? null : findPlayedBar(timeline, barIndex);
  return bar
    ? lines.findIndex((line) => line.span === bar.span && line.barIds.includes(bar.barId))
    : -1;
}

/**
 * The played bar that follows the line of `barIndex`, through repeats and the end of `loop`.
 * `nextBarIndex` is the transport's, which also knows of a commanded jump.
 */
export function findBarAfterLine(
  timeline: Timeline,
  columnCount: number,
  {
    barIndex,
    nextBarIndex,
    loop,
  }: { barIndex: number; nextBarIndex: number | null; loop: BarRange | null },
): number | null {
  const bar = findPlayedBar(timeline, barIndex);
  if (!bar || nextBarIndex !== barIndex + 1) return nextBarIndex;
  const { indexInSection, span } = bar;
  const remainingBarCount = Math.min(
    columnCount - (indexInSection % columnCount),
    span.section.barIds.length - indexInSection,
  );
  const endBar = barIndex + remainingBarCount;
  if (loop && barIndex < loop.endBar && endBar >= loop.endBar) return loop.startBar;
  return endBar < timeline.barCount ? endBar : null;
}
