import { listSectionRows, type BarRow } from '../../../components/chart/chartRows';
import type { SectionSpan, Timeline } from '../../../song/timeline';

export const GUTTER = 16;

export interface SectionRow {
  kind: 'section';
  key: string;
  span: SectionSpan;
}

export type FormRow = SectionRow | BarRow;

/** An item of the Arrangement's list. The form's rows come first, so their indexes are the same. */
export type ChartItem = FormRow | { kind: 'addSection' | 'bandHeading' | 'lane'; key: string };

export function listFormRows(timeline: Timeline, columnCount: number): FormRow[] {
  return timeline.spans.flatMap((span): FormRow[] => [
    { kind: 'section', key: span.section.id, span },
    ...listSectionRows(span, columnCount),
  ]);
}

/** A lane's key is its track's id. */
export function listChartItems(
  formRows: readonly FormRow[],
  trackIds: readonly string[],
): ChartItem[] {
  return [
    ...formRows,
    { kind: 'addSection', key: 'addSection' },
    { kind: 'bandHeading', key: 'bandHeading' },
    ...trackIds.map((key) => ({ kind: 'lane' as const, key })),
  ];
}

/** The index of the row that shows `barId`, or -1. */
export function findBarRowIndex(rows: readonly FormRow[], barId: string | undefined): number {
  if (barId === undefined) return -1;
  return rows.findIndex((row) => row.kind === 'bars' && row.barIds.includes(barId));
}
