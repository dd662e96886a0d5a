import { startTransition, useLayoutEffect, useState } from 'react';

/** Only the first update is being rendered. */
const updateQueue: (() => void)[] = [];

/** Returns a function that removes `update` and starts the next one. */
function enqueueUpdate(update: () => void): () => void {
  updateQueue.push(update);
  if (updateQueue.length === 1) startTransition(update);
  return () => {
    const index = updateQueue.indexOf(update);
    updateQueue.splice(index, 1);
    if (index === 0 && updateQueue[0]) startTransition(updateQueue[0]);
  };
}

/**
 * Follows `value` in a later, interruptible render. `useDeferredValue` commits all its callers at
 * once; these commit one at a time, so a screenful of rows never blocks touches or the scheduler.
 */
export function useQueuedValue<Value>(value: Value, initialValue: Value = value): Value {
  const [queuedValue, setQueuedValue] = useState(initialValue);
  useLayoutEffect(() => {
    if (value !== queuedValue) return enqueueUpdate(() => setQueuedValue(value));
  }, [value, queuedValue]);
  return queuedValue;
}
