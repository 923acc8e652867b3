import type {ZodType} from 'zod';

const FORMAT_VERSION = 1;

export function encodeValue(value: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, value});
}

/** Returns undefined if `text` is corrupt or has an unknown format version. */
export function decodeValue<Value>(
  text: string,
  schema: ZodType<Value>,
): Value | undefined {
  try {
    const {version, value} = JSON.parse(text);
    return version === FORMAT_VERSION ? schema.parse(value) : undefined;
  } catch {
    return undefined;
  }
}
