import { MutationObserver, QueryObserver } from '@tanstack/react-query';
import { createQueryClient, refreshQueries } from '../../../mobile/src/api/query-client';

function observeQuery(queryClient, topic, queryFn) {
  const observer = new QueryObserver(queryClient, {
    queryKey: [topic],
    queryFn,
    meta: { topics: [topic] },
    staleTime: Infinity,
  });
  observer.subscribe(() => undefined);
  return observer;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a hint refetches only the queries of its topic', async () => {
  const queryClient = createQueryClient();
  let version = 1;
  const observers = ['booking', 'vehicle'].map((topic) =>
    observeQuery(queryClient, topic, async () => version),
  );
  await Promise.all(observers.map((observer) => observer.refetch()));

  version = 2;
  await refreshQueries(queryClient, 'booking');

  expect(observers.map((observer) => observer.getCurrentResult().data)).toEqual([2, 1]);
});

test('a hint that arrives during a request is not lost', async () => {
  const queryClient = createQueryClient();
  let resolveFirstRequest;
  const responses = [
    new Promise((resolve) => (resolveFirstRequest = resolve)),
    Promise.resolve('ALLOTTED'),
  ];
  const observer = observeQuery(queryClient, 'booking', () => responses.shift());

  const refreshing = refreshQueries(queryClient, 'booking');
  resolveFirstRequest('BOOKED');
  await refreshing;

  expect(observer.getCurrentResult().data).toBe('ALLOTTED');
});

test('a write that outlives its screen starts at most one timer a second', () => {
  jest.useFakeTimers();
  const observer = new MutationObserver(createQueryClient(), {
    mutationFn: () => new Promise(() => {}),
  });
  const unsubscribe = observer.subscribe(() => {});
  observer.mutate();
  unsubscribe();
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  jest.advanceTimersByTime(10_000);

  expect(setTimeoutSpy.mock.calls.length).toBeLessThanOrEqual(10);
});
