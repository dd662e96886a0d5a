import { z } from 'zod';

import type { PreferenceDefinition } from './createPreferenceStore';

export const SORT_ORDERS = ['updated', 'created', 'title', 'style', 'tempo'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export const LIBRARY_SORT_ORDER: PreferenceDefinition<SortOrder> = {
  key: 'librarySortOrder',
  schema: z.enum(SORT_ORDERS),
  defaultValue: 'updated',
};
