import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp, type Pitch, type Ticks } from '../../music/units';
import { findAdjacentLine, snapTick, type Grid } from '../../song/grid';
import { playHaptic } from '../haptics';
import { scheduleTransition } from '../scheduleTransition';
import { findNoteAt, findRegion, findStemAt, getDragDelta, grabNote } from './hitTesting';
import { listNotesInArea } from './noteOperations';
import type { RollNote } from './rollTypes';
import type { NoteEditor } from './useNoteEditor';
import {
  DRAG_THRESHOLD,
  useRollPan,
  type DragPreview,
  type Marquee,
  type PanAction,
} from './useRollPan';
import { useRollPinch } from './useRollPinch';
import { getPitchAt, getTickAt, type Point, type Viewport } from './viewport';

const KEY_VELOCITY = 96;

interface RollGestureOptions {
  viewport: Viewport;
  grid: Grid;
  laneHeight: number;
  notes: readonly RollNote[];
  mountedNotes: readonly RollNote[];
  editor: NoteEditor;
  /** Taps and drags select notes, and add none. */
  isSelecting: boolean;
  onAudition(pitch: Pitch, velocity: number): void;
  onSeek(tick: Ticks): void;
}

interface RollGestures {
  gesture: ComposedGesture;
  panAction: SharedValue<PanAction>;
  preview: DragPreview;
}

/** Turns taps, and the results of drags, into selections and edits. */
export function useRollGestures(options: RollGestureOptions): RollGestures {
  const { viewport, grid, laneHeight, notes, mountedNotes, editor, isSelecting, onAudition } =
    options;
  const { frame } = viewport;
  const selectedIds = mountedNotes.map(({ id }) => id).filter((id) => editor.selectedIds.has(id));

  function pickUpNote(note: RollNote): void {
    if (!editor.selectedIds.has(note.id)) editor.select([note]);
  }

  function selectMarquee({ tick, endTick, row, endRow }: Marquee): void {
    const enclosedNotes = listNotesInArea(notes, {
      startTick: Math.min(tick, endTick),
      endTick: Math.max(tick, endTick),
      lowestPitch: frame.highestPitch - Math.floor(Math.max(row, endRow)),
      highestPitch: frame.highestPitch - Math.floor(Math.min(row, endRow)),
    });
    editor.select([...editor.selectedNotes, ...enclosedNotes]);
  }

  function tapNotes(point: Point, tick: number): void {
    const note = findNoteAt(viewport, mountedNotes, point, 0);
    if (note && isSelecting) editor.toggleNote(note);
    else if (note)
      editor.select(editor.selectedNotes.length === 1 && selectedIds[0] === note.id ? [] : [note]);
    else if (isSelecting) editor.select([]);
    else editor.addNote(tick, getPitchAt(viewport, point.y));
  }

  function tapLane(point: Point): void {
    const note = findStemAt(viewport, mountedNotes, selectedIds, point.x);
    if (!note) return;
    pickUpNote(note);
    const delta = getDragDelta(viewport, grid, laneHeight, grabNote(viewport, note, point), point);
    editor.shift(delta, { grabbedNote: note });
  }

  function handleTap(point: Point): void {
    const region = findRegion(viewport, point);
    const tick = clamp(getTickAt(viewport, point.x), 0, frame.endTick - 1);
    if (region === 'notes') tapNotes(point, tick);
    else if (region === 'lane') tapLane(point);
    else if (region === 'keys') onAudition(getPitchAt(viewport, point.y), KEY_VELOCITY);
    else options.onSeek(Math.min(snapTick(grid, tick), findAdjacentLine(grid, frame.endTick, -1)));
  }

  function scheduleTap(point: Point): void {
    scheduleTransition(() => handleTap(point));
  }

  const pan = useRollPan({
    viewport,
    grid,
    laneHeight,
    notes: mountedNotes,
    selectedIds,
    isSelecting,
    onAudition,
    onPickUp(note) {
      playHaptic();
      pickUpNote(note);
    },
    onDrop: (grabbedNote, delta) => editor.shift(delta, { grabbedNote }),
    onMarquee: selectMarquee,
  });
  const pinch = useRollPinch(viewport, pan.action);
  const tap = Gesture.Tap()
    .withTestId('piano-roll-tap')
    .maxDistance(DRAG_THRESHOLD)
    .onTouchesDown(({ numberOfTouches }, manager) => {
      'worklet';
      if (numberOfTouches > 1) manager.fail();
    })
    .onEnd(({ x, y }, isCompleted) => {
      'worklet';
      if (isCompleted) scheduleOnRN(scheduleTap, { x, y });
    });

  return {
    gesture: Gesture.Simultaneous(pinch, Gesture.Race(pan.gesture, tap)),
    panAction: pan.action,
    preview: pan.preview,
  };
}
