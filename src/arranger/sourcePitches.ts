import type { Pitch } from '../music/units';

/** The C on which bass patterns, and the left hand of keyboard patterns, are written. */
export const SOURCE_BASS_ROOT: Pitch = 36;

/** Guitar patterns are written on the open C shape, with the low G as the alternate bass. */
export const GUITAR_SOURCE = {
  alternateBass: 43,
  bass: 48,
  /** From the fourth string to the first. */
  topStrings: [52, 55, 60, 64],
} as const;
