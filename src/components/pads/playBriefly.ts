import type { Pitch } from '../../music/units';
import type { PerformanceStore } from '../../store/performance/performanceState';

const DURATION_MS = 250;
const VELOCITY = 100;

/** Presses and releases a key, for input that reports no release. */
export function playBriefly(performance: PerformanceStore, pitch: Pitch): void {
  const sourceId = `activation:${pitch}`;
  performance.getState().startNote(sourceId, pitch, VELOCITY, Date.now());
  setTimeout(() => performance.getState().stopNote(sourceId, Date.now()), DURATION_MS);
}
