import type { ReactNode } from 'react';

import { useQueuedValue } from '../hooks/useQueuedValue';

/** Mounts `children` in a render of their own, after those queued earlier. Updates are not delayed. */
export function QueuedMount({ children }: { children: ReactNode }): ReactNode {
  return useQueuedValue(true, false) ? children : null;
}
