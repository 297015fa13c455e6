import type { Schema } from './schemas';

export interface RecordFormat<T> {
  /** Storage key of the record. */
  key: string;
  defaultValue: T;
  /** Returns the valid part of `json`, and whether anything was discarded. Never throws. */
  parse(json: string): { value: T; isDamaged: boolean };
}

/** Returns `undefined` when `json` is malformed. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** An object is valid as a whole, or is replaced by `defaultValue`. */
export function createObjectFormat<T>(
  key: string,
  schema: Schema<T>,
  defaultValue: T,
): RecordFormat<T> {
  return {
    key,
    defaultValue,
    parse(json) {
      const result = schema.safeParse(parseJson(json));
      return { value: result.success ? result.data : defaultValue, isDamaged: !result.success };
    },
  };
}

/** A list keeps the entries that match `entrySchema` and drops the others. */
export function createListFormat<T>(key: string, entrySchema: Schema<T>): RecordFormat<T[]> {
  return {
    key,
    defaultValue: [],
    parse(json) {
      const entries = parseJson(json);
      if (!Array.isArray(entries)) return { value: [], isDamaged: true };

      const validEntries = entries.flatMap((entry) => {
        const result = entrySchema.safeParse(entry);
        return result.success ? [result.data] : [];
      });
      return { value: validEntries, isDamaged: validEntries.length < entries.length };
    },
  };
}
