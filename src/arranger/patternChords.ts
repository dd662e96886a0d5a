import type { Pitch, Ticks } from '../music/units';
import type { NoteRole, NoteVariation, Pattern, PatternNote } from '../song/style';
import { toPitchClassSet, hasPitchClass } from './harmony';
import { KEYS_RANGE } from './pitchRange';

/** The pitches that a whole pattern uses, which decide how it is voiced. */
export interface PatternProfile {
  lowestPitch: Pitch;
  highestPitch: Pitch;
  /** One pitch for each voice: the pattern's pitch classes upwards from its lowest right-hand note. */
  voicePitches: Pitch[];
  /** By source pitch: its position on those pitch classes, continued into the higher octaves. */
  voiceIndexes: number[];
  highestVoiceIndex: number;
}

/** The notes of a pattern that start and end together. */
export interface PatternChord {
  tick: Ticks;
  endTick: Ticks;
  /** Source pitches, ascending. */
  pitches: Pitch[];
  velocities: number[];
  role: NoteRole | undefined;
  variation: NoteVariation | undefined;
  isOptional: boolean;
  isLate: boolean;
  /** How many notes start at `tick`, in this chord or another, and how many of them are lower. */
  onsetNoteCount: number;
  lowerNoteCount: number;
  profile: PatternProfile;
}

function createProfile(notes: readonly PatternNote[]): PatternProfile {
  const pitches = [...new Set(notes.map((note) => note.pitch))].sort((low, high) => low - high);
  const rightHandPitches = pitches.filter((pitch) => pitch >= KEYS_RANGE.lowest);
  const pitchClassSet = toPitchClassSet(rightHandPitches);
  const lowestVoice = rightHandPitches[0] ?? KEYS_RANGE.lowest;
  const highestPitch = pitches[pitches.length - 1] ?? 0;

  const voicePitches: Pitch[] = [];
  const voiceIndexes: number[] = [];
  let voiceIndex = 0;
  for (let pitch = lowestVoice; pitch <= Math.max(highestPitch, lowestVoice + 11); pitch++) {
    if (!hasPitchClass(pitchClassSet, pitch)) continue;
    if (pitch < lowestVoice + 12) voicePitches.push(pitch);
    voiceIndexes[pitch] = voiceIndex++;
  }
  return {
    lowestPitch: pitches[0] ?? 0,
    highestPitch,
    voicePitches,
    voiceIndexes,
    highestVoiceIndex: voiceIndexes[highestPitch] ?? 0,
  };
}

function compareNotes(first: PatternNote, second: PatternNote): number {
  return first.tick - second.tick || first.pitch - second.pitch;
}

/** Patterns are usually in order already, and checking is much faster than sorting on Hermes. */
function sortNotes(notes: readonly PatternNote[]): readonly PatternNote[] {
  const isSorted = notes.every((note, index) => compareNotes(notes[index - 1] ?? note, note) <= 0);
  return isSorted ? notes : [...notes].sort(compareNotes);
}

function belongsToChord(note: PatternNote, chord: PatternChord): boolean {
  return (
    note.tick + note.duration === chord.endTick &&
    note.role === chord.role &&
    note.variation === chord.variation &&
    (note.isOptional ?? false) === chord.isOptional &&
    (note.isLate ?? false) === chord.isLate
  );
}

/** Groups the notes into chords, in tick order. A drum note is always a chord of its own. */
export function listPatternChords(pattern: Pattern, isDrumPart: boolean): PatternChord[] {
  const profile = createProfile(pattern.notes);
  const notesByTick = new Map<Ticks, PatternNote[]>();
  for (const note of sortNotes(pattern.notes)) {
    const notes = notesByTick.get(note.tick);
    if (notes) notes.push(note);
    else notesByTick.set(note.tick, [note]);
  }

  return [...notesByTick.values()].flatMap((notes) => {
    const chords: PatternChord[] = [];
    for (const note of notes) {
      const chord = isDrumPart ? undefined : chords.find((other) => belongsToChord(note, other));
      if (chord) {
        chord.pitches.push(note.pitch);
        chord.velocities.push(note.velocity);
        continue;
      }
      const simultaneousNotes = note.variation
        ? notes.filter(({ variation }) => !variation || variation === note.variation)
        : notes;
      chords.push({
        tick: note.tick,
        endTick: note.tick + note.duration,
        pitches: [note.pitch],
        velocities: [note.velocity],
        role: note.role,
        variation: note.variation,
        isOptional: note.isOptional ?? false,
        isLate: note.isLate ?? false,
        onsetNoteCount: simultaneousNotes.length,
        lowerNoteCount: simultaneousNotes.indexOf(note),
        profile,
      });
    }
    return chords;
  });
}
