import { MAX_MIDI_VALUE } from '../../music/units';
import { MAX_PAN, MIN_PAN } from '../../song/limits';
import type { MixLevels } from '../../song/song';

function formatPan(pan: number): string {
  return pan === 0 ? 'C' : `${pan < 0 ? 'L' : 'R'}${Math.abs(pan)}`;
}

/** The label and scale of each level, as props of `Slider`. */
export const LEVEL_SLIDER_PROPS = {
  volume: { label: 'Volume', min: 0, max: MAX_MIDI_VALUE },
  pan: { label: 'Pan', min: MIN_PAN, max: MAX_PAN, isCentered: true, formatValue: formatPan },
  reverb: { label: 'Reverb', min: 0, max: MAX_MIDI_VALUE },
  chorus: { label: 'Chorus', min: 0, max: MAX_MIDI_VALUE },
} satisfies Record<keyof MixLevels, unknown>;
