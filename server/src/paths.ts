import { fileURLToPath } from 'node:url';

// `src` and the built `dist` are siblings, so this relative path holds in both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
