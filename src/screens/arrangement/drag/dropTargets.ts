import { BAR_GAP, type ChartGrid } from '../../../components/chart/chartRows';
import { clamp } from '../../../music/units';
import { moveBar } from '../../../song/edits/barEdits';
import { moveSection } from '../../../song/edits/sectionEdits';
import type { SongEdit } from '../../../song/edits/songEdit';
import { GUTTER, type FormRow } from '../chart/chartItems';

export interface DraggedItem {
  kind: 'bar' | 'section';
  id: string;
}

/** Where a dragged item would land. */
export interface DropTarget {
  edit: SongEdit;
  /** The marker is drawn in this row: before column `gapIndex`, or along an edge. */
  rowIndex: number;
  marker: { gapIndex: number } | { edge: 'top' | 'bottom' };
}

/** The position of `x` in columns: 1.5 is the middle of the second bar of a row. */
export function getColumnPosition(x: number, { barSize }: ChartGrid): number {
  return (x - GUTTER + BAR_GAP / 2) / (barSize.width + BAR_GAP);
}

export function findDraggedItem(
  row: FormRow | undefined,
  columnPosition: number,
): DraggedItem | null {
  if (row?.kind === 'section') return { kind: 'section', id: row.span.section.id };
  const barId = row?.barIds[Math.floor(columnPosition)];
  return barId ? { kind: 'bar', id: barId } : null;
}

/** In its own section, a bar takes the position of the bar under it; elsewhere, the nearest gap. */
function findBarTarget(
  barId: string,
  rows: readonly FormRow[],
  pointerRowIndex: number,
  columnPosition: number,
): DropTarget | null {
  const isOverHeader = rows[pointerRowIndex]?.kind === 'section';
  const rowIndex = pointerRowIndex + (isOverHeader ? 1 : 0);
  const row = rows[rowIndex];
  if (row?.kind !== 'bars') return null;
  const { id: sectionId, barIds } = row.span.section;
  const sourceIndex = barIds.indexOf(barId);
  const column =
    sourceIndex < 0
      ? clamp(Math.round(columnPosition), 0, row.barIds.length)
      : clamp(Math.floor(columnPosition), 0, row.barIds.length - 1);
  const index = row.firstIndex + column;
  if (index === sourceIndex) return null;
  const gapIndex = sourceIndex >= 0 && index > sourceIndex ? column + 1 : column;
  return { edit: moveBar(barId, { sectionId, index }), rowIndex, marker: { gapIndex } };
}

/** A section takes the position of the section under it. */
function findSectionTarget(
  sectionId: string,
  rows: readonly FormRow[],
  pointerRowIndex: number,
): DropTarget | null {
  const span = rows[pointerRowIndex]?.span;
  const sourceSpan = rows.find((row) => row.key === sectionId)?.span;
  if (!span || !sourceSpan || span === sourceSpan) return null;
  const edit = moveSection(sectionId, span.sectionIndex);
  const headerIndex = rows.findIndex((row) => row.span === span);
  if (span.sectionIndex < sourceSpan.sectionIndex)
    return { edit, rowIndex: headerIndex, marker: { edge: 'top' } };
  const rowCount = rows.filter((row) => row.span === span).length;
  return { edit, rowIndex: headerIndex + rowCount - 1, marker: { edge: 'bottom' } };
}

/** Returns `null` where dropping `item` would change nothing. */
export function findDropTarget(
  item: DraggedItem,
  rows: readonly FormRow[],
  rowIndex: number,
  columnPosition: number,
): DropTarget | null {
  return item.kind === 'bar'
    ? findBarTarget(item.id, rows, rowIndex, columnPosition)
    : findSectionTarget(item.id, rows, rowIndex);
}
