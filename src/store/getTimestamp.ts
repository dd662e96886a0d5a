import type { Clock } from '../services/Services';

/** The current time as an ISO date. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
