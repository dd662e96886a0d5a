import type { Pitch } from '../music/units';

/** From the low E string to the high E string. 0 is an open string and `null` a muted one. */
export type Frets = (number | null)[];

export interface GuitarShape {
  frets: Frets;
  /** 1 (index) to 4 (little finger) on each fretted string, else `null`. */
  fingers: (number | null)[];
  /** The index finger lies across the strings from `firstString` (an index into `frets`) up. */
  barre: { fret: number; firstString: number } | null;
}

export const STANDARD_TUNING: readonly Pitch[] = [40, 45, 50, 55, 59, 64];

const FINGER_COUNT = 4;
const MAX_FRET_SPAN = 3;
const FRET_RADIX = 36;

/** Reads one character for each string, such as `x32010`; `a` is fret 10. */
export function parseFrets(text: string): Frets {
  return [...text].map((character) => (character === 'x' ? null : parseInt(character, FRET_RADIX)));
}

export function formatFrets(frets: Frets): string {
  return frets.map((fret) => fret?.toString(FRET_RADIX) ?? 'x').join('');
}

/** The sounding pitches, from the lowest string. */
export function listShapePitches(frets: Frets): Pitch[] {
  return STANDARD_TUNING.flatMap((openPitch, index) => {
    const fret = frets[index] ?? null;
    return fret === null ? [] : [openPitch + fret];
  });
}

/** Fingers `frets`, or returns `null` if they need more than four fingers or four frets. */
export function findFingering(frets: Frets): GuitarShape | null {
  const stops = frets
    .flatMap((fret, stringIndex) => (fret ? [{ fret, stringIndex }] : []))
    .sort((first, second) => first.fret - second.fret || first.stringIndex - second.stringIndex);
  const fingers: GuitarShape['fingers'] = frets.map(() => null);
  const [lowest] = stops;
  if (!lowest) return { frets, fingers, barre: null };
  if (stops.some(({ fret }) => fret - lowest.fret > MAX_FRET_SPAN)) return null;

  const needsBarre = stops.length > FINGER_COUNT;
  if (needsBarre && frets.slice(lowest.stringIndex).includes(0)) return null;
  const fingeredStops = stops.filter(({ fret }) => !needsBarre || fret > lowest.fret);
  let finger = needsBarre ? 1 : 0;
  if (finger + fingeredStops.length > FINGER_COUNT) return null;

  for (const { stringIndex } of stops) fingers[stringIndex] = 1;
  fingeredStops.forEach(({ fret, stringIndex }, index) => {
    // One finger for each fret, as far as enough fingers remain for the higher stops.
    const highestFinger = FINGER_COUNT - (fingeredStops.length - 1 - index);
    finger = Math.min(highestFinger, Math.max(finger + 1, fret - lowest.fret + 1));
    fingers[stringIndex] = finger;
  });
  return {
    frets,
    fingers,
    barre: needsBarre ? { fret: lowest.fret, firstString: lowest.stringIndex } : null,
  };
}
