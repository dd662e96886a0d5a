import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  findBuiltInStyle,
  getFallbackStyle,
  listBuiltInStyles,
} from '../formats/style/builtInStyles';
import type { Services } from '../services/Services';
import type { Style, StyleSummary } from '../song/style';
import type { NoticeStore } from './noticeStore';
import type { OpenSongStore } from './OpenSongState';
import type { SongIndexStore } from './songIndexStore';

/** The stored user styles, and look-ups over user and built-in styles. */
export interface StyleState {
  userStyles: Style[];
  loadUserStyles(): Promise<void>;
  findStyle(styleId: string): Style | undefined;
  /** Like `findStyle`, but compiles no built-in style. */
  findStyleSummary(styleId: string): StyleSummary | undefined;
  /** Adds or replaces a style at once. Resolves to false, and reverts, if the write fails. */
  saveUserStyle(style: Style): Promise<boolean>;
  /** Moves the songs that use the style to its base style. Resolves to false if the write fails. */
  deleteUserStyle(styleId: string): Promise<boolean>;
}

export type StyleStore = StoreApi<StyleState>;

interface Dependencies {
  notices: NoticeStore;
  songIndex: SongIndexStore;
  song: OpenSongStore;
}

function putStyle(styles: readonly Style[], style: Style): Style[] {
  if (!styles.some(({ id }) => id === style.id)) return [...styles, style];
  return styles.map((other) => (other.id === style.id ? style : other));
}

export function createStyleStore(
  { songStore }: Services,
  { notices, songIndex, song }: Dependencies,
): StyleStore {
  let savedStyles: Style[] = [];

  return createStore<StyleState>((set, get) => {
    const findUserStyle = (styleId: string): Style | undefined =>
      get().userStyles.find(({ id }) => id === styleId);

    /** Resolves to whether `write` succeeded. If it did not, the stored styles are shown again. */
    async function runWrite(write: Promise<void>): Promise<boolean> {
      try {
        await write;
        return true;
      } catch {
        set({ userStyles: savedStyles });
        notices.getState().showSaveError();
        return false;
      }
    }

    return {
      userStyles: [],

      async loadUserStyles() {
        savedStyles = await songStore.listStyles();
        set({ userStyles: savedStyles });
      },

      findStyle: (styleId) => findUserStyle(styleId) ?? findBuiltInStyle(styleId),

      findStyleSummary: (styleId) =>
        findUserStyle(styleId) ?? listBuiltInStyles().find(({ id }) => id === styleId),

      async saveUserStyle(style) {
        set({ userStyles: putStyle(get().userStyles, style) });
        if (!(await runWrite(songStore.saveStyle(style)))) return false;
        savedStyles = putStyle(savedStyles, style);
        return true;
      },

      async deleteUserStyle(styleId) {
        const style = findUserStyle(styleId);
        if (!style) return true;
        const baseStyle =
          findBuiltInStyle(style.baseStyleId ?? '') ?? getFallbackStyle(style.genre);
        await song.getState().flushSaves();
        if (!(await runWrite(songStore.deleteStyle(styleId, baseStyle.id)))) return false;
        if (song.getState().song?.styleId === styleId)
          song.getState().updateWithoutUndo({ styleId: baseStyle.id });
        savedStyles = savedStyles.filter(({ id }) => id !== styleId);
        set({ userStyles: get().userStyles.filter(({ id }) => id !== styleId) });
        await songIndex.getState().loadSongs();
        return true;
      },
    };
  });
}
