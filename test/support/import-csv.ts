import { IMPORT_KINDS } from '@vos/server/commands/import/kinds/index';
import { runImport } from '@vos/server/commands/import/run-import';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export function readSample(kindName) {
  return readFileSync(`docs/samples/${kindName}.csv`, 'utf8');
}

export async function importCsv(backend, kindName, content, options = {}) {
  const path = join(backend.settings.FILES_DIR, `${randomUUID()}.csv`);
  await writeFile(path, content);
  return runImport(backend.admin, {
    kind: IMPORT_KINDS[kindName],
    path,
    isDryRun: false,
    reportProgress: () => undefined,
    ...options,
  });
}

export async function importSamples(backend, kindNames = Object.keys(IMPORT_KINDS)) {
  for (const kindName of kindNames) await importCsv(backend, kindName, readSample(kindName));
}
