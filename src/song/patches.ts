import type { Patch } from 'immer';
import type { Song } from './song';

/*
 * immer spends most of a 100 ms budget on drafting the 1,024 bars of a track. These functions
 * create and apply patches in its format without drafts.
 */

type Container = Record<string | number, unknown>;

export interface PatchPair {
  patches: Patch[];
  inversePatches: Patch[];
}

function createPatch(path: string[], oldValue: unknown, value: unknown): Patch {
  if (value === undefined) return { op: 'remove', path };
  return { op: oldValue === undefined ? 'add' : 'replace', path, value };
}

/** One patch for each added or removed bar, and for each track whose notes in a bar differ. */
export function diffNotes(oldNotes: Song['notes'], newNotes: Song['notes']): PatchPair {
  const pair: PatchPair = { patches: [], inversePatches: [] };
  const addChange = (path: string[], oldValue: unknown, newValue: unknown): void => {
    pair.patches.push(createPatch(path, oldValue, newValue));
    pair.inversePatches.push(createPatch(path, newValue, oldValue));
  };
  for (const barId of listChangedKeys(oldNotes, newNotes)) {
    const oldBar = oldNotes[barId];
    const newBar = newNotes[barId];
    if (!oldBar || !newBar) addChange(['notes', barId], oldBar, newBar);
    else {
      for (const trackId of listChangedKeys(oldBar, newBar)) {
        addChange(['notes', barId, trackId], oldBar[trackId], newBar[trackId]);
      }
    }
  }
  return pair;
}

/** The keys whose values differ by identity, or that only one of the records has. */
export function listChangedKeys(
  oldRecords: Readonly<Container>,
  newRecords: Readonly<Container>,
): string[] {
  const keys: string[] = [];
  if (oldRecords === newRecords) return keys;
  for (const key in oldRecords) if (oldRecords[key] !== newRecords[key]) keys.push(key);
  for (const key in newRecords) if (!(key in oldRecords)) keys.push(key);
  return keys;
}

/** Copies each object on a path once. Edits replace arrays whole, so no path enters one. */
export function applyPatches(song: Song, patches: readonly Patch[]): Song {
  const patchedSong: Song & Container = { ...song };
  const copies = new Set<unknown>();
  for (const { op, path, value } of patches) {
    let parent: Container = patchedSong;
    for (const key of path.slice(0, -1)) {
      let child = parent[key];
      if (typeof child !== 'object' || Array.isArray(child)) {
        throw new RangeError(`patch path ${path.join('/')} has no record at "${key}"`);
      }
      if (!copies.has(child)) copies.add((child = parent[key] = { ...child }));
      parent = child as Container;
    }
    const key = path[path.length - 1] ?? '';
    if (op === 'remove') delete parent[key];
    else parent[key] = value;
  }
  return patchedSong;
}
