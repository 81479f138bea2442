import type { Schema } from "yup";

import { readChunkedText } from "@/storage/chunkedText";

/** For caches and preferences, which the app can run without. */
export function warnStorageFailure(error: unknown): void {
  console.warn("Phone storage operation failed", error);
}

/** Returns the JSON value under `key`, or null if it is missing, unreadable or fails `schema`. */
export async function readStoredValue<Value>(
  key: string,
  schema: Schema<Value>,
): Promise<Value | null> {
  try {
    const json = await readChunkedText(key);
    return json === null ? null : schema.validateSync(JSON.parse(json));
  } catch (error) {
    warnStorageFailure(error);
    return null;
  }
}
