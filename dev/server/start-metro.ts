import { ConfigurationError } from '@vos/server/settings';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { findFreePort } from './find-free-port';

const POLL_INTERVAL_MS = 250;

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function spawnExpo(
  project: 'browser' | 'phone',
  args: string[],
  environment: Record<string, string>,
) {
  const metro = spawn(process.execPath, [EXPO_CLI, 'start', ...args], {
    cwd: fileURLToPath(new URL(`../${project}`, import.meta.url)),
    env: { ...process.env, EXPO_NO_TYPESCRIPT_SETUP: '1', ...environment },
    stdio: project === 'phone' ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  return metro;
}

/** Starts Metro on loopback for the browser build, and resolves with its address once it answers. */
export async function startBrowserMetro(): Promise<string> {
  const port = await findFreePort();
  const metro = spawnExpo(
    'browser',
    ['--localhost', '--port', String(port)],
    EXPO_OFFLINE_ENVIRONMENT,
  );
  const url = `http://localhost:${port}`;

  while (metro.exitCode === null && metro.signalCode === null) {
    const response = await fetch(`${url}/status`).catch(() => undefined);
    if (response?.ok) return url;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new ConfigurationError('Metro exited while starting: its output above gives the cause.');
}

/** Runs Metro on the local network, in this terminal, until it exits. */
export async function runPhoneMetro(environment: Record<string, string>): Promise<void> {
  await once(spawnExpo('phone', ['--lan'], environment), 'exit');
}
