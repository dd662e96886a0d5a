import { useEffect, useState } from 'react';

/** Follows `value` after `delayMs`, in a render that is never interrupted, as FlashList requires. */
export function useDelayedValue<Value>(value: Value, delayMs = 0): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    if (value === delayedValue) return;
    const timer = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayedValue, delayMs]);
  return delayedValue;
}
