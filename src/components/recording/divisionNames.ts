import type { TimeSignature } from '../../music/timeSignature';
import { isDotted, isTriplet, type Division } from '../../song/grid';

/** `1/8`, `1/8T` or, in compound time, `1/4.`. */
export function formatDivision(division: Division, timeSig: TimeSignature): string {
  return isDotted(division, timeSig) ? `${division}.` : division;
}

/** `1/8`, `1/8 triplet` or, in compound time, `1/4 dotted`. */
export function describeDivision(division: Division, timeSig: TimeSignature): string {
  if (isTriplet(division)) return division.replace('T', ' triplet');
  return isDotted(division, timeSig) ? `${division} dotted` : division;
}
