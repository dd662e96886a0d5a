import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../services/Services';
import { copyStyle, renameStyle } from '../../song/edits/styleEdits';
import type { CoreStores } from '../createCoreStores';
import { catchRefusal } from '../tryEdit';

/** Creates and renames user styles, which needs Pro. Deleting one does not: see `StyleState`. */
export interface MyStylesState {
  /** Copies a built-in or user style, and calls `onSaved` once the copy is stored. */
  copyStyle(sourceId: string, onSaved?: (styleId: string) => void): void;
  renameStyle(styleId: string, name: string): void;
}

export type MyStylesStore = StoreApi<MyStylesState>;

export function createMyStylesStore(
  { createId }: Pick<Services, 'createId'>,
  { access, styles, notices }: Pick<CoreStores, 'access' | 'styles' | 'notices'>,
): MyStylesStore {
  return createStore<MyStylesState>(() => ({
    copyStyle(sourceId, onSaved) {
      access.getState().requireFeature('myStyles', () => {
        const { findStyle, userStyles, saveUserStyle } = styles.getState();
        const source = findStyle(sourceId);
        if (!source) return;
        const copy = copyStyle(
          source,
          createId(),
          userStyles.map(({ name }) => name),
        );
        void saveUserStyle(copy).then((isSaved) => isSaved && onSaved?.(copy.id));
      });
    },

    renameStyle(styleId, name) {
      access.getState().requireFeature('myStyles', () => {
        const style = styles.getState().userStyles.find(({ id }) => id === styleId);
        const renamedStyle = style && catchRefusal(() => renameStyle(name)(style), notices);
        if (renamedStyle) void styles.getState().saveUserStyle(renamedStyle);
      });
    },
  }));
}
