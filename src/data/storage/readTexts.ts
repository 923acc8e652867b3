import type {StorageService} from 'services/storage';
import {splitKeys} from './splitKeys';

/** Text by key: null for an absent key, and no entry for a failed read. */
export type StoredTexts = Map<string, string | null>;

async function readChunk(
  service: StorageService,
  keys: string[],
): Promise<[string, string | null][]> {
  try {
    return Object.entries(await service.getMany(keys));
  } catch {
    if (keys.length === 1) {
      return [];
    }
    // One unreadable key fails the whole call, so isolate it.
    const chunks = await Promise.all(
      keys.map(key => readChunk(service, [key])),
    );
    return chunks.flat();
  }
}

export async function readTexts(
  service: StorageService,
  keys: string[],
): Promise<StoredTexts> {
  const chunks = await Promise.all(
    splitKeys(keys).map(chunk => readChunk(service, chunk)),
  );
  return new Map(chunks.flat());
}
