import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import { DEFAULT_SETTINGS, type Settings } from '../song/settings';
import { createStoredValue } from './createStoredValue';
import type { NoticeStore } from './noticeStore';

export interface SettingsState {
  settings: Settings;
  /** Does nothing once the settings have been read. Rejects if they cannot be. */
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ songStore }: Services, notices: NoticeStore): SettingsStore {
  return createStore<SettingsState>((set) => {
    const storedSettings = createStoredValue(
      {
        initialValue: DEFAULT_SETTINGS,
        read: () => songStore.loadSettings(),
        show: (settings) => set({ settings }),
      },
      notices,
    );
    return {
      settings: DEFAULT_SETTINGS,
      loadSettings: storedSettings.load,
      updateSettings: (changes) =>
        void storedSettings.update(
          (settings) => ({ ...settings, ...changes }),
          (settings) => songStore.saveSettings(settings),
        ),
    };
  });
}
