import { createContext, useContext, type ReactNode } from 'react';

import { useQueuedValue } from '../hooks/useQueuedValue';

const PresenceContext = createContext(true);

/** Mounts `children` in a render of their own, after those queued earlier. Updates are not delayed. */
export function QueuedMount({ children }: { children: ReactNode }): ReactNode {
  return useQueuedValue(useContext(PresenceContext), false) ? children : null;
}

interface QueuedUnmountProps {
  isPresent: boolean;
  children: ReactNode;
}

/** Once `isPresent` is false, unmounts each `QueuedMount` in `children` in turn, and then the rest. */
export function QueuedUnmount({ isPresent, children }: QueuedUnmountProps): ReactNode {
  const wasPresent = useQueuedValue(isPresent);
  if (!isPresent && !wasPresent) return null;
  return <PresenceContext value={isPresent}>{children}</PresenceContext>;
}
