import { normalizeClientAddress } from '@vos/server/http/client-address';
import { createApiClient } from '../../support/api-client';
import { generatePhone } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend({ CODES_PER_ADDRESS_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1' });

/** Requests a code once per `X-Forwarded-For` value, and returns the statuses. */
async function requestCodes(serverUrl, forwardedAddresses) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    const headers = { 'x-forwarded-for': address };
    const body = { phone: generatePhone() };
    statuses.push((await createApiClient(serverUrl).post('/auth/code', body, headers)).status);
  }
  return statuses;
}

test.each([
  ['two clients have separate limits', ['192.0.2.1', '192.0.2.2'], [200, 200]],
  ['a client cannot prepend an address', ['192.0.2.3', '192.0.2.4, 192.0.2.3'], [200, 429]],
  ['one IPv6 /64 shares a limit', ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'], [200, 429]],
  ['two IPv6 /64s have separate limits', ['2001:db8:0:2::1', '2001:db8:0:3::1'], [200, 200]],
])('behind a trusted proxy, %s', async (_, addresses, expectedStatuses) => {
  expect(await requestCodes(backend.url, addresses)).toEqual(expectedStatuses);
});

test('X-Forwarded-For is ignored by default', async () => {
  const server = await backend.startAnotherServer({ TRUSTED_PROXIES: '' });

  const statuses = await requestCodes(server.url, ['192.0.2.8', '192.0.2.9']);
  await server.stop();

  expect(statuses).toEqual([200, 429]);
});

test.each([
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:DB8::1:2:3:4', '2001:db8::/64'],
  ['2001:db8::1%eth-0', '2001:db8::/64'],
])('%s counts as %s', (address, expectedKey) => {
  expect(normalizeClientAddress(address)).toBe(expectedKey);
});
