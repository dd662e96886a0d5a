import type { Pitch } from './units';

/** A General MIDI program. For a drum kit, `program` is one of `DRUM_KITS`. */
export interface Instrument {
  program: number;
  isDrumKit: boolean;
}

export interface InstrumentFamily {
  name: string;
  /** Eight consecutive programs; the family at index `n` starts at program `8 * n`. */
  programNames: readonly string[];
}

function defineFamily(name: string, programNames: string): InstrumentFamily {
  return { name, programNames: programNames.split(', ') };
}

// prettier-ignore
export const INSTRUMENT_FAMILIES: readonly InstrumentFamily[] = [
  defineFamily('Piano', 'Grand Piano, Bright Piano, Electric Grand, Honky-Tonk Piano, Electric Piano, FM Piano, Harpsichord, Clavinet'),
  defineFamily('Mallets', 'Celesta, Glockenspiel, Music Box, Vibraphone, Marimba, Xylophone, Tubular Bells, Dulcimer'),
  defineFamily('Organ', 'Drawbar Organ, Percussive Organ, Rock Organ, Church Organ, Reed Organ, Accordion, Harmonica, Bandoneon'),
  defineFamily('Guitar', 'Nylon Guitar, Steel Guitar, Jazz Guitar, Clean Guitar, Muted Guitar, Overdrive Guitar, Distortion Guitar, Guitar Harmonics'),
  defineFamily('Bass', 'Upright Bass, Fingered Bass, Picked Bass, Fretless Bass, Slap Bass 1, Slap Bass 2, Synth Bass 1, Synth Bass 2'),
  defineFamily('Strings', 'Violin, Viola, Cello, Double Bass, Tremolo Strings, Pizzicato Strings, Harp, Timpani'),
  defineFamily('Ensemble', 'String Section, Slow Strings, Synth Strings 1, Synth Strings 2, Choir Aahs, Voice Oohs, Synth Voice, Orchestra Hit'),
  defineFamily('Brass', 'Trumpet, Trombone, Tuba, Muted Trumpet, French Horn, Brass Section, Synth Brass 1, Synth Brass 2'),
  defineFamily('Reeds', 'Soprano Sax, Alto Sax, Tenor Sax, Baritone Sax, Oboe, English Horn, Bassoon, Clarinet'),
  defineFamily('Pipes', 'Piccolo, Flute, Recorder, Pan Flute, Blown Bottle, Shakuhachi, Whistle, Ocarina'),
  defineFamily('Synth Lead', 'Square Lead, Saw Lead, Calliope Lead, Chiff Lead, Charang Lead, Voice Lead, Fifths Lead, Bass and Lead'),
  defineFamily('Synth Pad', 'New Age Pad, Warm Pad, Poly Synth, Choir Pad, Bowed Pad, Metallic Pad, Halo Pad, Sweep Pad'),
  defineFamily('Synth Effects', 'Rain, Soundtrack, Crystal, Atmosphere, Brightness, Goblins, Echoes, Sci-Fi'),
  defineFamily('World', 'Sitar, Banjo, Shamisen, Koto, Kalimba, Bagpipe, Fiddle, Shehnai'),
  defineFamily('Percussive', 'Tinkle Bell, Agogo, Steel Drums, Woodblock, Taiko Drum, Melodic Tom, Synth Drum, Reverse Cymbal'),
  defineFamily('Sound Effects', 'Fret Noise, Breath Noise, Seashore, Bird Tweet, Telephone, Helicopter, Applause, Gunshot'),
];

const PROGRAM_NAMES = INSTRUMENT_FAMILIES.flatMap((family) => family.programNames);

export const DRUM_KITS = [
  { program: 0, name: 'Standard Kit' },
  { program: 8, name: 'Room Kit' },
  { program: 16, name: 'Power Kit' },
  { program: 24, name: 'Electronic Kit' },
  { program: 25, name: 'Drum Machine' },
  { program: 32, name: 'Jazz Kit' },
  { program: 40, name: 'Brush Kit' },
] as const;

export const PIANO: Instrument = { program: 0, isDrumKit: false };
export const STANDARD_KIT: Instrument = { program: 0, isDrumKit: true };

/** A small kit that holds only the pitches of `METRONOME_SOUNDS`. */
export const METRONOME_KIT: Instrument = { program: 127, isDrumKit: true };

export const METRONOME_SOUNDS = {
  woodblock: { name: 'Woodblock', accentPitch: 76, beatPitch: 77 },
  click: { name: 'Click', accentPitch: 34, beatPitch: 33 },
  sticks: { name: 'Sticks', accentPitch: 37, beatPitch: 31 },
  bell: { name: 'Bell', accentPitch: 67, beatPitch: 68 },
} as const;

export type MetronomeSound = keyof typeof METRONOME_SOUNDS;

export function getInstrumentName({ program, isDrumKit }: Instrument): string {
  if (!isDrumKit) return PROGRAM_NAMES[program] ?? `Program ${program}`;
  return (DRUM_KITS.find((kit) => kit.program === program) ?? DRUM_KITS[0]).name;
}

export const LOWEST_DRUM_PITCH = 35;

// prettier-ignore
const DRUM_NAMES = [
  'Soft Kick', 'Kick', 'Side Stick', 'Snare', 'Clap', 'Snare 2', 'Low Floor Tom', 'Closed Hat',
  'Floor Tom', 'Pedal Hat', 'Low Tom', 'Open Hat', 'Mid Tom', 'High Mid Tom', 'Crash', 'High Tom',
  'Ride', 'China', 'Ride Bell', 'Tambourine', 'Splash', 'Cowbell', 'Crash 2', 'Vibraslap', 'Ride 2',
  'High Bongo', 'Low Bongo', 'Muted Conga', 'High Conga', 'Low Conga', 'High Timbale', 'Low Timbale',
  'High Agogo', 'Low Agogo', 'Cabasa', 'Maracas', 'Short Whistle', 'Long Whistle', 'Short Guiro',
  'Long Guiro', 'Claves', 'High Block', 'Low Block', 'Muted Cuica', 'Open Cuica', 'Muted Triangle',
  'Triangle', 'Shaker', 'Jingle Bell', 'Bell Tree', 'Castanets', 'Muted Surdo', 'Surdo',
];

export const HIGHEST_DRUM_PITCH = LOWEST_DRUM_PITCH + DRUM_NAMES.length - 1;

export function getDrumName(pitch: Pitch): string | undefined {
  return DRUM_NAMES[pitch - LOWEST_DRUM_PITCH];
}
