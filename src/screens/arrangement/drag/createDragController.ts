import type { RefObject } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ChartGrid } from '../../../components/chart/chartRows';
import { playHaptic } from '../../../components/haptics';
import { getTimeline } from '../../../song/timeline';
import type { OpenSongStore } from '../../../store/OpenSongState';
import type { FormRow } from '../chart/chartItems';
import {
  findItemIndex,
  getItemBounds,
  scrollListBy,
  type ChartListRef,
} from '../chart/listGeometry';
import type { OpenOverlay } from '../overlays/Overlay';
import {
  getScrollFactor,
  locateItem,
  locateMarker,
  SCROLL_ZONE_HEIGHT,
  type MarkerBounds,
  type Point,
} from './dragGeometry';
import {
  findDraggedItem,
  findDropTarget,
  getColumnPosition,
  type DraggedItem,
  type DropTarget,
} from './dropTargets';

/** A finger that travels less than this has not dragged. */
const MOVE_THRESHOLD = 10;
const MAX_SCROLL_POINTS_PER_MS = 0.9;
const MAX_FRAME_MS = 50;
/** The time in which a dropped item's preview moves to its position in the chart. */
export const DROP_TRANSITION_MS = 160;

/** Positions are measured from the top left corner of the list's viewport. */
export interface DragState {
  item: DraggedItem | null;
  origin: Point;
  marker: MarkerBounds | null;
  /** The top left corner of `item` in the chart once it is dropped, and `null` while it is held. */
  destination: Point | null;
}

const IDLE_STATE: DragState = {
  item: null,
  origin: { x: 0, y: 0 },
  marker: null,
  destination: null,
};

export interface ChartLayout {
  listRef: RefObject<ChartListRef | null>;
  rows: readonly FormRow[];
  grid: ChartGrid;
  viewportHeight: number;
  openOverlay: OpenOverlay;
}

export interface DragController {
  store: StoreApi<DragState>;
  /** Must be called after each render of the list. */
  setLayout: (layout: ChartLayout) => void;
  startAtPoint: (point: Point) => void;
  startSection: (sectionId: string) => void;
  /** Drops the item, or opens its menu if it never moved. A cancelled gesture does neither. */
  finish: (isCompleted: boolean) => void;
}

/** The JS side of a drag. While one lasts, it reads `translation` once a frame. */
export function createDragController(
  translation: SharedValue<Point>,
  song: OpenSongStore,
): DragController {
  const store = createStore<DragState>(() => IDLE_STATE);
  let layout: ChartLayout | null = null;
  let hasMoved = false;
  let isHeld = false;
  let frameId = 0;
  let transitionTimer: ReturnType<typeof setTimeout> | undefined;

  /** `null` until the list has mounted, which is after the first `setLayout`. */
  function getChart(): (ChartLayout & { list: ChartListRef }) | null {
    const list = layout?.listRef.current;
    return layout && list ? { ...layout, list } : null;
  }

  function trackPointer(): { y: number; target: DropTarget | null } | null {
    const { item, origin } = store.getState();
    const { x: dx, y: dy } = translation.get();
    hasMoved ||= Math.hypot(dx, dy) > MOVE_THRESHOLD;
    const chart = getChart();
    if (!item || !chart || !hasMoved) return null;
    const { list, rows, grid } = chart;
    const y = origin.y + dy;
    const rowIndex = findItemIndex(list, y, rows.length - 1);
    return {
      y,
      target: findDropTarget(item, rows, rowIndex, getColumnPosition(origin.x + dx, grid)),
    };
  }

  function requestFrame(previousTimeMs: number | null): void {
    frameId = requestAnimationFrame((timeMs) => {
      requestFrame(timeMs);
      const pointer = trackPointer();
      const chart = getChart();
      if (!pointer || !chart) return;
      const { list, rows, grid, viewportHeight } = chart;
      const marker = pointer.target && locateMarker(pointer.target, list, grid);
      if (!shallow(marker, store.getState().marker)) store.setState({ marker });

      const scrollFactor = getScrollFactor(pointer.y, viewportHeight);
      const formBottom = getItemBounds(list, rows.length - 1)?.bottom ?? 0;
      const isPastForm = scrollFactor > 0 && formBottom < viewportHeight - SCROLL_ZONE_HEIGHT;
      if (scrollFactor === 0 || isPastForm) return;
      const elapsedMs = Math.min(MAX_FRAME_MS, timeMs - (previousTimeMs ?? timeMs));
      scrollListBy(list, scrollFactor * MAX_SCROLL_POINTS_PER_MS * elapsedMs, false);
    });
  }

  function resetState(): void {
    cancelAnimationFrame(frameId);
    clearTimeout(transitionTimer);
    isHeld = false;
    store.setState(IDLE_STATE);
  }

  /** The list follows an edit of the form a task later. */
  function isLayoutStale(): boolean {
    const openSong = song.getState().song;
    return openSong !== null && layout?.rows[0]?.span !== getTimeline(openSong).spans[0];
  }

  function requestDropTransition(item: DraggedItem): void {
    frameId = requestAnimationFrame(() => {
      if (isLayoutStale()) return requestDropTransition(item);
      const chart = getChart();
      if (chart)
        store.setState({ destination: locateItem(item, chart.list, chart.rows, chart.grid) });
      transitionTimer = setTimeout(resetState, DROP_TRANSITION_MS);
    });
  }

  function startDrag(item: DraggedItem | null, origin: Point): void {
    if (!item || isHeld) return;
    resetState();
    isHeld = true;
    hasMoved = false;
    store.setState({ item, origin });
    playHaptic();
    requestFrame(null);
  }

  return {
    store,

    setLayout(newLayout) {
      layout = newLayout;
    },

    startAtPoint(point) {
      const chart = getChart();
      if (!chart) return;
      const { list, rows, grid } = chart;
      const rowIndex = findItemIndex(list, point.y, rows.length - 1);
      const bounds = getItemBounds(list, rowIndex);
      if (!bounds || point.y < bounds.top || point.y > bounds.bottom) return;
      startDrag(findDraggedItem(rows[rowIndex], getColumnPosition(point.x, grid)), point);
    },

    startSection(sectionId) {
      const chart = getChart();
      if (!chart) return;
      const bounds = getItemBounds(
        chart.list,
        chart.rows.findIndex(({ key }) => key === sectionId),
      );
      if (bounds)
        startDrag(
          { kind: 'section', id: sectionId },
          { x: 0, y: (bounds.top + bounds.bottom) / 2 },
        );
    },

    finish(isCompleted) {
      const { item } = store.getState();
      if (!isCompleted) return resetState();
      if (!item || !isHeld) return;
      const target = trackPointer()?.target;
      if (hasMoved) {
        cancelAnimationFrame(frameId);
        isHeld = false;
        store.setState({ marker: null });
        const { openCount } = song.getState();
        // The edit and its save get a task of their own, apart from the handling of the touch.
        setTimeout(() => {
          if (target && song.getState().openCount === openCount)
            song.getState().editSong(target.edit);
          if (store.getState().item === item) requestDropTransition(item);
        });
        return;
      }
      resetState();
      layout?.openOverlay(
        item.kind === 'bar'
          ? { kind: 'barMenu', barId: item.id }
          : { kind: 'sectionMenu', sectionId: item.id },
      );
    },
  };
}
