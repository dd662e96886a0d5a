import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { formatSpelling } from '../../music/chordDisplay';
import { getMeter, type TimeSignature } from '../../music/timeSignature';
import { clamp } from '../../music/units';
import { hasDefaultBeats } from '../../song/barText';
import type { ChordSlot } from '../../song/song';
import { useTheme } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/typography';
import { SymbolParts } from './ChordSymbol';
import { layOutBar, REPEAT_SPELLING } from './symbolLayout';
import type { ChordSpeller } from './useChordSpeller';

const NUMBER_HEIGHT = 15;
const BOTTOM_PADDING = 4;
/** The largest size of chords that share a bar, as a fraction of a lone chord's. */
const SHARED_BAR_SCALE = 0.84;

export interface BarSize {
  width: number;
  height: number;
  /** The font size of a root that has the bar to itself. */
  chordSize: number;
}

interface BarFaceProps {
  /** One-based. */
  barNumber: number;
  chords: readonly ChordSlot[];
  timeSig: TimeSignature;
  speller: ChordSpeller;
  size: BarSize;
}

/** What a screen reader says for a bar: `Bar 4: F, G on beat 3`. */
export function describeBar(
  barNumber: number,
  chords: readonly ChordSlot[],
  speller: ChordSpeller,
): string {
  const names = chords.map(({ beat, chord }) => {
    const name = formatSpelling(speller.spell(chord));
    return beat === 0 ? name : `${name} on beat ${beat + 1}`;
  });
  return `Bar ${barNumber}: ${names.join(', ') || 'empty'}`;
}

const styles = StyleSheet.create({
  number: { position: 'absolute', top: 3, left: 7, fontFamily: FONT_FAMILIES.bold },
  beats: { position: 'absolute', top: 3, right: 7, fontFamily: FONT_FAMILIES.bold },
});

function getCornerStyle({ chordSize }: BarSize, color: string): TextStyle {
  return { fontSize: clamp(chordSize * 0.3, 10, 13), color };
}

/** Memoised apart from the number, which changes whenever an earlier bar is added or moved. */
const BarChords = memo(function BarChords({
  chords,
  timeSig,
  speller,
  size,
}: Omit<BarFaceProps, 'barNumber'>): ReactElement {
  const { colors } = useTheme();
  const slots = chords.map(({ beat, chord }) => ({ beat, spelling: speller.spell(chord) }));
  if (slots[0]?.beat !== 0) slots.unshift({ beat: 0, spelling: REPEAT_SPELLING });
  const timedSymbols = slots.map(({ beat, spelling }, index) => ({
    spelling,
    beatCount: (slots[index + 1]?.beat ?? getMeter(timeSig).chordBeatCount) - beat,
  }));
  const isShared = slots.length > 1;
  const padding = Math.round(size.width * (isShared ? 0.07 : 0.1));
  const box = {
    left: padding - 1,
    top: NUMBER_HEIGHT - 1,
    width: size.width - 2 * padding,
    height: size.height - NUMBER_HEIGHT - BOTTOM_PADDING,
  };
  const symbols = layOutBar(timedSymbols, box, size.chordSize * (isShared ? SHARED_BAR_SCALE : 1));
  const cornerStyle = getCornerStyle(size, colors.textSecondary);

  return (
    <>
      {!hasDefaultBeats(chords, timeSig) && (
        <Text cssInterop={false} allowFontScaling={false} style={[styles.beats, cornerStyle]}>
          {`on ${chords.map(({ beat }) => beat + 1).join('·')}`}
        </Text>
      )}
      {symbols.map((symbol, index) => (
        <SymbolParts
          key={index}
          symbol={symbol}
          color={symbol.spelling === REPEAT_SPELLING ? 'textSecondary' : 'textPrimary'}
        />
      ))}
    </>
  );
});

/** The number and the chords of a bar, positioned in a parent of `size` with a 1 pt border. */
export const BarFace = memo(function BarFace({ barNumber, ...props }: BarFaceProps): ReactElement {
  const cornerStyle = getCornerStyle(props.size, useTheme().colors.textSecondary);
  return (
    <>
      <Text cssInterop={false} allowFontScaling={false} style={[styles.number, cornerStyle]}>
        {barNumber}
      </Text>
      <BarChords {...props} />
    </>
  );
});
