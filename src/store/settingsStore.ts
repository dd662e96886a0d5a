import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import { DEFAULT_SETTINGS, type Settings } from '../song/settings';
import type { NoticeStore } from './noticeStore';

export interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ songStore }: Services, notices: NoticeStore): SettingsStore {
  let savedSettings = DEFAULT_SETTINGS;

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      savedSettings = await songStore.loadSettings();
      set({ settings: savedSettings });
    },

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      songStore.saveSettings(settings).then(
        () => (savedSettings = settings),
        () => {
          if (get().settings === settings) set({ settings: savedSettings });
          notices.getState().showSaveError();
        },
      );
    },
  }));
}
