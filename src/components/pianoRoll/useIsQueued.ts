import { useQueuedValue } from '../../hooks/useQueuedValue';

export interface QueueState {
  /** The view has been recycled for another bar, and shows the previous one until the queue reaches it. */
  isQueued: boolean;
}

export function useIsQueued(barIndex: number): boolean {
  return useQueuedValue(barIndex) !== barIndex;
}
