import type { ReactNode } from 'react';

import { useQueuedValue } from '../hooks/useQueuedValue';

/** Mounts `children` at once, and updates them in a render of their own, after their parent's. */
export function QueuedUpdate({ children }: { children: ReactNode }): ReactNode {
  return useQueuedValue(children);
}
