import { clamp } from 'react-native-reanimated';

import { MAX_MIDI_VALUE } from '../../music/units';
import { findAdjacentLine, snapTick, type Grid } from '../../song/grid';
import { NO_DELTA, type NoteDelta, type RollNote } from './rollTypes';
import { getPitchAt, getRowAt, getTickAt, getTickX, type Point, type Viewport } from './viewport';

export const MIN_NOTE_WIDTH = 8;
/** Above and below the stems of the velocity lane. */
export const LANE_PADDING = 6;
const RESIZE_HANDLE_WIDTH = 18;
const STEM_SLOP = 22;

export type Region = 'notes' | 'ruler' | 'keys' | 'lane';

export type NoteDragKind = 'move' | 'resize' | 'velocity';

export interface NoteGrab {
  kind: NoteDragKind;
  note: RollNote;
  /** Where the finger came down. */
  tick: number;
  row: number;
}

export function findRegion({ frame }: Viewport, { x, y }: Point): Region {
  'worklet';
  if (y < frame.top) return 'ruler';
  if (y >= frame.top + frame.height) return 'lane';
  return x < frame.left ? 'keys' : 'notes';
}

/** The note nearest to `point`, if it is within `slop` points. Of two under it, the later wins. */
export function findNoteAt(
  viewport: Viewport,
  notes: readonly RollNote[],
  point: Point,
  slop: number,
): RollNote | null {
  'worklet';
  const row = getRowAt(viewport, point.y);
  let nearestNote: RollNote | null = null;
  let nearestDistance = slop;
  for (const note of notes) {
    const left = getTickX(viewport, note.tick);
    const right = Math.max(left + MIN_NOTE_WIDTH, getTickX(viewport, note.tick + note.duration));
    const noteRow = viewport.frame.highestPitch - note.pitch;
    const distance = Math.hypot(
      point.x - clamp(point.x, left, right),
      (row - clamp(row, noteRow, noteRow + 1)) * viewport.rowHeight.get(),
    );
    if (distance > nearestDistance) continue;
    nearestNote = note;
    nearestDistance = distance;
  }
  return nearestNote;
}

/** The note whose velocity stem is nearest to `x`. Of a chord's stems, a selected one wins. */
export function findStemAt(
  viewport: Viewport,
  notes: readonly RollNote[],
  selectedIds: readonly string[],
  x: number,
): RollNote | null {
  'worklet';
  let nearestNote: RollNote | null = null;
  let nearestDistance = STEM_SLOP;
  for (const note of notes) {
    const distance = Math.abs(getTickX(viewport, note.tick) - x);
    if (
      distance < nearestDistance ||
      (distance === nearestDistance && selectedIds.includes(note.id))
    ) {
      nearestNote = note;
      nearestDistance = distance;
    }
  }
  return nearestNote;
}

/** A note's last third, up to a handle's width, resizes it. A drum hit rings out, so it only moves. */
export function grabNote(viewport: Viewport, note: RollNote, point: Point): NoteGrab {
  'worklet';
  const width = Math.max(MIN_NOTE_WIDTH, note.duration * viewport.tickWidth.get());
  const handleX = getTickX(viewport, note.tick) + width - Math.min(RESIZE_HANDLE_WIDTH, width / 3);
  const bodyKind = point.x >= handleX && !viewport.frame.isDrumKit ? 'resize' : 'move';
  return {
    kind: findRegion(viewport, point) === 'lane' ? 'velocity' : bodyKind,
    note,
    tick: getTickAt(viewport, point.x),
    row: getRowAt(viewport, point.y),
  };
}

/** Snaps to the grid, or back to `originalTick`, so that a note played freely can keep its timing. */
function snapDelta(grid: Grid, originalTick: number, tickDelta: number): number {
  'worklet';
  const snappedDelta = snapTick(grid, originalTick + tickDelta) - originalTick;
  const isNearOriginal =
    Math.abs(tickDelta) < Math.max(grid.stepTicks / 4, Math.abs(snappedDelta - tickDelta));
  return isNearOriginal ? 0 : snappedDelta;
}

/** The change that a drag makes when its finger is at `point`. */
export function getDragDelta(
  viewport: Viewport,
  grid: Grid,
  laneHeight: number,
  { kind, note, tick, row }: NoteGrab,
  point: Point,
): NoteDelta {
  'worklet';
  const { frame, rowHeight } = viewport;
  if (kind === 'velocity') {
    const stemHeight = frame.top + frame.height + laneHeight - LANE_PADDING - point.y;
    const velocity = Math.round((MAX_MIDI_VALUE * stemHeight) / (laneHeight - 2 * LANE_PADDING));
    return { ...NO_DELTA, velocity: clamp(velocity, 1, MAX_MIDI_VALUE) - note.velocity };
  }

  const tickDelta = getTickAt(viewport, point.x) - tick;
  if (kind === 'resize') {
    const endTick = note.tick + note.duration;
    const earliestEndTick = Math.min(endTick, findAdjacentLine(grid, note.tick, 1));
    const latestEndTick = Math.max(endTick, frame.endTick);
    const delta = snapDelta(grid, endTick, tickDelta);
    return {
      ...NO_DELTA,
      duration: clamp(endTick + delta, earliestEndTick, latestEndTick) - endTick,
    };
  }

  const lastTick = Math.max(note.tick, findAdjacentLine(grid, frame.endTick, -1));
  const rowsAboveCenter = frame.highestPitch - note.pitch + 0.5 - row;
  return {
    ...NO_DELTA,
    tick: clamp(snapDelta(grid, note.tick, tickDelta), -note.tick, lastTick - note.tick),
    pitch: getPitchAt(viewport, point.y + rowsAboveCenter * rowHeight.get()) - note.pitch,
  };
}
