import { formatQuantity } from '../../song/formatCount';
import type { SectionSpan, Timeline } from '../../song/timeline';
import type { BarSize } from './BarFace';

export const BAR_GAP = 4;

const BAR_HEIGHT = 58;
const CHORD_SIZE = 25;
const MAX_FONT_SCALE = 1.3;
const EIGHT_COLUMN_MIN_WIDTH = 700;

/** One line of a section's bars. */
export interface BarRow {
  kind: 'bars';
  key: string;
  span: SectionSpan;
  /** The index in the section of the row's first bar. */
  firstIndex: number;
  barIds: string[];
}

export interface ChartGrid {
  columnCount: number;
  barSize: BarSize;
}

export function getColumnWidth(width: number, columnCount: number): number {
  return (width - BAR_GAP * (columnCount - 1)) / columnCount;
}

/** Four bars to a line, or eight where `width` allows. Bars grow with the system's text size. */
export function getChartGrid(width: number, fontScale: number): ChartGrid {
  const columnCount = width >= EIGHT_COLUMN_MIN_WIDTH ? 8 : 4;
  const scale = Math.min(MAX_FONT_SCALE, Math.max(1, fontScale));
  return {
    columnCount,
    barSize: {
      width: getColumnWidth(width, columnCount),
      height: Math.round(BAR_HEIGHT * scale),
      chordSize: CHORD_SIZE * scale,
    },
  };
}

export function listSectionRows(span: SectionSpan, columnCount: number): BarRow[] {
  const { id, barIds } = span.section;
  return Array.from({ length: Math.ceil(barIds.length / columnCount) }, (_, rowIndex) => ({
    kind: 'bars',
    key: `${id}:${rowIndex}`,
    span,
    firstIndex: rowIndex * columnCount,
    barIds: barIds.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

export function listBarRows(timeline: Timeline, columnCount: number): BarRow[] {
  return timeline.spans.flatMap((span) => listSectionRows(span, columnCount));
}

export function formatBarCount(barCount: number): string {
  return formatQuantity(barCount, 'bar');
}
