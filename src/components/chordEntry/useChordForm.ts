import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useStores } from '../../hooks/useStores';
import { toAbsoluteChord, toRelativeChord, type AbsoluteChord } from '../../music/chord';
import type { ChordQuality } from '../../music/chordQuality';
import type { Key } from '../../music/key';
import { formatNoteName, parseNoteName } from '../../music/noteName';
import type { EntryTarget } from './entryTarget';

type Accidental = 'b' | '#';

interface ChordFormValues {
  /** The note that the letter and accidental keys change. */
  field: 'root' | 'bass';
}

export interface ChordForm {
  /** The slot's chord in the written key, or `null` if it has none. */
  chord: AbsoluteChord | null;
  isBassField: boolean;
  /** The ASCII name of the note that the letter keys change, or empty. */
  noteName: string;
  selectLetter(letter: string): void;
  toggleAccidental(accidental: Accidental): void;
  selectQuality(quality: ChordQuality): void;
  toggleBassField(): void;
  /** Removes the bass note while it is being chosen, and otherwise the chord. */
  clearField(): void;
}

/** The keys of the chord pad. Each key writes to the song at once, so there is nothing to submit. */
export function useChordForm(target: EntryTarget, writtenKey: Key): ChordForm {
  const { editor } = useStores();
  const { slotKey } = target;
  const { control, setValue } = useForm<ChordFormValues>({ defaultValues: { field: 'root' } });
  // Each slot starts at its root. Resetting the form instead would render the pad a second time.
  useEffect(() => setValue('field', 'root'), [slotKey, setValue]);
  const isBassField = useWatch({ control, name: 'field' }) === 'bass';
  const chord = target.slot?.chord ? toAbsoluteChord(target.slot.chord, writtenKey) : null;
  // In an empty slot, a quality or a bass note varies the chord that is still sounding.
  const baseChord: AbsoluteChord = target.soundingChord
    ? { ...toAbsoluteChord(target.soundingChord, writtenKey), bass: chord?.bass ?? null }
    : { root: writtenKey, quality: writtenKey.mode === 'minor' ? 'm' : 'maj', bass: null };
  const note = isBassField ? chord?.bass : chord?.root;
  const noteName = note ? formatNoteName(note) : '';

  function changeChord(changes: Partial<AbsoluteChord>): void {
    const changedChord = toRelativeChord({ ...baseChord, ...changes }, writtenKey);
    editor.getState().enterChord(changedChord, { shouldAudition: true });
  }

  function changeNote(name: string): void {
    const newNote = parseNoteName(name);
    if (!newNote) return;
    if (isBassField) changeChord({ bass: newNote });
    else changeChord({ root: newNote, quality: chord?.quality ?? 'maj' });
  }

  return {
    chord,
    isBassField,
    noteName,
    selectLetter: changeNote,
    toggleAccidental(accidental) {
      changeNote(noteName.charAt(0) + (noteName.charAt(1) === accidental ? '' : accidental));
    },
    selectQuality(quality) {
      setValue('field', 'root');
      changeChord({ quality });
    },
    toggleBassField: () => setValue('field', isBassField ? 'root' : 'bass'),
    clearField() {
      setValue('field', 'root');
      if (!isBassField) editor.getState().clearChord();
      else if (chord?.bass) changeChord({ bass: null });
    },
  };
}
