import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '../theme/presets';
import { useTheme } from '../theme/ThemeProvider';
import type { TextVariant } from '../theme/typography';
import { joinClasses } from './joinClasses';

/** Tailwind emits only the class names that it finds written out in full. */
const VARIANT_CLASSES: Record<TextVariant, string> = {
  title: 'type-title',
  heading: 'type-heading',
  rowTitle: 'type-rowTitle',
  label: 'type-label',
  body: 'type-body',
  meta: 'type-meta',
  caption: 'type-caption',
  eyebrow: 'type-eyebrow',
};

/** Android would otherwise pad each text to the font's tallest glyph, 0.24 em more than iOS. */
const BASE_STYLE: TextStyle = { includeFontPadding: false };
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };
const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives every digit the same width, so that a changing number does not shift its neighbours. */
  isTabular?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  isTabular,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={joinClasses(VARIANT_CLASSES[variant], className)}
      style={[BASE_STYLE, color && { color: colors[color] }, isTabular && TABULAR_STYLE, style]}
      {...props}
    />
  );
});
