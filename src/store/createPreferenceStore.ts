import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import type { NoticeStore } from './noticeStore';

export interface PreferenceState<Value> {
  value: Value;
  load(): Promise<void>;
  setValue(value: Value): void;
}

export type PreferenceStore<Value> = StoreApi<PreferenceState<Value>>;

export interface PreferenceDefinition<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

/** A store for one small display preference. A missing or invalid stored value is the default. */
export function createPreferenceStore<Value>(
  { key, schema, defaultValue }: PreferenceDefinition<Value>,
  { preferences }: Pick<Services, 'preferences'>,
  notices: NoticeStore,
): PreferenceStore<Value> {
  return createStore<PreferenceState<Value>>((set) => ({
    value: defaultValue,

    async load() {
      try {
        set({ value: schema.parse(JSON.parse((await preferences.getItem(key)) ?? '')) });
      } catch {
        set({ value: defaultValue });
      }
    },

    setValue(value) {
      set({ value });
      preferences.setItem(key, JSON.stringify(value)).catch(notices.getState().showSaveError);
    },
  }));
}
