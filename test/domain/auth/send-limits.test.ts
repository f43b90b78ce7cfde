import { findSendRefusal } from '@vos/domain/auth/one-time-code';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@vos/domain/values/duration';
import fc from 'fast-check';

const requestGaps = fc.array(fc.integer({ min: 0, max: HOUR_MS / 4 }), {
  minLength: 30,
  maxLength: 120,
});

function simulateRequests(gaps, onRefusal = () => undefined) {
  const sendTimes = [];
  let time = 0;
  for (const gap of gaps) {
    time += gap;
    const refusal = findSendRefusal(sendTimes, new Date(time));
    if (refusal) onRefusal(sendTimes, new Date(time + refusal.retryAfterSeconds * SECOND_MS));
    else sendTimes.unshift(new Date(time));
  }
  return sendTimes;
}

test.each([
  [1, 30 * SECOND_MS],
  [5, HOUR_MS],
  [10, DAY_MS],
])('no sequence of requests gets more than %d codes in %d ms', (maxCount, windowMs) => {
  fc.assert(
    fc.property(requestGaps, (gaps) => {
      const sendTimes = simulateRequests(gaps);
      const counts = sendTimes.map(
        (start) => sendTimes.filter((time) => time >= start && time - start < windowMs).length,
      );
      expect(Math.max(...counts)).toBeLessThanOrEqual(maxCount);
    }),
  );
});

test('a request is allowed once retryAfterSeconds has passed', () => {
  expect.hasAssertions();
  fc.assert(
    fc.property(requestGaps, (gaps) => {
      simulateRequests(gaps, (sendTimes, retryTime) =>
        expect(findSendRefusal(sendTimes, retryTime)).toBeUndefined(),
      );
    }),
    { numRuns: 30 },
  );
});
