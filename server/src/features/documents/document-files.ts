import type { DocumentType } from '@vos/domain/documents/requirements';
import { HOUR_MS } from '@vos/domain/values/duration';
import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const PRIVATE_FILE_MODE = 0o600;
const PRIVATE_DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
const MAX_TEMPORARY_FILE_AGE_MS = HOUR_MS;

export function getCustomerDirectoryKey(userId: string): string {
  return `docs/${userId}`;
}

export function getFileKey(userId: string, bookingId: string, type: DocumentType): string {
  return `${getCustomerDirectoryKey(userId)}/${bookingId}/${type}.jpg`;
}

/** It is on the volume of the documents, since only a rename within a volume is atomic. */
async function ensureTemporaryDirectory(filesDirectory: string): Promise<string> {
  const directory = join(filesDirectory, 'incoming');
  await mkdir(directory, PRIVATE_DIRECTORY_OPTIONS);
  return directory;
}

async function syncDirectory(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Syncs `content` to a temporary file, which is deleted afterwards unless `work` has moved it. */
export async function runWithTemporaryFile<Result>(
  filesDirectory: string,
  { content, now }: { content: Buffer; now: Date },
  work: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await ensureTemporaryDirectory(filesDirectory);
  const path = join(directory, `${now.getTime()}-${randomUUID()}`);
  try {
    await writeFile(path, content, { mode: PRIVATE_FILE_MODE, flush: true });
    return await work(path);
  } finally {
    await rm(path, { force: true });
  }
}

/** Resolves once the file and each directory entry that leads to it would survive a power failure. */
export async function moveToFileKey(
  filesDirectory: string,
  temporaryPath: string,
  fileKey: string,
): Promise<void> {
  const path = join(filesDirectory, fileKey);
  await mkdir(dirname(path), PRIVATE_DIRECTORY_OPTIONS);
  await rename(temporaryPath, path);

  const segments = fileKey.split('/');
  const ancestors = segments.map((_, depth) => join(filesDirectory, ...segments.slice(0, depth)));
  await Promise.all(ancestors.map(syncDirectory));
}

export function readStoredFile(filesDirectory: string, fileKey: string): Promise<Buffer> {
  return readFile(join(filesDirectory, fileKey));
}

export function deleteStoredFiles(filesDirectory: string, key: string): Promise<void> {
  return rm(join(filesDirectory, key), { recursive: true, force: true });
}

/** Deletes the temporary files of servers that crashed. A file's name starts with its creation time. */
export async function deleteAbandonedFiles(filesDirectory: string, now: Date): Promise<void> {
  const directory = await ensureTemporaryDirectory(filesDirectory);
  for (const name of await readdir(directory)) {
    const ageMs = now.getTime() - Number.parseInt(name, 10);
    if (ageMs > MAX_TEMPORARY_FILE_AGE_MS) await rm(join(directory, name), { force: true });
  }
}
