import type { Pitch } from '../music/units';
import type { StylePart } from '../song/style';

export interface PitchRange {
  lowest: Pitch;
  highest: Pitch;
}

export const BASS_RANGE: PitchRange = { lowest: 28, highest: 55 };
export const KEYS_RANGE: PitchRange = { lowest: 48, highest: 84 };
export const GUITAR_RANGE: PitchRange = { lowest: 40, highest: 84 };

const FIRST_GUITAR_PROGRAM = 24;
const LAST_GUITAR_PROGRAM = 31;

/** The pitches that a pitched part can play. */
export function getPitchRange({ followMode, voicing, instrument }: StylePart): PitchRange {
  if (followMode === 'bass') return BASS_RANGE;
  const isGuitar = instrument >= FIRST_GUITAR_PROGRAM && instrument <= LAST_GUITAR_PROGRAM;
  return isGuitar || voicing === 'guitar' ? GUITAR_RANGE : KEYS_RANGE;
}
