import type { Pitch } from '../../music/units';
import type { MidiMessage } from '../../services/midi/MidiPort';

/** Keys pressed within this interval of each other belong to one chord. */
export const CHORD_SETTLE_MS = 90;

const MIN_KEY_COUNT = 3;

interface ChordTarget {
  isListening(): boolean;
  onChord(pitches: Pitch[]): void;
}

export interface ChordListener {
  handleMessage(message: MidiMessage): void;
  releaseKeys(): void;
}

/** Reports the keys that were down together. It ignores the pedal, which would merge chords. */
export function createChordListener({ isListening, onChord }: ChordTarget): ChordListener {
  const heldPitches = new Set<Pitch>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    handleMessage({ messageType, number, value }) {
      if (messageType !== 'note') return;
      if (value === 0) return void heldPitches.delete(number);
      heldPitches.add(number);
      if (heldPitches.size < MIN_KEY_COUNT || !isListening()) return;
      // The pitches are copied now, because a short chord is released before the timer fires.
      const pitches = [...heldPitches];
      clearTimeout(timer);
      timer = setTimeout(() => onChord(pitches), CHORD_SETTLE_MS);
    },
    releaseKeys: () => heldPitches.clear(),
  };
}
