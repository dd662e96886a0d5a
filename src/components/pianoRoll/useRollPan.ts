import { startTransition, useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useFrameCallback,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Pitch } from '../../music/units';
import type { Grid } from '../../song/grid';
import { scheduleTransition } from '../scheduleTransition';
import {
  findNoteAt,
  findRegion,
  findStemAt,
  getDragDelta,
  grabNote,
  type NoteGrab,
} from './hitTesting';
import { NO_DELTA, type NoteDelta, type RollNote } from './rollTypes';
import {
  getRowAt,
  getScrollLimits,
  getTickAt,
  scrollBy,
  type Point,
  type Viewport,
} from './viewport';

export const DRAG_THRESHOLD = 6;
const NOTE_SLOP = 8;
const EDGE_SCROLL_MARGIN = 8;
const EDGE_SCROLL_POINTS_PER_MS = 0.25;

/** A selection rectangle, from where the finger came down to where it is. */
export interface Marquee {
  kind: 'marquee';
  tick: number;
  row: number;
  endTick: number;
  endRow: number;
}

export type PanAction = NoteGrab | Marquee | { kind: 'scroll' } | null;

interface PanOptions {
  viewport: Viewport;
  grid: Grid;
  laneHeight: number;
  /** The mounted notes, and the ids of those that are selected. */
  notes: readonly RollNote[];
  selectedIds: readonly string[];
  isSelecting: boolean;
  onAudition(pitch: Pitch, velocity: number): void;
  onPickUp(note: RollNote): void;
  onDrop(note: RollNote, delta: NoteDelta): void;
  onMarquee(marquee: Marquee): void;
}

/** What selected notes show during a drag. The object keeps its identity. */
export interface DragPreview {
  /** The change to the selected notes that is being dragged. */
  delta: SharedValue<NoteDelta>;
  /** A note grabbed outside the selection. The old selection stays still while React replaces it. */
  soleNoteId: SharedValue<string | null>;
}

interface Pan {
  gesture: PanGesture;
  /** What the finger is doing. Setting it to `null` abandons that. */
  action: SharedValue<PanAction>;
  preview: DragPreview;
}

function getEdgeDirection(position: number, start: number, length: number): number {
  'worklet';
  if (position < start + EDGE_SCROLL_MARGIN) return -1;
  return position > start + length - EDGE_SCROLL_MARGIN ? 1 : 0;
}

/** One finger: scrolls, drags notes or draws a selection, on the UI thread until it lifts. */
export function useRollPan(options: PanOptions): Pan {
  const { viewport, grid, laneHeight, notes, selectedIds, isSelecting } = options;
  const { onAudition, onPickUp, onDrop, onMarquee } = options;
  const action = useSharedValue<PanAction>(null);
  const delta = useSharedValue(NO_DELTA);
  const soleNoteId = useSharedValue<string | null>(null);
  const preview = useMemo(() => ({ delta, soleNoteId }), [delta, soleNoteId]);
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const [isDragging, setIsDragging] = useState(false);

  function trackFinger(): void {
    'worklet';
    const current = action.get();
    const point = finger.get();
    if (!current || current.kind === 'scroll') return;
    if (current.kind === 'marquee') {
      action.set({
        ...current,
        endTick: getTickAt(viewport, point.x),
        endRow: getRowAt(viewport, point.y),
      });
      return;
    }
    const newDelta = getDragDelta(viewport, grid, laneHeight, current, point);
    if (newDelta.pitch !== delta.get().pitch) {
      scheduleOnRN(onAudition, current.note.pitch + newDelta.pitch, current.note.velocity);
    }
    if (JSON.stringify(newDelta) !== JSON.stringify(delta.get())) delta.set(newDelta);
  }

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { left, top, width, height } = viewport.frame;
    const kind = action.get()?.kind;
    const x = getEdgeDirection(finger.get().x, left, width);
    const y = kind === 'resize' ? 0 : getEdgeDirection(finger.get().y, top, height);
    if (!kind || kind === 'scroll' || kind === 'velocity' || (x === 0 && y === 0)) return;
    const distance = (timeSincePreviousFrame ?? 0) * EDGE_SCROLL_POINTS_PER_MS;
    scrollBy(viewport, x * distance, y * distance);
    trackFinger();
  }, false);

  // The preview ends only once the edited notes have rendered, so that they do not jump back.
  useEffect(() => {
    edgeScroll.setActive(isDragging);
    if (!isDragging) delta.set(NO_DELTA);
  }, [isDragging, edgeScroll, delta]);

  /** Renders as a transition, in time slices, so that the finger's movement is not held up. */
  function startDrag(startedAction: NoteGrab | Marquee): void {
    startTransition(() => {
      setIsDragging(true);
      if (startedAction.kind !== 'marquee') onPickUp(startedAction.note);
    });
  }

  /** The edit need not render at once, since the UI thread already shows its result. */
  function finishDrag(finishedAction: PanAction, finalDelta: NoteDelta): void {
    scheduleTransition(() => {
      if (finishedAction?.kind === 'marquee') onMarquee(finishedAction);
      else if (finishedAction && finishedAction.kind !== 'scroll')
        onDrop(finishedAction.note, finalDelta);
      setIsDragging(false);
      // After a very short drag, React has not yet seen `isDragging` turn on.
      if (!isDragging) delta.set(NO_DELTA);
    });
  }

  const gesture = Gesture.Pan()
    .withTestId('piano-roll-pan')
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      'worklet';
      cancelAnimation(viewport.scrollX);
      cancelAnimation(viewport.scrollY);
      const point = { x, y };
      const region = findRegion(viewport, point);
      const [tick, row] = [getTickAt(viewport, x), getRowAt(viewport, y)];
      const stem = region === 'lane' ? findStemAt(viewport, notes, selectedIds, x) : null;
      const note = region === 'notes' ? findNoteAt(viewport, notes, point, NOTE_SLOP) : stem;
      finger.set(point);
      if (note) {
        action.set(grabNote(viewport, note, point));
        if (findNoteAt(viewport, [note], point, 0))
          scheduleOnRN(onAudition, note.pitch, note.velocity);
      } else if (region === 'notes' && isSelecting) {
        action.set({ kind: 'marquee', tick, row, endTick: tick, endRow: row });
      } else {
        action.set({ kind: 'scroll' });
      }
    })
    .onStart(({ x, y }) => {
      'worklet';
      const current = action.get();
      if (!current || current.kind === 'scroll') return;
      // A short note is mostly handle, so a drag that starts up or down moves it.
      const isVertical = Math.abs(y - finger.get().y) > Math.abs(x - finger.get().x);
      if (current.kind === 'resize' && isVertical) action.set({ ...current, kind: 'move' });
      if (current.kind !== 'marquee')
        soleNoteId.set(selectedIds.includes(current.note.id) ? null : current.note.id);
      scheduleOnRN(startDrag, current);
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      if (action.get()?.kind === 'scroll')
        scrollBy(viewport, finger.get().x - x, finger.get().y - y);
      finger.set({ x, y });
      trackFinger();
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      'worklet';
      if (action.get()?.kind !== 'scroll') {
        scheduleOnRN(finishDrag, isCompleted ? action.get() : null, delta.get());
      } else if (isCompleted) {
        const { frame, scrollX, scrollY, tickWidth, rowHeight } = viewport;
        const limits = getScrollLimits(frame, tickWidth.get(), rowHeight.get());
        const isHorizontal = Math.abs(velocityX) > Math.abs(velocityY);
        if (isHorizontal) scrollX.set(withDecay({ velocity: -velocityX, clamp: [0, limits.x] }));
        else scrollY.set(withDecay({ velocity: -velocityY, clamp: [0, limits.y] }));
      }
    })
    .onFinalize(() => {
      'worklet';
      action.set(null);
    });

  return { gesture, action, preview };
}
