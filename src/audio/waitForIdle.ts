const TIMEOUT_MS = 10;

/**
 * Lets other tasks run, also on a locked Android phone, where timers stop. On iOS, timers wait for
 * a chain of these to end, so it suits only short work. Node and Safari have no idle callback.
 */
export function waitForIdle(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'undefined') setTimeout(resolve, 0);
    else requestIdleCallback(() => resolve(), { timeout: TIMEOUT_MS });
  });
}
