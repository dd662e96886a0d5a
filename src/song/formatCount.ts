/** `50000` as `50,000`. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `noun` must have a regular plural. */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** `1 bar`, `2 bars`. */
export function formatQuantity(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(count, noun)}`;
}
