import {decodeValue, encodeValue} from 'data/storage/format';
import type {SecureStorageService} from 'services/secureStorage';
import type {ZodType} from 'zod';

/** Resolves to undefined if the value is absent or unreadable. */
export async function readSecret<Value>(
  keychain: SecureStorageService,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | undefined> {
  const text = await keychain.getItem(key).catch(() => null);
  return text === null ? undefined : decodeValue(text, schema);
}

/**
 * Stores `value`, or removes `key` for null. A failure is ignored, because the
 * caller's copy in memory works until the next launch.
 */
export function writeSecret(
  keychain: SecureStorageService,
  key: string,
  value: object | null,
): Promise<void> {
  const write =
    value === null
      ? keychain.removeItem(key)
      : keychain.setItem(key, encodeValue(value));
  return write.catch(() => {});
}
