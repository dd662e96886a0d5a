import { writeMidi, type MidiEvent } from 'midi-file';
import { MELODIC_INSTRUMENTS } from '../../scripts/build-sound-bank/soundFont';
import { MASTER_GAIN } from '../../src/audio/outputGraph';
import { FILE_SAMPLE_RATE, getInstrumentFileName } from '../../src/audio/zoneMap';
import { DRUM_KITS, getInstrumentName, type Instrument } from '../../src/music/instruments';
import { MIDDLE_C, TICKS_PER_QUARTER } from '../../src/music/units';
import { readZoneMap, type StereoAudio } from './core/createCoreEngine';
import { renderWithFluidsynth } from './support/fluidsynth';
import { createNote, startEngine } from './support/playNotes';
import { CLICK_THRESHOLD, getLevel, measureClick, sliceAudio } from './support/signal';
import { measurePitchOffset } from './support/spectrum';

const VELOCITY = 100;
const NOTE_START = 0.1;
const COMPARED_DURATION = 1;
/** Each reference note has this long to itself. */
const SLOT_DURATION = 1.2;
const DRUM_CHANNEL = 9;
const ALL_SOUND_OFF = 120;
const KICK_SNARE_AND_RIDE = [36, 38, 51];

/** The basses are tested at E2, and the other programs at middle C. */
const isBass = (program: number) => (program >= 32 && program < 40) || program === 43;

const cases = [
  ...MELODIC_INSTRUMENTS.map((instrument) => ({
    instrument,
    pitch: isBass(instrument.program) ? 40 : MIDDLE_C,
  })),
  ...DRUM_KITS.flatMap(({ program }) =>
    KICK_SNARE_AND_RIDE.map((pitch) => ({ instrument: { program, isDrumKit: true }, pitch })),
  ),
].map((testCase, index) => ({ ...testCase, index, name: getInstrumentName(testCase.instrument) }));

function createReferenceMidi() {
  const toTicks = (seconds: number) => Math.round(seconds * TICKS_PER_QUARTER);
  const noteEvents = cases.flatMap(({ instrument, pitch }): MidiEvent[] => {
    const channel = instrument.isDrumKit ? DRUM_CHANNEL : 0;
    const deltaTime = toTicks(SLOT_DURATION - NOTE_START);
    return [
      { deltaTime: 0, channel, type: 'programChange', programNumber: instrument.program },
      {
        deltaTime: toTicks(NOTE_START),
        channel,
        type: 'noteOn',
        noteNumber: pitch,
        velocity: VELOCITY,
      },
      { deltaTime, channel, type: 'controller', controllerType: ALL_SOUND_OFF, value: 0 },
    ];
  });
  const track: MidiEvent[] = [
    { deltaTime: 0, meta: true, type: 'setTempo', microsecondsPerBeat: 1e6 },
    ...noteEvents,
    { deltaTime: 0, meta: true, type: 'endOfTrack' },
  ];
  const header = { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_QUARTER } as const;
  return Uint8Array.from(writeMidi({ header, tracks: [track] }));
}

/** When each looping sample of the note first wraps. A pitch envelope makes that unknown. */
function listSeamTimes(instrument: Instrument, pitch: number) {
  const { zones, samples, articulations } = readZoneMap(getInstrumentFileName(instrument));
  return zones.flatMap(
    ([lowest, highest, softest, loudest, sampleIndex, articulationIndex, cents]) => {
      const { frameCount, loopStartFrame } = samples[sampleIndex]!;
      const { centsPerKey, pitchEnvelopeCents } = articulations[articulationIndex]!;
      const isPlayed =
        pitch >= lowest && pitch <= highest && VELOCITY >= softest && VELOCITY <= loudest;
      if (!isPlayed || loopStartFrame === undefined || pitchEnvelopeCents) return [];
      const rate = 2 ** ((cents + (pitch - MIDDLE_C) * centsPerKey) / 1200);
      return [frameCount / FILE_SAMPLE_RATE / rate];
    },
  );
}

let references: StereoAudio;

beforeAll(() => {
  const options = ['--reverb=0', '--chorus=0', `--gain=${MASTER_GAIN}`];
  references = renderWithFluidsynth(createReferenceMidi(), options).audio;
});

test('the click measure finds a seam that skips one frame of a tone', () => {
  const frames = Float32Array.from({ length: 9600 }, (_, index) =>
    Math.sin((index + (index < 4800 ? 0 : 1)) / 30),
  );
  const audio = { sampleRate: 48000, left: frames, right: frames };
  expect(measureClick(audio, 0.1)).toBeGreaterThan(CLICK_THRESHOLD);
});

describe.each(cases)('$name at pitch $pitch', ({ instrument, pitch, index }) => {
  const seamTimes = listSeamTimes(instrument, pitch);
  let audio: StereoAudio;
  let reference: StereoAudio;

  beforeAll(async () => {
    const duration = Math.max(COMPARED_DURATION, ...seamTimes) + 0.1;
    const { engine, render } = await startEngine({ track: instrument });
    engine.schedule([createNote('track', pitch, NOTE_START, duration, VELOCITY)], 0);
    audio = sliceAudio(await render(NOTE_START + duration), NOTE_START);
    reference = sliceAudio(references, index * SLOT_DURATION + NOTE_START);
  });

  const getLevelOffset = (start: number, end: number) =>
    getLevel(sliceAudio(audio, start, end)) - getLevel(sliceAudio(reference, start, end));

  test('is within 5 cents of fluidsynth', () => {
    const offset = measurePitchOffset(
      sliceAudio(audio, 0, COMPARED_DURATION),
      sliceAudio(reference, 0, COMPARED_DURATION),
    );
    expect(Math.abs(offset)).toBeLessThanOrEqual(5);
  });

  test("has fluidsynth's attack, within 4 dB over the first 100 ms", () => {
    expect(Math.abs(getLevelOffset(0, 0.1))).toBeLessThan(4);
  });

  test("has fluidsynth's level, within 6 dB over the first second", () => {
    expect(Math.abs(getLevelOffset(0, COMPARED_DURATION))).toBeLessThan(6);
  });

  for (const time of new Set(seamTimes)) {
    test(`does not click at its loop seam at ${time.toFixed(3)} s`, () => {
      expect(measureClick(audio, time)).toBeLessThan(CLICK_THRESHOLD);
    });
  }
});
