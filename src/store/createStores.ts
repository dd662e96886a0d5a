import { z } from 'zod';
import type { Services } from '../services/Services';
import { THEME_IDS, type ThemeId } from '../theme/presets';
import { createCoreStores, loadCoreStores, type CoreStores } from './createCoreStores';
import { createPreferenceStore, type PreferenceStore } from './createPreferenceStore';

export interface Stores extends CoreStores {
  theme: PreferenceStore<ThemeId>;
}

export function createStores(services: Services): Stores {
  const core = createCoreStores(services);
  const theme = createPreferenceStore<ThemeId>(
    { key: 'theme', schema: z.enum(THEME_IDS), defaultValue: 'graphite' },
    services,
    core.notices,
  );
  return { ...core, theme };
}

/** Reads everything that the first screen needs. Never rejects. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([loadCoreStores(stores), stores.theme.getState().load()]);
}
