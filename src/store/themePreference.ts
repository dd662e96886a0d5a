import { z } from 'zod';
import type { PreferenceDefinition } from './createPreferenceStore';

export const THEME_IDS = [
  'graphite',
  'black',
  'navy',
  'plum',
  'forest',
  'ember',
  'daylight',
] as const;

export type ThemeId = (typeof THEME_IDS)[number];

export const THEME_PREFERENCE: PreferenceDefinition<ThemeId> = {
  key: 'theme',
  schema: z.enum(THEME_IDS),
  defaultValue: 'graphite',
};
