import type {ZodType} from 'zod';
import type {DeviceStorage} from './DeviceStorage';

/** Returns the prefix of a user's value names, or the guest's for undefined. */
export function getAccountPrefix(userId?: string): string {
  return `account/${userId ?? 'guest'}/`;
}

/** One account's part of the device storage. Names are relative to `prefix`. */
export class AccountStorage {
  private isWritable = true;

  constructor(
    private readonly device: DeviceStorage,
    private readonly prefix: string,
  ) {}

  /** Resolves to undefined if the value is absent or unreadable. */
  async readValue<Value>(
    name: string,
    schema: ZodType<Value>,
  ): Promise<Value | undefined> {
    const [value] = await this.device.readValues([this.prefix + name], schema);
    return value;
  }

  /** Reads the readable values whose names start with `namePrefix`. */
  async readAllValues<Value>(
    namePrefix: string,
    schema: ZodType<Value>,
  ): Promise<Value[]> {
    const names = this.device.listNames(this.prefix + namePrefix);
    const values = await this.device.readValues(names, schema);
    return values.filter(value => value !== undefined);
  }

  readShadowedValues<Value>(
    namePrefix: string,
    schema: ZodType<Value>,
  ): Promise<Value[]> {
    return this.device.readShadowedValues(this.prefix + namePrefix, schema);
  }

  listUnreadableKeys(namePrefix: string): string[] {
    return this.device.listUnreadableKeys(this.prefix + namePrefix);
  }

  writeValues(entries: [name: string, value: unknown][]): void {
    if (this.isWritable) {
      this.device.writeValues(
        entries.map(([name, value]) => [this.prefix + name, value]),
      );
    }
  }

  writeValue(name: string, value: unknown): void {
    this.writeValues([[name, value]]);
  }

  removeValues(names: string[]): void {
    if (this.isWritable) {
      this.device.removeValues(names.map(name => this.prefix + name));
    }
  }

  eraseValues(names: string[]): void {
    if (this.isWritable) {
      this.device.eraseValues(names.map(name => this.prefix + name));
    }
  }

  flush(): Promise<void> {
    return this.device.flush();
  }

  /** Ignores later writes, such as those of a request that is still in flight. */
  disableWrites(): void {
    this.isWritable = false;
  }
}
