/** Long work as a generator that yields wherever it can pause, and returns its result. */
export type Task<Result> = Generator<void, Result, void>;

/** Half of the 20 ms that playback allows a JS task, since one more step runs past the check. */
const SLICE_DURATION_MS = 10;

export function runTask<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` in short time slices, so that playback and touches go on meanwhile. */
export async function runTaskInSlices<Result>(task: Task<Result>): Promise<Result> {
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    if (Date.now() >= sliceEndTime) {
      await yieldToEventLoop();
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
  }
}
