import type { Schema } from 'yup';
import type { FileStore } from '../ports/file-store';

/** Resolves with undefined when `text` is missing, unreadable or fails `schema`. */
export async function parseStoredJson<Value>(
  text: Promise<string | undefined>,
  schema: Schema<Value>,
): Promise<Value | undefined> {
  try {
    return schema.validateSync(JSON.parse((await text) ?? ''));
  } catch {
    return undefined;
  }
}

export function readJsonFile<Value>(files: FileStore, path: string, schema: Schema<Value>) {
  return parseStoredJson(files.readText(path), schema);
}
