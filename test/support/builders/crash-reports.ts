import { randomUUID } from 'node:crypto';

export function buildCrashReport(fields = {}) {
  return {
    id: randomUUID(),
    kind: 'CRASH',
    code: 'TypeError',
    occurredAt: '2027-01-31T10:00:05.000Z',
    appVersion: '1.0.0',
    platform: 'android',
    frames: [{ name: 'HomeContent', line: 1, column: 4211 }],
    trail: [
      { at: '2027-01-31T10:00:00.000Z', name: 'Home' },
      { at: '2027-01-31T10:00:04.000Z', name: 'GET /bookings/:id', code: 'NO_RESPONSE' },
    ],
    ...fields,
  };
}
