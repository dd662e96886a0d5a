import { createStore, type StoreApi } from 'zustand/vanilla';

/** A toast. */
export interface Notice {
  kind: 'info' | 'success' | 'error';
  title: string;
  message?: string;
  action?: { label: string; run: () => void };
}

export interface NoticeState {
  /** The latest notice. Each call of `showNotice` sets a new object. */
  notice: Notice | null;
  showNotice(notice: Notice): void;
  /** Reports a failed write, after which the last saved state is shown. */
  showSaveError(): void;
  /** Reports that the list of songs, the user styles or the settings could not be read. */
  showReadError(): void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>((set, get) => ({
    notice: null,
    showNotice: (notice) => set({ notice: { ...notice } }),
    showSaveError: () =>
      get().showNotice({
        kind: 'error',
        title: 'That change could not be saved',
        message: 'Your earlier work is safe. Free up some storage and try again.',
      }),
    showReadError: () =>
      get().showNotice({
        kind: 'error',
        title: 'Your songs could not be read',
        message: 'Nothing has been changed. Free up some storage and try again.',
      }),
  }));
}
