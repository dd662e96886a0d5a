import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePane } from '../../hooks/usePane';
import { useStores } from '../../hooks/useStores';
import { describeKey } from '../../music/key';
import { NOTE_LETTERS } from '../../music/noteName';
import { NO_CHORD_SYMBOL } from '../../song/barText';
import { useChordSpeller } from '../chart/useChordSpeller';
import { SectionHeading } from '../SectionHeading';
import { BeatChips } from './BeatChips';
import { EntryHeader } from './EntryHeader';
import { EntryKey, getKeyWidth, KEY_GAP, KeyRow } from './EntryKey';
import { EntryNavigation } from './EntryNavigation';
import type { EntryTarget } from './entryTarget';
import { InKeyChords } from './InKeyChords';
import { QualityKeys } from './QualityKeys';
import { useChordForm } from './useChordForm';

const COLUMN_GAP = 12;
const SIDE_COLUMN_FRACTION = 0.3;
const HEADINGS_MIN_WINDOW_HEIGHT = 720;

/** The keys that enter one chord. In a short or wide pane, they stand in two columns. */
export function ChordPad({ target, width }: { target: EntryTarget; width: number }): ReactElement {
  const { editor } = useStores();
  const { isShort, isWide, height } = usePane();
  const speller = useChordSpeller();
  const form = useChordForm(target, speller.writtenKey);
  const hasTwoColumns = isShort || isWide;
  const hasHeadings = !hasTwoColumns && height >= HEADINGS_MIN_WINDOW_HEIGHT;
  const sideWidth = width * SIDE_COLUMN_FRACTION;
  const rowWidth = hasTwoColumns ? width - sideWidth - COLUMN_GAP : width;
  const keyWidth = hasTwoColumns ? getKeyWidth(sideWidth, 3) : getKeyWidth(width, 6);

  const chordKeys = (
    <>
      {hasHeadings && <SectionHeading title={`In ${describeKey(speller.writtenKey)}`} />}
      <InKeyChords
        rowWidth={rowWidth}
        speller={speller}
        selectedChord={target.slot?.chord ?? null}
      />
      {hasHeadings && <SectionHeading title={form.isBassField ? 'Bass note' : 'Any chord'} />}
      <KeyRow>
        {NOTE_LETTERS.map((letter) => (
          <EntryKey
            key={letter}
            label={form.isBassField ? `/${letter}` : letter}
            accessibilityLabel={`${form.isBassField ? 'Bass' : 'Root'} ${letter}`}
            width={getKeyWidth(rowWidth, NOTE_LETTERS.length)}
            isSelected={form.noteName.startsWith(letter)}
            onPress={() => form.selectLetter(letter)}
          />
        ))}
      </KeyRow>
      <QualityKeys
        slotKey={target.slotKey}
        rowWidth={rowWidth}
        quality={form.chord?.quality}
        onSelect={form.selectQuality}
      />
    </>
  );
  const noteKeys = (
    <>
      {(['b', '#'] as const).map((accidental) => (
        <EntryKey
          key={accidental}
          label={accidental === 'b' ? '♭' : '♯'}
          accessibilityLabel={accidental === 'b' ? 'Flat' : 'Sharp'}
          width={keyWidth}
          labelSize={20}
          isSelected={form.noteName.charAt(1) === accidental}
          isDisabled={form.noteName === ''}
          onPress={() => form.toggleAccidental(accidental)}
        />
      ))}
      <EntryKey
        label="/ Bass"
        accessibilityLabel="Slash bass"
        width={keyWidth}
        labelSize={14}
        isSelected={form.isBassField}
        onPress={form.toggleBassField}
      />
    </>
  );
  const silenceKeys = (
    <>
      <EntryKey
        label={NO_CHORD_SYMBOL}
        accessibilityLabel="No chord"
        width={keyWidth}
        labelSize={14}
        isSelected={target.slot?.chord === null}
        onPress={() => editor.getState().enterChord(null)}
      />
      <EntryKey
        icon="backspace-outline"
        accessibilityLabel={form.isBassField ? 'Clear bass note' : 'Clear chord'}
        width={keyWidth}
        isDisabled={!target.slot}
        onPress={form.clearField}
      />
    </>
  );
  const navigation = (
    <EntryNavigation target={target} keyWidth={keyWidth} isStacked={hasTwoColumns} />
  );

  if (hasTwoColumns) {
    return (
      <View style={{ gap: KEY_GAP }}>
        <EntryHeader target={target} speller={speller} hasCaption={isWide}>
          <View className={isWide ? 'w-[340px]' : 'flex-1'}>
            <BeatChips target={target} />
          </View>
        </EntryHeader>
        <View className="flex-row" style={{ gap: COLUMN_GAP }}>
          <View style={{ width: rowWidth, gap: KEY_GAP }}>{chordKeys}</View>
          <View style={{ width: sideWidth, gap: KEY_GAP }}>
            <KeyRow>{silenceKeys}</KeyRow>
            <KeyRow>{noteKeys}</KeyRow>
            {navigation}
          </View>
        </View>
      </View>
    );
  }
  return (
    <View style={{ gap: KEY_GAP }}>
      <EntryHeader target={target} speller={speller} hasCaption />
      <BeatChips target={target} />
      {chordKeys}
      <KeyRow>
        {noteKeys}
        {silenceKeys}
      </KeyRow>
      {navigation}
    </View>
  );
}
