import type { Song } from '../song';

/**
 * A pure edit. It writes to `draft`, an immer draft, and reads from `song`, the same song as plain
 * data, which is faster to read. It replaces an array whole, and writes notes through `barContent.ts`.
 */
export type SongEdit = (draft: Song, song: Song) => void;

/** Thrown by an edit that cannot be made. The message is shown to the user. */
export class EditRefusedError extends Error {}

export function refuseEdit(message: string): never {
  throw new EditRefusedError(message);
}

/** Trims `name`, and refuses it if it is empty or longer than `maxLength`. */
export function requireName(name: string, maxLength: number, fieldName: string): string {
  const trimmedName = name.trim();
  if (trimmedName.length === 0 || trimmedName.length > maxLength) {
    refuseEdit(`A ${fieldName} has 1 to ${maxLength} characters.`);
  }
  return trimmedName;
}

/** A copy of `items` with `item` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], item: Item, toIndex: number): Item[] {
  return insertItems(
    items.filter((other) => other !== item),
    toIndex,
    [item],
  );
}

export function insertItems<Item>(
  items: readonly Item[],
  index: number,
  inserted: readonly Item[],
): Item[] {
  return [...items.slice(0, index), ...inserted, ...items.slice(index)];
}
