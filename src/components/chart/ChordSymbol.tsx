import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';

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
  type PositionedSymbol,
} from './symbolLayout';

/** Distances from the top of a line to its baseline and to the top of its capitals, in ems. */
const BASELINE = 0.964;
const CAPITAL_TOP = 0.24;
/** In ems of the root: the top of a raised extension, and the drop of a bass stacked under it. */
const EXTENSION_TOP = 0.16;
const STACKED_BASS_DROP = 0.16;

const styles = StyleSheet.create({
  part: {
    position: 'absolute',
    fontFamily: FONT_FAMILIES.extrabold,
    includeFontPadding: false,
    pointerEvents: 'none',
  },
});

/** The parts of a symbol as texts positioned in the parent, so that a bar needs no other view. */
export function SymbolParts({
  symbol,
  color,
}: {
  symbol: PositionedSymbol;
  color: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  const { spelling, size, isStacked } = symbol;
  const { root, minorMark, extension, bass } = spelling;
  const symbolWidth = measureSymbol(spelling, isStacked);
  const extensionScale = getExtensionScale(extension);
  const extensionLeft = measureText(root) + measureText(minorMark) * PART_SCALES.minorMark;
  const bassLeft = extensionLeft + (isStacked ? 0 : measureText(extension) * extensionScale);
  const bassTop =
    BASELINE * (1 - PART_SCALES.bass) + (isStacked && extension ? STACKED_BASS_DROP : 0);

  /** `left` and `top` are in ems of the root. A spare em of width keeps the text from wrapping. */
  const createPartStyle = (
    scale: number,
    left: number,
    top: number,
    partColor = color,
  ): StyleProp<TextStyle> => [
    styles.part,
    {
      left: symbol.left + left * size,
      top: symbol.top + top * size,
      width: (symbolWidth - left + 1) * size,
      fontSize: size * scale,
      lineHeight: size * scale * SYMBOL_LINE_HEIGHT,
      color: colors[partColor],
    },
  ];

  return (
    <>
      <Text cssInterop={false} allowFontScaling={false} style={createPartStyle(1, 0, 0)}>
        {root}
        {minorMark !== '' && (
          <Text cssInterop={false} style={{ fontSize: size * PART_SCALES.minorMark }}>
            {minorMark}
          </Text>
        )}
      </Text>
      {extension !== '' && (
        <Text
          cssInterop={false}
          allowFontScaling={false}
          style={createPartStyle(
            extensionScale,
            extensionLeft,
            EXTENSION_TOP - CAPITAL_TOP * extensionScale,
          )}
        >
          {extension}
        </Text>
      )}
      {bass !== '' && (
        <Text
          cssInterop={false}
          allowFontScaling={false}
          style={createPartStyle(
            PART_SCALES.bass,
            bassLeft,
            bassTop,
            color === 'textPrimary' ? 'textSecondary' : color,
          )}
        >
          {`/${bass}`}
        </Text>
      )}
    </>
  );
}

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
  const { size, isStacked } = fitSymbol(spelling, maxSize, maxWidth);
  const width = measureSymbol(spelling, isStacked) * size;
  return (
    <View
      accessible
      role="img"
      aria-label={formatSpelling(spelling)}
      style={{ width, height: size * SYMBOL_LINE_HEIGHT, pointerEvents: 'none' }}
    >
      <SymbolParts symbol={{ spelling, size, isStacked, left: 0, top: 0 }} color={color} />
    </View>
  );
}
