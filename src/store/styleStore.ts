import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  findBuiltInStyle,
  getFallbackStyle,
  listBuiltInStyles,
} from '../formats/style/builtInStyles';
import type { Services } from '../services/Services';
import type { Style, StyleSummary } from '../song/style';
import { createStoredValue } from './createStoredValue';
import type { NoticeStore } from './noticeStore';
import type { OpenSongStore } from './OpenSongState';
import type { SongIndexStore } from './songIndexStore';

/** The stored user styles, and look-ups over user and built-in styles. */
export interface StyleState {
  userStyles: Style[];
  /** Does nothing once the styles have been read. Rejects if they cannot be. */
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

/** The built-in style that takes over the songs of the user style `style` when it is deleted. */
export function getBaseStyle(style: Style): Style {
  return findBuiltInStyle(style.baseStyleId ?? '') ?? getFallbackStyle(style.genre);
}

export function createStyleStore(
  { songStore }: Services,
  { notices, songIndex, song }: Dependencies,
): StyleStore {
  function deleteStoredStyle(styleId: string, baseStyleId: string): Promise<void> {
    return song.getState().runStorageTask(async () => {
      // A song that has opened since the request would otherwise save the style's id again.
      song.getState().replaceStyle(styleId, baseStyleId);
      await songStore.deleteStyle(styleId, baseStyleId);
      songIndex.getState().replaceStyle(styleId, baseStyleId);
    });
  }

  return createStore<StyleState>((set, get) => {
    const storedStyles = createStoredValue<Style[]>(
      {
        initialValue: [],
        read: () => songStore.listStyles(),
        show: (userStyles) => set({ userStyles }),
      },
      notices,
    );
    const findUserStyle = (styleId: string): Style | undefined =>
      get().userStyles.find(({ id }) => id === styleId);

    return {
      userStyles: [],
      loadUserStyles: storedStyles.load,

      findStyle: (styleId) => findUserStyle(styleId) ?? findBuiltInStyle(styleId),

      findStyleSummary: (styleId) =>
        findUserStyle(styleId) ?? listBuiltInStyles().find(({ id }) => id === styleId),

      saveUserStyle: (style) =>
        storedStyles.update(
          (styles) => putStyle(styles, style),
          () => songStore.saveStyle(style),
        ),

      async deleteUserStyle(styleId) {
        const style = findUserStyle(styleId);
        if (!style) return true;
        const baseStyleId = getBaseStyle(style).id;
        song.getState().replaceStyle(styleId, baseStyleId);
        return storedStyles.update(
          (styles) => styles.filter(({ id }) => id !== styleId),
          () => deleteStoredStyle(styleId, baseStyleId),
        );
      },
    };
  });
}
