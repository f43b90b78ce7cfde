import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

/** Polls `getValue` until it is truthy, and returns that value. */
export async function waitUntil(getValue, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for: ${getValue}`);
}
