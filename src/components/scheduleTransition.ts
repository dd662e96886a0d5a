import { startTransition } from 'react';

/** Runs `action` in a task of its own, apart from a touch, and renders its state in time slices. */
export function scheduleTransition(action: () => void): void {
  setTimeout(() => startTransition(action), 0);
}
