import { createTaskQueue } from '../database/createTaskQueue';
import type { NoticeStore } from './noticeStore';

/** A value in the database whose changes are shown at once, and taken back if their write fails. */
export interface StoredValue<Value> {
  /** Reads the value unless it has been read. Rejects if the storage is unreadable. */
  load(): Promise<void>;
  /**
   * `change` must be pure: it is applied to the shown value and again to the stored one, which is
   * read first if need be. Resolves to false, with a notice, if that read or `write` fails.
   */
  update(change: (value: Value) => Value, write: (value: Value) => Promise<void>): Promise<boolean>;
}

interface StoredValueOptions<Value> {
  initialValue: Value;
  read(): Promise<Value>;
  show(value: Value): void;
}

export function createStoredValue<Value>(
  { initialValue, read, show }: StoredValueOptions<Value>,
  notices: NoticeStore,
): StoredValue<Value> {
  const enqueue = createTaskQueue();
  const pendingChanges: ((value: Value) => Value)[] = [];
  let storedValue = initialValue;
  let isLoaded = false;

  function showCurrentValue(): void {
    show(pendingChanges.reduce((value, change) => change(value), storedValue));
  }

  async function readOnce(): Promise<void> {
    if (isLoaded) return;
    storedValue = await read();
    isLoaded = true;
    showCurrentValue();
  }

  return {
    load: () => enqueue(readOnce),

    update(change, write) {
      pendingChanges.push(change);
      const result = enqueue(async () => {
        try {
          await readOnce();
          const changedValue = change(storedValue);
          await write(changedValue);
          storedValue = changedValue;
          pendingChanges.shift();
          return true;
        } catch {
          pendingChanges.shift();
          showCurrentValue();
          notices.getState().showSaveError();
          return false;
        }
      });
      showCurrentValue();
      return result;
    },
  };
}
