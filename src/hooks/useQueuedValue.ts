import { startTransition, useLayoutEffect, useState } from 'react';

/** After this long without a frame, the queue waits for one, so that no frame has much to lay out. */
const MAX_BATCH_MS = 16;

/** Only the first update is being rendered. */
const updateQueue: (() => void)[] = [];
let batchStartMs = 0;

function startFirstUpdate(): void {
  if (updateQueue[0]) startTransition(updateQueue[0]);
}

function startBatch(): void {
  batchStartMs = Date.now();
  startFirstUpdate();
}

/** Returns a function that removes `update` and starts the next one. */
function enqueueUpdate(update: () => void): () => void {
  updateQueue.push(update);
  if (updateQueue.length === 1) startBatch();
  return () => {
    const index = updateQueue.indexOf(update);
    updateQueue.splice(index, 1);
    if (index > 0 || updateQueue.length === 0) return;
    if (Date.now() - batchStartMs < MAX_BATCH_MS) startFirstUpdate();
    else requestAnimationFrame(startBatch);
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
