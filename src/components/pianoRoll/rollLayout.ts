import { LOWEST_DRUM_PITCH } from '../../music/instruments';
import type { Ticks } from '../../music/units';
import { findExtent } from './noteOperations';
import type { PianoRollProps } from './PianoRollProps';
import type { RollBounds } from './rollTypes';
import type { InitialView } from './useViewport';
import type { RollFrame } from './viewport';

const RULER_HEIGHT = 36;
const KEY_COLUMN_WIDTH = 44;
const DRUM_COLUMN_WIDTH = 92;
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

export function getInitialView({
  notes,
  cursorTick,
  isDrumKit,
  grid,
}: PianoRollProps): InitialView {
  const firstIndex = Math.max(
    0,
    notes.findIndex(({ tick }) => tick >= cursorTick),
  );
  const nearbyNotes = notes.slice(firstIndex, firstIndex + CENTERED_NOTE_COUNT);
  const { minimum, maximum } = findExtent(nearbyNotes, ({ pitch }) => pitch);
  const defaultPitch = isDrumKit ? LOWEST_DRUM_PITCH : MELODY_CENTER_PITCH;
  const hasKickOrSnare = isDrumKit && minimum <= HIGHEST_SNARE_PITCH;
  return {
    tick: cursorTick === 0 ? (notes[0]?.tick ?? 0) : cursorTick,
    centerPitch:
      nearbyNotes.length === 0 || hasKickOrSnare ? defaultPitch : (minimum + maximum) / 2,
    barWidth: Math.max(190, (grid.offsets.length - 1) * 20),
    rowHeight: isDrumKit ? 26 : 22,
  };
}
