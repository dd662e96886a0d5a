/** Longer than a beat at the slowest tempo, so such a pause starts a new count. */
export const MAX_TAP_INTERVAL_MS = 2100;
const MAX_TAP_COUNT = 8;

/** The taps that count towards the tempo, after one more at `timeMs`. */
export function addTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const previousTimeMs = tapTimesMs[tapTimesMs.length - 1] ?? -Infinity;
  if (timeMs - previousTimeMs > MAX_TAP_INTERVAL_MS) return [timeMs];
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** The mean tempo of the taps, or `null` before the second one. */
export function getTappedTempo(tapTimesMs: readonly number[]): number | null {
  const durationMs = Math.max(...tapTimesMs) - Math.min(...tapTimesMs);
  return durationMs > 0 ? Math.round((60_000 * (tapTimesMs.length - 1)) / durationMs) : null;
}
