import { MODE_SCALES } from '../../music/key';
import { MAX_MIDI_VALUE, toPitchClass, type Pitch } from '../../music/units';

/** The rectangle of a key or pad, in points. */
export interface KeyZone {
  pitch: Pitch;
  left: number;
  top: number;
  width: number;
  height: number;
}

const WHITE_KEY_WIDTH = 44;
const BIG_WHITE_KEY_WIDTH = 68;
const BLACK_KEY_WIDTH_RATIO = 0.64;
const BLACK_KEY_HEIGHT_RATIO = 0.6;
const LOWEST_START_PITCH = 12;
const HIGHEST_START_PITCH = 96;
const PAD_GAP = 6;
const PADS_PER_ROW = 4;
const MIN_PAD_HEIGHT = 44;

export function isBlackKey(pitch: Pitch): boolean {
  return !MODE_SCALES.major.includes(toPitchClass(pitch));
}

/** The last zone that contains the point, since later zones are drawn on top; −1 if none does. */
export function findZoneIndex(zones: readonly KeyZone[], x: number, y: number): number {
  'worklet';
  return zones.findLastIndex(
    ({ left, top, width, height }) => x >= left && x < left + width && y >= top && y < top + height,
  );
}

export function countWhiteKeys(width: number, hasBigKeys: boolean): number {
  return Math.max(1, Math.round(width / (hasBigKeys ? BIG_WHITE_KEY_WIDTH : WHITE_KEY_WIDTH)));
}

/** Fills the area with keys from the white key `lowestPitch`: white keys first, then black ones. */
export function layOutKeys(
  lowestPitch: Pitch,
  whiteKeyCount: number,
  width: number,
  height: number,
): KeyZone[] {
  const whiteWidth = width / whiteKeyCount;
  const blackWidth = whiteWidth * BLACK_KEY_WIDTH_RATIO;
  const whiteKeys: KeyZone[] = [];
  const blackKeys: KeyZone[] = [];
  for (let pitch = lowestPitch; pitch <= MAX_MIDI_VALUE; pitch++) {
    if (whiteKeys.length === whiteKeyCount) break;
    const left = whiteKeys.length * whiteWidth;
    if (isBlackKey(pitch)) {
      blackKeys.push({
        pitch,
        left: left - blackWidth / 2,
        top: 0,
        width: blackWidth,
        height: height * BLACK_KEY_HEIGHT_RATIO,
      });
    } else {
      whiteKeys.push({ pitch, left, top: 0, width: whiteWidth, height });
    }
  }
  return [...whiteKeys, ...blackKeys];
}

/** Rows of four from the bottom left, as on a pad controller, or one row if two would not fit. */
export function layOutPads(pitches: readonly Pitch[], width: number, height: number): KeyZone[] {
  const columnCount = height < 2 * MIN_PAD_HEIGHT + PAD_GAP ? pitches.length : PADS_PER_ROW;
  const columnWidth = (width + PAD_GAP) / columnCount;
  const rowHeight = (height + PAD_GAP) / Math.ceil(pitches.length / columnCount);
  return pitches.map((pitch, index) => ({
    pitch,
    left: (index % columnCount) * columnWidth,
    top: height + PAD_GAP - (Math.floor(index / columnCount) + 1) * rowHeight,
    width: columnWidth - PAD_GAP,
    height: rowHeight - PAD_GAP,
  }));
}

/**
 * The lowest key after a shift: the next C, or the next C or F when less than an octave fits on
 * the screen, so that every key can be reached.
 */
export function shiftKeyboard(lowestPitch: Pitch, whiteKeyCount: number, direction: 1 | -1): Pitch {
  const stops = whiteKeyCount < 8 ? [0, 5] : [0];
  let pitch = lowestPitch + direction;
  while (!stops.includes(toPitchClass(pitch))) pitch += direction;
  return pitch < LOWEST_START_PITCH || pitch > HIGHEST_START_PITCH ? lowestPitch : pitch;
}
