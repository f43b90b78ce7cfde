import { createExpoPushSender } from '@vos/server/adapters/expo-push-sender';
import { acceptMessages, buildCallFailure, buildErrorTicket } from '../../fakes/expo-responses';
import { setUpProviderServer } from '../../fakes/provider-server';

const provider = setUpProviderServer(acceptMessages);
let sender;

beforeAll(() => {
  sender = createExpoPushSender({ EXPO_PUSH_BASE_URL: provider.url, EXPO_ACCESS_TOKEN: 'secret' });
});

function buildMessage(to, priority = 'normal') {
  return { to, title: 'Title', body: 'Body', data: { screen: 'BookingDetail', id: '1' }, priority };
}

const sendTo = (...tokens) => sender.sendMessages(tokens.map((token) => buildMessage(token)));

test('one message is sent as an array, with the access token', async () => {
  await sendTo('a');

  const [{ path, headers, text }] = provider.requests;
  expect([path, headers.authorization]).toEqual(['/--/api/v2/push/send', 'Bearer secret']);
  expect(JSON.parse(text)).toEqual([
    { ...buildMessage('a'), channelId: 'updates', sound: 'default', ttl: 86_400 },
  ]);
});

test('an urgent message uses the roadside channel and expires within the hour', async () => {
  await sender.sendMessages([buildMessage('a', 'high')]);

  expect(JSON.parse(provider.requests[0].text)).toMatchObject([
    { priority: 'high', channelId: 'roadside', ttl: 3600 },
  ]);
});

test.each([
  ['DeviceNotRegistered', 'device-not-registered'],
  ['MessageRateExceeded', 'deferred'],
  ['MessageTooBig', 'refused'],
  ['MismatchSenderId', 'refused'],
  ['InvalidCredentials', 'refused'],
])('the ticket error %s inside a 200 is %s', async (code, status) => {
  provider.respond = () => ({
    body: { data: [{ status: 'ok', id: 't' }, buildErrorTicket(code)] },
  });

  expect(await sendTo('a', 'b')).toMatchObject([{ status: 'accepted', ticketId: 't' }, { status }]);
});

test.each([
  [200, 'INTERNAL_SERVER_ERROR'],
  [401, 'UNAUTHORIZED'],
  [503, 'UNAVAILABLE'],
])('a %i with %s rejects, without the text that quotes a token', async (status, code) => {
  provider.respond = () => buildCallFailure(status, code);

  await expect(sendTo('a')).rejects.toThrow(new RegExp(`: Expo HTTP ${status}, ${code}$`));
});

test('a 429 is retried', async () => {
  provider.respond = (request) =>
    provider.requests.length === 1
      ? buildCallFailure(429, 'TOO_MANY_REQUESTS')
      : acceptMessages(request);

  expect(await sendTo('a')).toEqual([{ status: 'accepted', ticketId: 'a' }]);
});

test('a reply with too few tickets rejects', async () => {
  provider.respond = () => ({ body: { data: [] } });

  await expect(sendTo('a')).rejects.toThrow('1 ticket');
});

test('a silent service ends in a timeout', async () => {
  provider.respond = () => undefined;

  await expect(sendTo('a')).rejects.toMatchObject({ cause: { code: 'UND_ERR_HEADERS_TIMEOUT' } });
});

test('a message that fails the whole call does not block the others', async () => {
  provider.respond = (request) =>
    request.text.includes('foreign')
      ? buildCallFailure(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS')
      : acceptMessages(request);

  const results = await sendTo('a', 'b', 'foreign', 'c');

  expect(results.map((result) => result.ticketId ?? result.status)).toEqual([
    'a',
    'b',
    'refused',
    'c',
  ]);
});

test('an outage midway through a split batch defers only the unsent messages', async () => {
  const responders = [() => ({ status: 400 }), acceptMessages, () => ({ status: 503 })];
  provider.respond = (request) => responders.shift()(request);

  expect(await sendTo('a', 'b')).toMatchObject([{ status: 'accepted' }, { status: 'deferred' }]);
});

test("a token whose project refuses this server's access token does not block the others", async () => {
  const responders = [() => ({ status: 400 }), () => ({ status: 403 }), acceptMessages];
  provider.respond = (request) => responders.shift()(request);

  expect(await sendTo('foreign', 'b')).toMatchObject([
    { status: 'deferred' },
    { status: 'accepted' },
  ]);
});

test('receipts are returned by ticket id, without those not yet known', async () => {
  provider.respond = () => ({
    body: { data: { a: { status: 'ok' }, b: buildErrorTicket('DeviceNotRegistered') } },
  });

  const receipts = await sender.fetchReceipts(['a', 'b', 'c']);

  expect(provider.requests[0].path).toBe('/--/api/v2/push/getReceipts');
  expect(Object.fromEntries(receipts)).toEqual({
    a: { status: 'accepted', ticketId: 'a' },
    b: { status: 'device-not-registered' },
  });
});
