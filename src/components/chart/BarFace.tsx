import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatSpelling } from '../../music/chordDisplay';
import { getMeter, type TimeSignature } from '../../music/timeSignature';
import { hasDefaultBeats } from '../../song/barText';
import type { ChordSlot } from '../../song/song';
import { useTheme } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/typography';
import { ChordSymbol } from './ChordSymbol';
import { fitBarSymbols, measureSymbol, REPEAT_SPELLING, SYMBOL_GAP } from './symbolLayout';
import type { ChordSpeller } from './useChordSpeller';

const NUMBER_HEIGHT = 15;
const BOTTOM_PADDING = 4;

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

/** The number and the chords of a bar. It fills a box of `size` that its parent draws. */
export function BarFace({ barNumber, chords, timeSig, speller, size }: BarFaceProps): ReactElement {
  const { colors } = useTheme();
  const slots = chords.map(({ beat, chord }) => ({ beat, spelling: speller.spell(chord) }));
  if (slots[0]?.beat !== 0) slots.unshift({ beat: 0, spelling: REPEAT_SPELLING });
  const items = slots.map((slot, index) => ({
    ...slot,
    beatCount: (slots[index + 1]?.beat ?? getMeter(timeSig).chordBeatCount) - slot.beat,
  }));
  const padding = Math.round(size.width * (items.length > 1 ? 0.07 : 0.1));
  const box = {
    width: size.width - 2 * padding,
    height: size.height - NUMBER_HEIGHT - BOTTOM_PADDING,
  };
  const layout = fitBarSymbols(items, box, size.chordSize * (items.length > 1 ? 0.84 : 1));
  const numberStyle = {
    position: 'absolute',
    top: 3,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: Math.min(13, Math.max(10, size.chordSize * 0.3)),
    color: colors.textSecondary,
  } as const;

  return (
    <View aria-hidden style={{ flex: 1, pointerEvents: 'none' }}>
      <Text allowFontScaling={false} style={[numberStyle, { left: 7 }]}>
        {barNumber}
      </Text>
      {!hasDefaultBeats(chords, timeSig) && (
        <Text allowFontScaling={false} style={[numberStyle, { right: 7 }]}>
          {`on ${chords.map(({ beat }) => beat + 1).join('·')}`}
        </Text>
      )}
      <View
        style={{
          ...box,
          marginLeft: padding - 1,
          marginTop: NUMBER_HEIGHT - 1,
          justifyContent: 'center',
        }}
      >
        {layout.lines.map((line, lineIndex) => (
          <View key={lineIndex} style={{ flexDirection: 'row', gap: layout.size * SYMBOL_GAP }}>
            {line.map(({ beat, beatCount, spelling }) => (
              <View key={beat} style={{ flexGrow: beatCount }}>
                <ChordSymbol
                  spelling={spelling}
                  size={layout.size}
                  maxWidth={
                    line.length > 1 ? measureSymbol(spelling, true) * layout.size : box.width
                  }
                  color={spelling === REPEAT_SPELLING ? 'textSecondary' : 'textPrimary'}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
