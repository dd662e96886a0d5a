import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

interface OverlayCounts {
  /** Dialogs and modal sheets. */
  openCount: number;
  /** Dialogs only. Each is a native modal, drawn over everything in the app's own window. */
  dialogCount: number;
}

/** Counts the open overlays. Screen readers and shortcuts skip what they cover. */
export const overlayStore = createStore<OverlayCounts>(() => ({ openCount: 0, dialogCount: 0 }));

/** Adds 1 to each of `fields`, and returns the function that subtracts it. */
function registerOverlay(fields: (keyof OverlayCounts)[]): () => void {
  const changeCounts = (difference: number): void =>
    overlayStore.setState((counts) =>
      Object.fromEntries(fields.map((field) => [field, counts[field] + difference])),
    );
  changeCounts(1);
  return () => changeCounts(-1);
}

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration(): void {
  useEffect(() => registerOverlay(['openCount']), []);
}

/** Counts the calling component as an open overlay and as a dialog while it is mounted. */
export function useDialogRegistration(): void {
  useEffect(() => registerOverlay(['openCount', 'dialogCount']), []);
}
