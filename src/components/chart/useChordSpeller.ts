import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore, useOpenSong } from '../../hooks/useStores';
import type { Chord } from '../../music/chord';
import {
  getWrittenKey,
  spellDisplayedChord,
  type ChordDisplay,
  type ChordSpelling,
} from '../../music/chordDisplay';
import { transposeKey, type Key } from '../../music/key';
import { getSongKey } from '../../song/song';
import { NO_CHORD_SPELLING } from './symbolLayout';

export interface ChordSpeller {
  /** The key that sounds. */
  concertKey: Key;
  /** The key in which letter names are read and entered. */
  writtenKey: Key;
  display: ChordDisplay;
  /** A `chord` of `null` is N.C. */
  spell: (chord: Chord | null) => ChordSpelling;
}

export function createChordSpeller(concertKey: Key, display: ChordDisplay): ChordSpeller {
  return {
    concertKey,
    writtenKey: getWrittenKey(concertKey, display),
    display,
    spell: (chord) => (chord ? spellDisplayedChord(chord, concertKey, display) : NO_CHORD_SPELLING),
  };
}

/** Spells the open song's chords in the chosen display. `keyShift` defaults to the key cycle's. */
export function useChordSpeller(keyShift?: number): ChordSpeller {
  const songKey = useOpenSong(useShallow(getSongKey));
  const semitones = useAppStore('transport', (transport) => keyShift ?? transport.keyShift);
  const display = useAppStore('chordDisplay', (state) => state.value);
  return useMemo(
    () => createChordSpeller(transposeKey(songKey, semitones), display),
    [songKey, semitones, display],
  );
}
