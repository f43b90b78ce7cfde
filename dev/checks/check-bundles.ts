import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { EXPO_CLI, EXPO_OFFLINE_ENVIRONMENT } from '../server/start-metro';

// Exports the production Android and iOS bundles, and fails if either holds a module that is not product code.

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));
const PLATFORMS = ['android', 'ios'];
const ENTRY_MODULE = '/mobile/index.ts';
const FORBIDDEN_MODULE = /^\/(dev|test|bench)\//;

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles(): void {
  const args = ['export', '--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])];
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { API_URL: 'https://api.maker.example', ...process.env, ...EXPO_OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: string): void {
  const directory = `${PROJECT_DIRECTORY}/dist/_expo/static/js/${platform}`;
  const mapPaths = readdirSync(directory).flatMap((name) =>
    name.endsWith('.map') ? `${directory}/${name}` : [],
  );
  const modules = mapPaths.flatMap(
    (path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources,
  );
  if (!modules.includes(ENTRY_MODULE))
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}`);

  const forbiddenModules = modules.filter((path) => FORBIDDEN_MODULE.test(path));
  if (forbiddenModules.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenModules.join(', ')}`);

  const byteCount = mapPaths.reduce(
    (sum, path) => sum + statSync(path.replace(/\.map$/, '')).size,
    0,
  );
  console.log(
    `${platform}: ${modules.length} modules, ${(byteCount / 1e6).toFixed(2)} MB, none from dev/, test/ or bench/`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
