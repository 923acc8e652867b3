/** Encrypted storage for credentials. Every method rejects on a failure. */
export interface SecureStorageService {
  /** Resolves to null if `key` has no value. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
