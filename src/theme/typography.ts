/** One font family per weight, because a phone selects a bundled weight by family name. */
export const FONT_FAMILIES = {
  medium: 'BarlineSans-Medium',
  bold: 'BarlineSans-Bold',
  extrabold: 'BarlineSans-ExtraBold',
};

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight?: number;
  letterSpacing?: number;
  isUpperCase?: boolean;
  isSecondary?: boolean;
}

const { medium, bold, extrabold } = FONT_FAMILIES;

/** The Tailwind config turns each variant into a `type-<variant>` class that utilities override. */
export const TEXT_VARIANTS = {
  title: { fontFamily: extrabold, fontSize: 26, letterSpacing: -0.6 },
  heading: { fontFamily: extrabold, fontSize: 20, letterSpacing: -0.4 },
  rowTitle: { fontFamily: extrabold, fontSize: 16, letterSpacing: -0.2 },
  label: { fontFamily: bold, fontSize: 14 },
  body: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: medium, fontSize: 12, lineHeight: 17, isSecondary: true },
  caption: { fontFamily: bold, fontSize: 11, isSecondary: true },
  eyebrow: {
    fontFamily: extrabold,
    fontSize: 11,
    letterSpacing: 1.4,
    isUpperCase: true,
    isSecondary: true,
  },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Returns the CSS rule of every text variant, keyed by its class selector. */
export function createTextVariantRules(): Record<string, Record<string, string>> {
  return Object.fromEntries(
    Object.entries<TextVariantStyle>(TEXT_VARIANTS).map(([name, variant]) => [
      `.type-${name}`,
      {
        fontFamily: variant.fontFamily,
        fontSize: `${variant.fontSize}px`,
        color: `rgb(var(--${variant.isSecondary ? 'textSecondary' : 'textPrimary'}))`,
        ...(variant.lineHeight && { lineHeight: `${variant.lineHeight}px` }),
        ...(variant.letterSpacing && { letterSpacing: `${variant.letterSpacing}px` }),
        ...(variant.isUpperCase && { textTransform: 'uppercase' }),
      },
    ]),
  );
}
