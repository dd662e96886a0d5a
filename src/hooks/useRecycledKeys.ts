import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

/** React keys by id, in the order of the ids. */
export type RecycledKeys<Id> = ReadonlyMap<Id, number>;

/**
 * An id that stays keeps its key, so that its views do not change. A new id takes a vacated key,
 * so that its views are updated, not mounted.
 */
export function assignRecycledKeys<Id>(
  ids: readonly Id[],
  previousKeys: RecycledKeys<Id>,
): RecycledKeys<Id> {
  const idSet = new Set(ids);
  const vacatedKeys = [...previousKeys].flatMap(([id, key]) => (idSet.has(id) ? [] : key));
  let highestKey = Math.max(-1, ...previousKeys.values());
  return new Map(
    ids.map((id) => [id, previousKeys.get(id) ?? vacatedKeys.shift() ?? ++highestKey]),
  );
}

export function useRecycledKeys<Id>(ids: readonly Id[]): RecycledKeys<Id> {
  const [keys, setKeys] = useState(() => assignRecycledKeys(ids, new Map()));
  if (shallow(ids, [...keys.keys()])) return keys;
  const newKeys = assignRecycledKeys(ids, keys);
  setKeys(newKeys);
  return newKeys;
}
