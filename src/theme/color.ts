/** Returns the red, green and blue channels (0–255) of a `#rrggbb` colour. */
export function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns a `#rrggbb` colour at `opacity` (0–1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${opacity})`;
}
