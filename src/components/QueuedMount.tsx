import { createContext, useContext, type ReactNode } from 'react';

import { useDelayedValue } from '../hooks/useDelayedValue';
import { useQueuedValue } from '../hooks/useQueuedValue';

const PresenceContext = createContext(true);

/** Mounts `children` in a render of their own, after those queued earlier. Updates are not delayed. */
export function QueuedMount({ children }: { children: ReactNode }): ReactNode {
  return useQueuedValue(useContext(PresenceContext), false) ? children : null;
}

interface QueuedUnmountProps {
  isPresent: boolean;
  delayMs: number;
  children: ReactNode;
}

/** `delayMs` after `isPresent` turns false, unmounts each `QueuedMount` in turn, and then the rest. */
export function QueuedUnmount({ isPresent, delayMs, children }: QueuedUnmountProps): ReactNode {
  const arePartsMounted = useDelayedValue(isPresent, delayMs) || isPresent;
  const isRestMounted = useQueuedValue(arePartsMounted) || arePartsMounted;
  return isRestMounted && <PresenceContext value={arePartsMounted}>{children}</PresenceContext>;
}
