import type { ThemeId } from '../store/themePreference';

/** The semantic colours of one theme. Each is also a Tailwind colour of the same name. */
export interface ThemeColors {
  background: string;
  surface: string;
  surfaceRaised: string;
  surfaceActive: string;
  outline: string;
  /** Slider tracks, sheet handles and other lines that must be seen without being text. */
  outlineStrong: string;
  primary: string;
  onPrimary: string;
  textPrimary: string;
  textSecondary: string;
  /** Record, the playhead, errors and destructive actions. */
  recording: string;
  warning: string;
  success: string;
  /** Text on a fill of `recording`. */
  onAccent: string;
  scrim: string;
  whiteKey: string;
  /** Also the label of a held key or pad. */
  blackKey: string;
  onWhiteKey: string;
}

export type ColorName = keyof ThemeColors;

interface ThemePreset {
  name: string;
  isDark: boolean;
  colors: ThemeColors;
}

const GRAPHITE: ThemeColors = {
  background: '#0a0a0a',
  surface: '#111111',
  surfaceRaised: '#161616',
  surfaceActive: '#1c1c1c',
  outline: '#242424',
  outlineStrong: '#404040',
  primary: '#ffffff',
  onPrimary: '#0a0a0a',
  textPrimary: '#f5f5f5',
  textSecondary: '#9a9a9a',
  recording: '#ef4444',
  warning: '#fbbf24',
  success: '#34d399',
  onAccent: '#0a0a0a',
  scrim: '#000000',
  whiteKey: '#ececec',
  blackKey: '#161616',
  onWhiteKey: '#555555',
};

function createDarkPreset(name: string, overrides: Partial<ThemeColors>): ThemePreset {
  return { name, isDark: true, colors: { ...GRAPHITE, ...overrides } };
}

export const THEME_PRESETS: Record<ThemeId, ThemePreset> = {
  graphite: createDarkPreset('Graphite', {}),
  black: createDarkPreset('Black', {
    background: '#000000',
    surface: '#080808',
    surfaceRaised: '#101010',
    surfaceActive: '#181818',
    outline: '#222222',
    onPrimary: '#000000',
  }),
  navy: createDarkPreset('Navy', {
    background: '#040b16',
    surface: '#091526',
    surfaceRaised: '#0d1d33',
    surfaceActive: '#122540',
    outline: '#1b3354',
    outlineStrong: '#31517d',
    primary: '#7cb8ff',
    onPrimary: '#040b16',
    textPrimary: '#eaf2fd',
    textSecondary: '#8fa9c9',
    recording: '#f87171',
  }),
  plum: createDarkPreset('Plum', {
    background: '#0d0513',
    surface: '#170a22',
    surfaceRaised: '#1f0f2e',
    surfaceActive: '#28143b',
    outline: '#371f4f',
    outlineStrong: '#583878',
    primary: '#d8a7ff',
    onPrimary: '#0d0513',
    textPrimary: '#f5ecfb',
    textSecondary: '#b39ac7',
    recording: '#f87171',
  }),
  forest: createDarkPreset('Forest', {
    background: '#040e09',
    surface: '#091810',
    surfaceRaised: '#0d2016',
    surfaceActive: '#12291d',
    outline: '#1c3929',
    outlineStrong: '#325a43',
    primary: '#8fe3b0',
    onPrimary: '#040e09',
    textPrimary: '#ebf6ef',
    textSecondary: '#8fb39e',
    recording: '#f87171',
  }),
  ember: createDarkPreset('Ember', {
    background: '#100604',
    surface: '#1b0c08',
    surfaceRaised: '#24110b',
    surfaceActive: '#2f170f',
    outline: '#422217',
    outlineStrong: '#683a29',
    primary: '#ffb08a',
    onPrimary: '#100604',
    textPrimary: '#fdf0ea',
    textSecondary: '#c4a091',
    recording: '#f87171',
  }),
  daylight: {
    name: 'Daylight',
    isDark: false,
    colors: {
      ...GRAPHITE,
      background: '#f3f3f1',
      surface: '#ffffff',
      surfaceRaised: '#fafaf9',
      surfaceActive: '#e9e9e6',
      outline: '#dcdcd8',
      outlineStrong: '#b4b4af',
      primary: '#141414',
      onPrimary: '#ffffff',
      textPrimary: '#141414',
      textSecondary: '#5c5c59',
      recording: '#c11d1d',
      warning: '#8a5300',
      success: '#046c4e',
      onAccent: '#ffffff',
      whiteKey: '#ffffff',
    },
  },
};
