import {listUnreadableRecordKeys} from 'data/redux/record/persistence';
import type {AccountStorage} from 'data/storage/AccountStorage';
import {z} from 'zod';

const CURSOR_NAME = 'cursor';
/** The unreadable keys that have already reset the cursor. */
const RESET_KEYS_NAME = 'cursorResetKeys';

/** Precedes all of the user's changes. */
export const INITIAL_CURSOR = '';

export async function readCursor(storage: AccountStorage): Promise<string> {
  return (await storage.readValue(CURSOR_NAME, z.string())) ?? INITIAL_CURSOR;
}

export function writeCursor(storage: AccountStorage, cursor: string): void {
  storage.writeValue(CURSOR_NAME, cursor);
}

/**
 * Makes the next pull restore the records that this phone cannot read. Each key
 * resets the cursor only once, because the server may not have its record.
 */
export async function resetCursorForUnreadableRecords(
  storage: AccountStorage,
): Promise<void> {
  const unreadableKeys = listUnreadableRecordKeys(storage);
  if (unreadableKeys.length === 0) {
    return;
  }
  const resetKeys = new Set(
    await storage.readValue(RESET_KEYS_NAME, z.array(z.string())),
  );
  const newKeys = unreadableKeys.filter(key => !resetKeys.has(key));
  if (newKeys.length > 0) {
    writeCursor(storage, INITIAL_CURSOR);
    storage.writeValue(RESET_KEYS_NAME, [...resetKeys, ...newKeys]);
  }
}
