/** AsyncStorage uses SQLite, whose limit on bound variables can be as low as 999. */
const MAX_KEYS_PER_CALL = 200;

/** Splits `keys` into chunks that each fit one storage call. */
export function splitKeys(keys: string[]): string[][] {
  const chunks: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    chunks.push(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return chunks;
}
