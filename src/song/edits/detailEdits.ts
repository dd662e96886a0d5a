import { current } from 'immer';
import { rebaseChord } from '../../music/chord';
import { createKey, transposeKey, type Key } from '../../music/key';
import type { TimeSignature } from '../../music/timeSignature';
import { MAX_TITLE_LENGTH } from '../limits';
import { countSongNotes } from '../noteSummary';
import { getSongKey, hasChords, type ChordSlot, type Song } from '../song';
import type { StyleSummary } from '../style';
import { parseTempo, TEMPO_REQUIREMENT } from '../tempo';
import { refuseEdit, requireName, type SongEdit } from './songEdit';
import { setTimeSignature } from './timeSignatureEdits';

export interface SongDetails {
  title?: string;
  /** Corrects the key: no chord and no recorded pitch changes. */
  key?: Key;
  tempo?: number;
  timeSig?: TimeSignature;
}

function writeKey(draft: Song, key: Key): void {
  draft.key = key.pitchClass;
  draft.keyLetter = key.letter;
  draft.mode = key.mode;
}

/** The slots that sound and read in `newKey` as `slots` do in `oldKey`. */
export function rebaseSlots(slots: readonly ChordSlot[], oldKey: Key, newKey: Key): ChordSlot[] {
  return slots.map(({ beat, chord }) => ({
    beat,
    chord: chord && rebaseChord(chord, oldKey, newKey),
  }));
}

function correctKey(draft: Song, song: Song, key: Key): void {
  const oldKey = getSongKey(song);
  writeKey(draft, key);
  if (key.pitchClass === oldKey.pitchClass && key.letter === oldKey.letter) return;
  delete draft.unusualTonic;
  // Replacing the whole collection is much faster than drafting every bar.
  const bars: Song['bars'] = {};
  for (const { id, chords } of Object.values(current(draft.bars))) {
    bars[id] = { id, chords: rebaseSlots(chords, oldKey, key) };
  }
  draft.bars = bars;
}

export function setTempo(tempo: number): SongEdit {
  return (draft) => {
    draft.tempo = parseTempo(tempo) ?? refuseEdit(`The tempo must be ${TEMPO_REQUIREMENT}.`);
  };
}

/** Changes any of the details as one edit. */
export function updateDetails({ title, key, tempo, timeSig }: SongDetails): SongEdit {
  return (draft, song) => {
    if (title !== undefined) draft.title = requireName(title, MAX_TITLE_LENGTH, 'title');
    if (tempo !== undefined) setTempo(tempo)(draft, song);
    if (timeSig) setTimeSignature(timeSig)(draft, song);
    if (key) correctKey(draft, song, key);
  };
}

/** Moves the key, and with it every chord and every pitched recording. */
export function transposeSong(semitones: number): SongEdit {
  return (draft, song) => {
    const oldKey = getSongKey(song);
    const { pitchClass, letter, mode } = oldKey;
    if (letter !== createKey(pitchClass, mode).letter) draft.unusualTonic = { pitchClass, letter };
    const key = transposeKey(oldKey, semitones);
    const isReturning = song.unusualTonic?.pitchClass === key.pitchClass;
    writeKey(draft, isReturning ? { ...key, ...song.unusualTonic } : key);
    draft.pitchOffset = song.pitchOffset + semitones;
  };
}

/** A song with no chords and no notes yet also takes the style's tempo and time signature. */
export function setStyle(style: StyleSummary): SongEdit {
  return (draft, song) => {
    draft.styleId = style.id;
    if (hasChords(song) || countSongNotes(song) > 0) return;
    updateDetails({ tempo: style.tempo, timeSig: style.timeSig })(draft, song);
  };
}
