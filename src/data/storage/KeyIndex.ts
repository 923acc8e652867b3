const GENERATION_SEPARATOR = '~';

function getName(key: string): string {
  return key.split(GENERATION_SEPARATOR)[0];
}

function getGeneration(key: string): number {
  return Number(key.split(GENERATION_SEPARATOR)[1] ?? 0);
}

/**
 * Maps the name of a value to its storage keys.
 *
 * Normally the only key is the name itself. When that key must not be
 * overwritten, writes go to a later generation, `<name>~<number>`. Reads use the
 * latest generation, so removing it exposes the previous value again.
 */
export class KeyIndex {
  /** Keys by name, oldest generation first. */
  private readonly keysByName = new Map<string, string[]>();
  private readonly protectedKeys = new Set<string>();
  private readonly isListingComplete: boolean;

  /** `storedKeys` is null if listing failed, so that any key may be in use. */
  constructor(storedKeys: string[] | null) {
    this.isListingComplete = storedKeys !== null;
    for (const key of storedKeys ?? []) {
      this.addKey(key);
    }
  }

  listNames(prefix: string): string[] {
    return [...this.keysByName.keys()].filter(name => name.startsWith(prefix));
  }

  /** Lists the keys under `prefix` that have a later generation. */
  listShadowedKeys(prefix: string): string[] {
    return [...this.keysByName.values()]
      .filter(keys => keys.length > 1 && keys[0].startsWith(prefix))
      .flatMap(keys => keys.slice(0, -1));
  }

  getKeys(name: string): string[] {
    return this.keysByName.get(name) ?? [];
  }

  getLatestKey(name: string): string | undefined {
    return this.getKeys(name).at(-1);
  }

  /** Returns the latest key of `name`, unless it is protected. */
  getWritableKey(name: string): string | undefined {
    const key = this.getLatestKey(name);
    return key !== undefined && this.protectedKeys.has(key) ? undefined : key;
  }

  /** Adds an unused key as the latest generation of `name`. */
  createKey(name: string): string {
    const latestKey = this.getLatestKey(name);
    if (latestKey === undefined && this.isListingComplete) {
      return this.addKey(name);
    }
    const generation = Math.max(
      Date.now(),
      getGeneration(latestKey ?? name) + 1,
    );
    return this.addKey(`${name}${GENERATION_SEPARATOR}${generation}`);
  }

  deleteKey(key: string): void {
    const name = getName(key);
    const remainingKeys = this.getKeys(name).filter(other => other !== key);
    this.protectedKeys.delete(key);
    // The app has not loaded the other generations, so it must not replace them.
    remainingKeys.forEach(other => this.protectKey(other));
    if (remainingKeys.length > 0) {
      this.keysByName.set(name, remainingKeys);
    } else {
      this.keysByName.delete(name);
    }
  }

  protectKey(key: string): void {
    this.protectedKeys.add(key);
  }

  private addKey(key: string): string {
    const name = getName(key);
    const keys = [...this.getKeys(name), key];
    keys.sort((first, second) => getGeneration(first) - getGeneration(second));
    this.keysByName.set(name, keys);
    return key;
  }
}
