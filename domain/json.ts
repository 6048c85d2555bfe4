import * as v from 'valibot';

/** Undefined if the text is no JSON, which JSON itself cannot say. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decodeOne<Value>(schema: v.GenericSchema<Value>, text: string): Value | undefined {
  const value = parseJson(text);
  return v.is(schema, value) ? value : undefined;
}

/** The sound records of a stored list, and whether that is all of it. */
export function decodeList<Value>(
  schema: v.GenericSchema<Value>,
  text: string,
): { records: Value[]; isWhole: boolean } {
  const list = parseJson(text);
  if (!Array.isArray(list)) return { records: [], isWhole: false };
  const records = list.filter((record: unknown): record is Value => v.is(schema, record));
  return { records, isWhole: records.length === list.length };
}
