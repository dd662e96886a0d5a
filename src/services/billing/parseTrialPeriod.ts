import type { TrialPeriod } from './Billing';

/** Parses a store's ISO 8601 trial length, such as `P1W`, `P4W2D` or `P1M`. Weeks become days. */
export function parseTrialPeriod(duration: string): TrialPeriod {
  const getCount = (designator: string): number =>
    Number(new RegExp(`(\\d+)${designator}`).exec(duration)?.[1] ?? 0);

  if (getCount('Y') > 0) return { count: getCount('Y'), unit: 'year' };
  if (getCount('M') > 0) return { count: getCount('M'), unit: 'month' };
  return { count: getCount('W') * 7 + getCount('D'), unit: 'day' };
}
