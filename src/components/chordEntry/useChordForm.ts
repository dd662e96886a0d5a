import { useFormContext, useWatch } from 'react-hook-form';

import { useStores } from '../../hooks/useStores';
import { toAbsoluteChord, toRelativeChord, type AbsoluteChord } from '../../music/chord';
import type { ChordQuality } from '../../music/chordQuality';
import type { Key } from '../../music/key';
import { formatNoteName, parseNoteName } from '../../music/noteName';
import type { ChordFormValues } from './ChordFormProvider';
import { readEntryTarget, type EntryTarget } from './entryTarget';

type Accidental = 'b' | '#';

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

interface SlotValues extends Pick<ChordForm, 'chord' | 'noteName'> {
  /** What a key varies: the slot's chord or, in an empty slot, the one that is still sounding. */
  baseChord: AbsoluteChord;
}

function getSlotValues(target: EntryTarget, writtenKey: Key, isBassField: boolean): SlotValues {
  const chord = target.slot?.chord ? toAbsoluteChord(target.slot.chord, writtenKey) : null;
  const baseChord: AbsoluteChord = target.soundingChord
    ? { ...toAbsoluteChord(target.soundingChord, writtenKey), bass: chord?.bass ?? null }
    : { root: writtenKey, quality: writtenKey.mode === 'minor' ? 'm' : 'maj', bass: null };
  const note = isBassField ? chord?.bass : chord?.root;
  return { chord, baseChord, noteName: note ? formatNoteName(note) : '' };
}

/** The keys of the chord pad. Each key writes to the song at once, so there is nothing to submit. */
export function useChordForm(target: EntryTarget, writtenKey: Key): ChordForm {
  const stores = useStores();
  const { editor } = stores;
  const { control, getValues, setValue } = useFormContext<ChordFormValues>();
  const isBassField = useWatch({ control, name: 'field' }) === 'bass';
  const { chord, noteName } = getSlotValues(target, writtenKey, isBassField);

  const hasBassField = (): boolean => getValues('field') === 'bass';

  /** `target` is deferred, so a quick second tap reads the slot from the stores. */
  function readSlot(): SlotValues {
    return getSlotValues(readEntryTarget(stores) ?? target, writtenKey, hasBassField());
  }

  function changeChord(changes: Partial<AbsoluteChord>): void {
    const changedChord = toRelativeChord({ ...readSlot().baseChord, ...changes }, writtenKey);
    editor.getState().enterChord(changedChord, { shouldAudition: true });
  }

  function changeNote(name: string): void {
    const newNote = parseNoteName(name);
    if (!newNote) return;
    if (hasBassField()) changeChord({ bass: newNote });
    else changeChord({ root: newNote, quality: readSlot().chord?.quality ?? 'maj' });
  }

  return {
    chord,
    isBassField,
    noteName,
    selectLetter: changeNote,
    toggleAccidental(accidental) {
      const name = readSlot().noteName;
      changeNote(name.charAt(0) + (name.charAt(1) === accidental ? '' : accidental));
    },
    selectQuality(quality) {
      setValue('field', 'root');
      changeChord({ quality });
    },
    toggleBassField: () => setValue('field', hasBassField() ? 'root' : 'bass'),
    clearField() {
      const wasBassField = hasBassField();
      setValue('field', 'root');
      if (!wasBassField) editor.getState().clearChord();
      else if (readSlot().chord?.bass) changeChord({ bass: null });
    },
  };
}
