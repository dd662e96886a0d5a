import { BAR_GAP, type ChartGrid } from '../../../components/chart/chartRows';
import { clamp } from '../../../music/units';
import { GUTTER, type FormRow } from '../chart/chartItems';
import { getItemBounds, type ChartListRef } from '../chart/listGeometry';
import type { DraggedItem, DropTarget } from './dropTargets';

export const SCROLL_ZONE_HEIGHT = 56;
const MARKER_THICKNESS = 3;

export interface Point {
  x: number;
  y: number;
}

export interface MarkerBounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function locateMarker(
  { rowIndex, marker }: DropTarget,
  list: ChartListRef,
  grid: ChartGrid,
): MarkerBounds | null {
  const bounds = getItemBounds(list, rowIndex);
  if (!bounds) return null;
  const columnPitch = grid.barSize.width + BAR_GAP;
  if ('edge' in marker) {
    const width = grid.columnCount * columnPitch - BAR_GAP;
    return { left: GUTTER, top: bounds[marker.edge], width, height: MARKER_THICKNESS };
  }
  const left = GUTTER + marker.gapIndex * columnPitch - (BAR_GAP + MARKER_THICKNESS) / 2;
  return { left, top: bounds.top, width: MARKER_THICKNESS, height: grid.barSize.height };
}

export function locateItem(
  { id }: DraggedItem,
  list: ChartListRef,
  rows: readonly FormRow[],
  grid: ChartGrid,
): Point | null {
  const rowIndex = rows.findIndex((row) =>
    row.kind === 'bars' ? row.barIds.includes(id) : row.key === id,
  );
  const row = rows[rowIndex];
  const bounds = row && getItemBounds(list, rowIndex);
  if (!bounds) return null;
  const column = row.kind === 'bars' ? row.barIds.indexOf(id) : 0;
  return { x: GUTTER + column * (grid.barSize.width + BAR_GAP), y: bounds.top };
}

/** From -1 at the viewport's top edge to 1 at its bottom edge, and 0 between the two zones. */
export function getScrollFactor(y: number, viewportHeight: number): number {
  const zoneHeight = Math.min(SCROLL_ZONE_HEIGHT, viewportHeight / 4);
  const overshoot = y - clamp(y, zoneHeight, viewportHeight - zoneHeight);
  return clamp(overshoot / zoneHeight, -1, 1);
}
