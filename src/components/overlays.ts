import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

/** Counts the open dialogs and modal sheets. Screen readers and shortcuts skip what they cover. */
export const overlayStore = createStore<{ openCount: number }>(() => ({ openCount: 0 }));

function changeOpenCount(difference: number): void {
  overlayStore.setState(({ openCount }) => ({ openCount: openCount + difference }));
}

/** Counts the calling component as an open overlay while it is mounted and `isModal`. */
export function useOverlayRegistration(isModal: boolean): void {
  useEffect(() => {
    if (!isModal) return;
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [isModal]);
}
