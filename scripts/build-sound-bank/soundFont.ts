import {
  DRUM_KITS,
  HIGHEST_DRUM_PITCH,
  LOWEST_DRUM_PITCH,
  METRONOME_KIT,
  METRONOME_SOUNDS,
  type Instrument,
} from '../../src/music/instruments';
import { MAX_MIDI_VALUE, type Pitch } from '../../src/music/units';

/** Installed by Debian's `fluid-soundfont-gm` package. */
export const SOUND_FONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2';

export const MELODIC_INSTRUMENTS: Instrument[] = Array.from({ length: 128 }, (_, program) => ({
  program,
  isDrumKit: false,
}));

export const BANK_INSTRUMENTS: Instrument[] = [
  ...MELODIC_INSTRUMENTS,
  ...DRUM_KITS.map(({ program }) => ({ program, isDrumKit: true })),
  METRONOME_KIT,
];

export function listPitches(instrument: Instrument): Pitch[] {
  if (instrument === METRONOME_KIT) {
    return Object.values(METRONOME_SOUNDS).flatMap((sound) => [sound.accentPitch, sound.beatPitch]);
  }
  const pitches = Array.from({ length: MAX_MIDI_VALUE + 1 }, (_, pitch) => pitch);
  return instrument.isDrumKit ? pitches.slice(LOWEST_DRUM_PITCH, HIGHEST_DRUM_PITCH + 1) : pitches;
}
