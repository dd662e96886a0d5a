import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type RefObject } from 'react';

import { getBarIndex } from '../../../components/chart/position';
import { useStores } from '../../../hooks/useStores';
import { getMeter } from '../../../music/timeSignature';
import { clamp, type Ticks } from '../../../music/units';
import { findPlayedBar, getTimeline, type PlayedBar } from '../../../song/timeline';
import type { DragSession } from '../drag/useDragSession';
import { findBarRowIndex, type FormRow } from './chartItems';
import { getItemBounds, scrollListBy, type ChartListRef } from './listGeometry';

/** Space kept above a revealed row: its section's header where that fits, or else a gap. */
const HEADER_HEIGHT = 44;
const MIN_MARGIN = 4;
/** Space kept below a revealed row, for the row that comes next. */
const MARGIN_BELOW = 110;
/** After the user has scrolled, the chart stays where it is for this long. */
const FOLLOW_PAUSE_MS = 4000;

interface ChartScrollingOptions {
  listRef: RefObject<ChartListRef | null>;
  rows: readonly FormRow[];
  viewportHeight: number;
  drag: DragSession;
}

/** Keeps the edited bar in view, or else the playing one. Returns the list's scroll-start handler. */
export function useChartScrolling({
  listRef,
  rows,
  viewportHeight,
  drag,
}: ChartScrollingOptions): () => void {
  const { editor, song, transport } = useStores();
  const isFocused = useIsFocused();
  const userScrollTimeRef = useRef(-Infinity);

  const revealBar = useCallback(
    (barId: string | undefined, alignment: 'top' | 'nearest') => {
      const list = listRef.current;
      const index = findBarRowIndex(rows, barId);
      const bounds = list && index >= 0 && getItemBounds(list, index);
      if (!list || !bounds || viewportHeight === 0) return;
      const spareHeight = Math.max(0, viewportHeight - (bounds.bottom - bounds.top));
      const highestTop =
        spareHeight >= HEADER_HEIGHT ? HEADER_HEIGHT : Math.min(MIN_MARGIN, spareHeight);
      const lowestTop = Math.max(highestTop, spareHeight - MARGIN_BELOW);
      if (bounds.top >= highestTop - 1 && bounds.top <= lowestTop + 1) return;
      const top = alignment === 'top' ? highestTop : clamp(bounds.top, highestTop, lowestTop);
      // An animated jump would mount every row on the way.
      scrollListBy(list, bounds.top - top, Math.abs(bounds.top - top) < 2 * viewportHeight);
    },
    [listRef, rows, viewportHeight],
  );

  useEffect(() => {
    revealBar(editor.getState().entry?.barId, 'nearest');
    return editor.subscribe(({ entry }, previous) => {
      if (entry?.barId !== previous.entry?.barId) revealBar(entry?.barId, 'nearest');
    });
  }, [editor, revealBar]);

  useEffect(() => {
    function findPositionBar(positionTick: Ticks): PlayedBar | null {
      const openSong = song.getState().song;
      return (
        openSong &&
        findPlayedBar(
          getTimeline(openSong),
          getBarIndex(positionTick, getMeter(openSong.timeSig).barTicks),
        )
      );
    }

    function revealPosition(): void {
      const { status, positionTick } = transport.getState();
      const isPaused =
        status === 'playing' && Date.now() - userScrollTimeRef.current < FOLLOW_PAUSE_MS;
      if (!isFocused || isPaused || editor.getState().entry || drag.store.getState().item) return;
      revealBar(findPositionBar(positionTick)?.barId, 'top');
    }

    if (transport.getState().status === 'playing') revealPosition();
    return transport.subscribe(({ positionTick, status }, previous) => {
      const hasStarted = status === 'playing' && previous.status !== 'playing';
      const hasMoved =
        findPositionBar(positionTick)?.barIndex !==
        findPositionBar(previous.positionTick)?.barIndex;
      if (hasStarted) userScrollTimeRef.current = -Infinity;
      if (hasStarted || hasMoved) revealPosition();
    });
  }, [editor, song, transport, drag, isFocused, revealBar]);

  return useCallback(() => {
    userScrollTimeRef.current = Date.now();
  }, []);
}
