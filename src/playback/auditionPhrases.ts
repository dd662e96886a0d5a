import { getChordPitchClasses, type Chord } from '../music/chord';
import type { Instrument } from '../music/instruments';
import type { Key } from '../music/key';
import { MIDDLE_C, moveIntoRange, type Pitch, type Seconds } from '../music/units';

/** Times count from the audition's start. */
export interface AuditionNote {
  pitch: Pitch;
  startTime: Seconds;
  endTime: Seconds;
}

const CHORD_DURATION: Seconds = 0.9;
const STEP_DURATION: Seconds = 0.2;
const MAX_CHORD_TONE_COUNT = 5;
const ARPEGGIO_SEMITONES = [0, 4, 7, 12];
/** Kick, closed hat, snare, closed hat, crash. */
const DRUM_PITCHES = [36, 42, 38, 42, 49];
/** The basses, cello, double bass, timpani, trombone, tuba, baritone sax and bassoon. */
const LOW_PROGRAMS = [32, 33, 34, 35, 36, 37, 38, 39, 42, 43, 47, 57, 58, 67, 70];

export function createBlockPhrase(pitches: readonly Pitch[]): AuditionNote[] {
  return pitches.map((pitch) => ({ pitch, startTime: 0, endTime: CHORD_DURATION }));
}

/** The root or slash note, under a close voicing around middle C. */
export function createChordPhrase(chord: Chord, key: Key): AuditionNote[] {
  const bassPitch = moveIntoRange(key.pitchClass + (chord.bass ?? chord.root), 40, 51);
  const pitches = getChordPitchClasses(chord, key)
    .slice(0, MAX_CHORD_TONE_COUNT)
    .map((pitchClass) => moveIntoRange(pitchClass, 57, 68));
  return createBlockPhrase([bassPitch, ...new Set(pitches)]);
}

/** A beat for a drum kit; otherwise an arpeggio in the instrument's register. */
export function createInstrumentPhrase({ program, isDrumKit }: Instrument): AuditionNote[] {
  const rootPitch = LOW_PROGRAMS.includes(program) ? MIDDLE_C - 24 : MIDDLE_C;
  const pitches = isDrumKit ? DRUM_PITCHES : ARPEGGIO_SEMITONES.map((step) => rootPitch + step);
  return pitches.map((pitch, index) => {
    const startTime = index * STEP_DURATION;
    const duration = index === pitches.length - 1 ? CHORD_DURATION : STEP_DURATION * 0.9;
    return { pitch, startTime, endTime: startTime + duration };
  });
}
