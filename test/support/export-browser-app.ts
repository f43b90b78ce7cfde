import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { EXPO_CLI, EXPO_OFFLINE_ENVIRONMENT } from '../../dev/server/start-metro';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../dev/browser', import.meta.url));

export const BROWSER_EXPORT_DIRECTORY = `${PROJECT_DIRECTORY}/dist`;

/** Builds the browser app for production. `REUSE_EXPORT=1` keeps the previous build. */
export default function exportBrowserApp() {
  if (process.env.REUSE_EXPORT) return;
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
