import type { ReactElement } from 'react';

import { useStores } from '../../hooks/useStores';
import { isSameChord, type Chord } from '../../music/chord';
import { formatSpelling, spellDisplayedChord } from '../../music/chordDisplay';
import { listDiatonicChords } from '../../music/diatonicChords';
import type { ChordSpeller } from '../chart/useChordSpeller';
import { EntryKey, getKeyWidth, KeyRow } from './EntryKey';

interface InKeyChordsProps {
  rowWidth: number;
  speller: ChordSpeller;
  selectedChord: Chord | null;
}

/** The seven triads of the key, each entered by one tap. */
export function InKeyChords({ rowWidth, speller, selectedChord }: InKeyChordsProps): ReactElement {
  const { editor } = useStores();
  const { concertKey, display, spell } = speller;
  const chords = listDiatonicChords(concertKey.mode);
  const hasNumerals = display.notation === 'roman' || display.notation === 'nashville';
  const captionDisplay = { ...display, notation: hasNumerals ? 'concert' : 'roman' } as const;
  return (
    <KeyRow>
      {chords.map((chord) => {
        const label = formatSpelling(spell(chord));
        return (
          <EntryKey
            key={chord.root}
            label={label}
            accessibilityLabel={`Chord ${label}`}
            caption={formatSpelling(spellDisplayedChord(chord, concertKey, captionDisplay))}
            width={getKeyWidth(rowWidth, chords.length)}
            labelSize={15}
            isSelected={isSameChord(chord, selectedChord)}
            onPress={() => editor.getState().enterChord(chord, { shouldAudition: true })}
          />
        );
      })}
    </KeyRow>
  );
}
