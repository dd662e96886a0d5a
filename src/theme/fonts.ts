import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

/** Every font that the app draws with. Barline Sans is Inter with ♭, ♮ and ♯ added. */
export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.medium]: require('../../assets/fonts/BarlineSans-Medium.ttf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/BarlineSans-Bold.ttf'),
  [FONT_FAMILIES.extrabold]: require('../../assets/fonts/BarlineSans-ExtraBold.ttf'),
  ...MaterialCommunityIcons.font,
};
