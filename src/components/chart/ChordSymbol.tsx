import type { ReactElement } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { formatSpelling, type ChordSpelling } from '../../music/chordDisplay';
import type { ColorName } from '../../theme/presets';
import { useTheme } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/typography';
import {
  fitSymbol,
  getExtensionScale,
  measureSymbol,
  measureText,
  PART_SCALES,
  SYMBOL_LINE_HEIGHT,
} from './symbolLayout';

/** Distances from the top of a line to its baseline and to the top of its capitals, in ems. */
const BASELINE = 0.964;
const CAPITAL_TOP = 0.24;

interface ChordSymbolProps {
  /** From a `ChordSpeller`, or `NO_CHORD_SPELLING` or `REPEAT_SPELLING`. */
  spelling: ChordSpelling;
  /** The root's font size. */
  size?: number;
  /** A wider symbol stacks its bass under its extension, and then shrinks. */
  maxWidth?: number;
  color?: ColorName;
}

/** A chord in chart typography. Its size comes from glyph metrics, so no part is ever cut off. */
export function ChordSymbol({
  spelling,
  size: maxSize = 25,
  maxWidth = Infinity,
  color = 'textPrimary',
}: ChordSymbolProps): ReactElement {
  const { colors } = useTheme();
  const { root, minorMark, extension, bass } = spelling;
  const { size, isStacked } = fitSymbol(spelling, maxSize, maxWidth);
  const width = measureSymbol(spelling, isStacked) * size;
  const extensionScale = getExtensionScale(extension);
  const extensionLeft = measureText(root) + measureText(minorMark) * PART_SCALES.minorMark;
  const bassLeft = extensionLeft + (isStacked ? 0 : measureText(extension) * extensionScale);
  const bassDrop = isStacked && extension ? 0.16 : 0;

  /** `left` and `top` are in ems of the root. The spare width keeps the text from wrapping. */
  const createPartStyle = (scale: number, left: number, top: number): TextStyle => ({
    position: 'absolute',
    left: left * size,
    top: top * size,
    width: width - left * size + size,
    fontFamily: FONT_FAMILIES.extrabold,
    fontSize: size * scale,
    lineHeight: size * scale * SYMBOL_LINE_HEIGHT,
    includeFontPadding: false,
    color: colors[color],
  });

  return (
    <View
      accessible
      role="img"
      aria-label={formatSpelling(spelling)}
      style={{ width, height: size * SYMBOL_LINE_HEIGHT, pointerEvents: 'none' }}
    >
      <Text allowFontScaling={false} style={createPartStyle(1, 0, 0)}>
        {root}
        {minorMark !== '' && (
          <Text style={{ fontSize: size * PART_SCALES.minorMark }}>{minorMark}</Text>
        )}
      </Text>
      {extension !== '' && (
        <Text
          allowFontScaling={false}
          style={createPartStyle(
            extensionScale,
            extensionLeft,
            0.16 - CAPITAL_TOP * extensionScale,
          )}
        >
          {extension}
        </Text>
      )}
      {bass !== '' && (
        <Text
          allowFontScaling={false}
          style={[
            createPartStyle(
              PART_SCALES.bass,
              bassLeft,
              BASELINE * (1 - PART_SCALES.bass) + bassDrop,
            ),
            color === 'textPrimary' && { color: colors.textSecondary },
          ]}
        >
          {`/${bass}`}
        </Text>
      )}
    </View>
  );
}
