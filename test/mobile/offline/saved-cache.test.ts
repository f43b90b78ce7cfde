import { DAY_MS } from '@vos/domain/values/duration';
import { CACHE_PATH, loadQueryClient } from '../../../mobile/src/api/query-client';
import { createMemoryServices } from '../../fakes/memory-services';

jest.useFakeTimers();

let files;
let queryClient;

beforeEach(async () => {
  ({ files } = createMemoryServices());
  queryClient = await loadQueryClient(files);
  queryClient.setQueryData(['home'], { bookings: [] });
  await jest.runAllTimersAsync();
});

afterEach(() => jest.restoreAllMocks());

async function readHomeAfterRestart() {
  await jest.runAllTimersAsync();
  return (await loadQueryClient(files)).getQueryData(['home']);
}

test('the cache is restored after a year without a launch', async () => {
  jest.advanceTimersByTime(365 * DAY_MS);
  expect(await readHomeAfterRestart()).toEqual({ bookings: [] });
});

test('a failed refresh leaves the saved data', async () => {
  const queryFn = () => Promise.reject(new Error('NO_RESPONSE'));
  await expect(queryClient.query({ queryKey: ['home'], queryFn, staleTime: 0 })).rejects.toThrow();
  expect(await readHomeAfterRestart()).toEqual({ bookings: [] });
});

test.each([
  ['is truncated', (text) => text.slice(0, -5)],
  ['has a malformed entry after a valid one', (text) => text.replace(/}]}}$/, '},null]}}')],
  ['has another format version', (text) => text.replace('"buster":"', '"buster":"other')],
])('a cache that %s is dropped', async (_name, corruptText) => {
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockImplementation();
  await files.writeFile(CACHE_PATH, corruptText(await files.readText(CACHE_PATH)));

  expect(await readHomeAfterRestart()).toBeUndefined();
  expect(await files.readText(CACHE_PATH)).toBeUndefined();
});
