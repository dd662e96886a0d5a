import { DRUM_KITS, METRONOME_KIT, type Instrument } from '../music/instruments';
import type { Pitch, Seconds } from '../music/units';

/** The nominal rate of every instrument file. A sample's own rate is part of its zones' tuning. */
export const FILE_SAMPLE_RATE = 44100;
export const LOOP_CROSSFADE_FRAMES = 64;

/** One recording inside an instrument's audio file. */
export interface SampleRegion {
  startFrame: number;
  frameCount: number;
  channelCount: number;
  /** The loop runs from this frame of the sample to its end. Absent for a one-shot. */
  loopStartFrame?: number;
}

export interface Envelope {
  delay: Seconds;
  attack: Seconds;
  hold: Seconds;
  decay: Seconds;
  /** 0–1. */
  sustain: number;
}

export interface Articulation {
  /** Here `decay` is the time constant of an exponential curve. */
  volumeEnvelope: Envelope;
  /** The time constant of the exponential release. */
  release: Seconds;
  centsPerKey: number;
  filter?: { frequency: number; resonanceDecibels: number; envelopeCents: number };
  pitchEnvelopeCents?: number;
  /** Drives `filter.envelopeCents` and `pitchEnvelopeCents`. Its segments are linear. */
  modulationEnvelope?: Envelope;
  /** A note cuts off the track's other notes of this group, as a closed hi-hat does an open one. */
  chokeGroup?: number;
}

/** A tuple, because the bank has thousands. `tuningCents` applies at middle C. */
export type Zone = [
  lowestPitch: Pitch,
  highestPitch: Pitch,
  lowestVelocity: number,
  highestVelocity: number,
  sampleIndex: number,
  articulationIndex: number,
  tuningCents: number,
  gain: number,
];

export interface ZoneMap {
  /** Instruments that differ only in their zones share one file. */
  audioFileName: string;
  samples: SampleRegion[];
  articulations: Articulation[];
  zones: Zone[];
}

const KIT_PROGRAMS = new Set([...DRUM_KITS, METRONOME_KIT].map((kit) => kit.program));

/** The base name of the instrument's files. An unknown kit is the standard kit, as in GM. */
export function getInstrumentFileName({ program, isDrumKit }: Instrument): string {
  const bankProgram = isDrumKit && !KIT_PROGRAMS.has(program) ? 0 : program;
  return `${isDrumKit ? 'kit' : 'program'}-${String(bankProgram).padStart(3, '0')}`;
}
