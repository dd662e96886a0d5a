import { GeneratorTypes, type BasicSample, type VoiceParameters } from 'spessasynth_core';
import { FILE_SAMPLE_RATE, type Articulation, type Envelope } from '../../src/audio/zoneMap';
import { MIDDLE_C, clamp } from '../../src/music/units';

type GeneratorName = keyof typeof GeneratorTypes;
type GeneratorReader = (name: GeneratorName) => number;

/** One SoundFont voice of a note, in the sampler's units. */
export interface Layer {
  sample: BasicSample;
  loop?: { start: number; length: number };
  /** −1 (left) to 1 (right). */
  pan: number;
  gain: number;
  tuningCents: number;
  articulation: Articulation;
}

/** SoundFont decay and release times are for a fall of 96 dB, which is this many time constants. */
const TIME_CONSTANTS_PER_FALL = (96 / 20) * Math.LN10;
const OPEN_FILTER_CENTS = 13500;
const INSTANT_SECONDS = 0.003;

export function roundToPrecision(value: number): number {
  return Number(value.toPrecision(3));
}

function toSeconds(timecents: number): number {
  const seconds = 2 ** (clamp(timecents, -12000, 8000) / 1200);
  return seconds < INSTANT_SECONDS ? 0 : roundToPrecision(seconds);
}

function toGain(centibels: number): number {
  return 10 ** (-centibels / 200);
}

function readVolumeEnvelope(read: GeneratorReader): Envelope {
  const sustainCentibels = Math.max(0, read('sustainVolEnv'));
  const sustain = sustainCentibels >= 600 ? 0 : toGain(sustainCentibels);
  // Scaling by (1 − sustain) keeps the initial slope of the SoundFont's linear-in-decibels decay.
  const decay = (toSeconds(read('decayVolEnv')) / TIME_CONSTANTS_PER_FALL) * (1 - sustain);
  return {
    delay: toSeconds(read('delayVolEnv')),
    attack: toSeconds(read('attackVolEnv')),
    hold: toSeconds(read('holdVolEnv')),
    decay: roundToPrecision(decay),
    sustain: roundToPrecision(sustain),
  };
}

function readModulationEnvelope(read: GeneratorReader): Envelope {
  const sustain = 1 - clamp(read('sustainModEnv'), 0, 1000) / 1000;
  return {
    delay: toSeconds(read('delayModEnv')),
    attack: toSeconds(read('attackModEnv')),
    hold: toSeconds(read('holdModEnv')),
    decay: roundToPrecision(toSeconds(read('decayModEnv')) * (1 - sustain)),
    sustain: roundToPrecision(sustain),
  };
}

function isConstant({ delay, attack, hold, decay, sustain }: Envelope): boolean {
  return delay + attack === 0 && (sustain === 1 || hold + decay === 0);
}

function readFilter(
  read: GeneratorReader,
  envelope: Envelope,
  resonanceDecibels: number,
): Articulation['filter'] {
  const depth = clamp(read('modEnvToFilterFc'), -12000, 12000);
  const envelopeCents = isConstant(envelope) ? 0 : depth;
  const cents = read('initialFilterFc') + (isConstant(envelope) ? depth * envelope.sustain : 0);
  if (cents + Math.min(0, envelopeCents) >= OPEN_FILTER_CENTS) return undefined;
  const baseCents = clamp(cents, 1500, OPEN_FILTER_CENTS);
  return {
    frequency: Math.round(440 * 2 ** ((baseCents - 6900) / 1200)),
    resonanceDecibels: roundToPrecision(resonanceDecibels),
    envelopeCents: Math.min(envelopeCents, OPEN_FILTER_CENTS - baseCents),
  };
}

function readLoop(read: GeneratorReader, sample: BasicSample): Layer['loop'] {
  const start = sample.loopStart + read('startloopAddrsOffset');
  const end = Math.min(sample.loopEnd + read('endloopAddrsOffset'), sample.getAudioData().length);
  return read('sampleModes') % 2 === 1 && end > start ? { start, length: end - start } : undefined;
}

/** Converts a voice as fluidsynth plays it, except that LFOs and custom modulators are omitted. */
export function readLayer({ sample, generators }: VoiceParameters): Layer {
  const read: GeneratorReader = (name) => generators[GeneratorTypes[name]] ?? 0;
  const modulationEnvelope = readModulationEnvelope(read);
  const resonanceDecibels = clamp(read('initialFilterQ'), 0, 960) / 10 - 3.01;
  const filter = readFilter(read, modulationEnvelope, resonanceDecibels);
  const pitchDepth = read('modEnvToPitch');
  const pitchEnvelopeCents = isConstant(modulationEnvelope) ? 0 : pitchDepth;
  const rootKey = read('overridingRootKey') >= 0 ? read('overridingRootKey') : sample.originalKey;
  const tuningCents =
    (MIDDLE_C - rootKey) * read('scaleTuning') +
    read('coarseTune') * 100 +
    read('fineTune') +
    sample.pitchCorrection +
    (pitchDepth - pitchEnvelopeCents) * modulationEnvelope.sustain +
    1200 * Math.log2(sample.sampleRate / FILE_SAMPLE_RATE);
  const isModulated = Boolean(pitchEnvelopeCents || filter?.envelopeCents);

  return {
    sample,
    loop: readLoop(read, sample),
    pan: clamp(read('pan') / 500, -1, 1),
    // The SoundFont specification lowers the level by half of the resonance.
    gain: toGain(Math.max(0, read('initialAttenuation')) + resonanceDecibels * 5),
    tuningCents: Math.round(tuningCents * 10) / 10,
    articulation: {
      volumeEnvelope: readVolumeEnvelope(read),
      release: roundToPrecision(toSeconds(read('releaseVolEnv')) / TIME_CONSTANTS_PER_FALL),
      centsPerKey: read('scaleTuning'),
      filter,
      pitchEnvelopeCents: pitchEnvelopeCents || undefined,
      modulationEnvelope: isModulated ? modulationEnvelope : undefined,
      chokeGroup: read('exclusiveClass') || undefined,
    },
  };
}
