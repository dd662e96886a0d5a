import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { THEME_PRESETS } from './src/theme/presets';
import { createTextVariantRules, FONT_FAMILIES } from './src/theme/typography';

const themeColors = Object.fromEntries(
  Object.keys(THEME_PRESETS.graphite.colors).map((name) => [
    name,
    `rgb(var(--${name}) / <alpha-value>)`,
  ]),
);

/** Unused plugins that add rules or variables to every element, which triples the cost of styling. */
const UNIVERSAL_PLUGINS = [
  'preflight',
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

export default {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // `font-bold` and the like select a font family, not a weight.
    fontWeight: false,
    ...Object.fromEntries(UNIVERSAL_PLUGINS.map((name) => [name, false])),
  },
  theme: {
    colors: { transparent: 'transparent', ...themeColors },
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: {
        chip: '8px',
        control: '10px',
        card: '12px',
        transport: '18px',
        sheet: '22px',
      },
    },
  },
  plugins: [plugin(({ addComponents }) => addComponents(createTextVariantRules()))],
} satisfies Config;
