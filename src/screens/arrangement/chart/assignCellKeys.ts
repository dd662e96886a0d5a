/** React keys by bar id, in column order. */
export type CellKeys = ReadonlyMap<string, number>;

/**
 * A bar that stays in its line keeps its cell, so that an edit does not redraw its chords. Another
 * bar takes over a vacated cell, so that a recycled line mounts nothing.
 */
export function assignCellKeys(barIds: readonly string[], previousKeys: CellKeys): CellKeys {
  const vacatedKeys = [...previousKeys].flatMap(([id, key]) => (barIds.includes(id) ? [] : key));
  let highestKey = Math.max(-1, ...previousKeys.values());
  return new Map(
    barIds.map((id) => [id, previousKeys.get(id) ?? vacatedKeys.shift() ?? ++highestKey]),
  );
}
