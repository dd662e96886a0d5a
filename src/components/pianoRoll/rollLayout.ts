import { LOWEST_DRUM_PITCH } from '../../music/instruments';
import type { Ticks } from '../../music/units';
import { findExtent } from './noteOperations';
import type { PianoRollProps } from './PianoRollProps';
import type { RollBounds, RollNote } from './rollTypes';
import type { InitialView } from './useViewport';
import type { RollFrame } from './viewport';

const RULER_HEIGHT = 36;
const KEY_COLUMN_WIDTH = 44;
const DRUM_COLUMN_WIDTH = 98;
const ROW_HEIGHT = 22;
const DRUM_ROW_HEIGHT = 26;
const MIN_INITIAL_BAR_WIDTH = 190;
const MIN_INITIAL_STEP_WIDTH = 20;
/** A lower note area shows less than an octave. */
const SHORT_FRAME_HEIGHT = 220;
const TALL_FRAME_HEIGHT = 560;
/** The first view centres on this many notes from the cursor on. */
const CENTERED_NOTE_COUNT = 24;
const HIGHEST_SNARE_PITCH = 40;
const MELODY_CENTER_PITCH = 66;

export interface Size {
  width: number;
  height: number;
}

/** The velocity lane gives way to the notes in a short window. */
export function getLaneHeight({ height }: Size): number {
  if (height < 200) return 0;
  return height < 340 ? 44 : 64;
}

export function createFrame(
  size: Size,
  bounds: RollBounds,
  barTicks: Ticks,
  isDrumKit: boolean,
): RollFrame {
  const left = isDrumKit ? DRUM_COLUMN_WIDTH : KEY_COLUMN_WIDTH;
  return {
    ...bounds,
    barTicks,
    isDrumKit,
    left,
    top: RULER_HEIGHT,
    width: Math.max(1, size.width - left),
    height: Math.max(1, size.height - RULER_HEIGHT - getLaneHeight(size)),
  };
}

export function isShortFrame({ height }: RollFrame): boolean {
  return height < SHORT_FRAME_HEIGHT;
}

function getRowScale(frame: RollFrame): number {
  if (isShortFrame(frame)) return 0.8;
  return frame.height > TALL_FRAME_HEIGHT ? 1.35 : 1;
}

/** The notes from the cursor's bar on, or the last bar's when the cursor is past them all. */
function listNotesToShow({ notes, cursorTick, grid: { barTicks } }: PianoRollProps): RollNote[] {
  const tick = Math.min(cursorTick, notes.at(-1)?.tick ?? 0);
  const firstIndex = notes.findIndex((note) => note.tick >= tick - (tick % barTicks));
  return notes.slice(firstIndex, firstIndex + CENTERED_NOTE_COUNT);
}

export function getInitialView(roll: PianoRollProps, frame: RollFrame): InitialView {
  const { isDrumKit, grid } = roll;
  const notes = listNotesToShow(roll);
  const { minimum, maximum } = findExtent(notes, ({ pitch }) => pitch);
  const defaultPitch = isDrumKit ? LOWEST_DRUM_PITCH : MELODY_CENTER_PITCH;
  const hasKickOrSnare = isDrumKit && minimum <= HIGHEST_SNARE_PITCH;
  return {
    tick: notes[0]?.tick ?? roll.cursorTick,
    centerPitch: notes.length === 0 || hasKickOrSnare ? defaultPitch : (minimum + maximum) / 2,
    barWidth: Math.max(MIN_INITIAL_BAR_WIDTH, (grid.offsets.length - 1) * MIN_INITIAL_STEP_WIDTH),
    rowHeight: (isDrumKit ? DRUM_ROW_HEIGHT : ROW_HEIGHT) * getRowScale(frame),
  };
}
