import { z } from 'zod';

const FORMAT_VERSION = 1;

class StorageFormatError extends Error {
  override name = 'StorageFormatError';
}

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns a parser that throws `StorageFormatError` for corrupt data or an unknown format version. */
export function createStoredValueParser<T>(valueSchema: z.ZodType<T>) {
  const schema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: valueSchema });
  return function parseStoredValue(key: string, json: string | null): T {
    try {
      return schema.parse(JSON.parse(json ?? '')).value;
    } catch {
      // The cause is dropped because a JSON syntax error quotes the stored text.
      throw new StorageFormatError(`Stored value "${key}" does not match format version ${FORMAT_VERSION}`);
    }
  };
}
