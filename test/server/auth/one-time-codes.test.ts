import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@vos/domain/values/duration';
import { createApiClient } from '../../support/api-client';
import { generatePhone, readLatestCode, signInCustomer } from '../../support/customers';
import { runWithFailingWrites } from '../../support/database-faults';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

const requestCode = (phone, language) =>
  createApiClient(backend.url).post('/auth/code', { phone, language });
const submitCode = (phone, code) =>
  createApiClient(backend.url).post('/auth/session', { phone, code });

async function issueCode() {
  const phone = generatePhone();
  await requestCode(phone);
  const code = readLatestCode(backend, phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function requestCodesAtInterval(phone, count, intervalMs) {
  const statuses = [];
  for (let index = 0; index < count; index += 1) {
    statuses.push((await requestCode(phone)).status);
    backend.clock.advanceBy(intervalMs);
  }
  return statuses;
}

describe('submitting a code', () => {
  test('the code in the SMS signs a new customer in, with an empty name', async () => {
    const { phone, code } = await issueCode();

    const { body } = await submitCode(phone, code);

    expect((await createApiClient(backend.url, body.token).get('/me')).body).toMatchObject({
      phone,
      name: '',
    });
  });

  test('a code that starts with 0 is accepted', async () => {
    let issued = await issueCode();
    while (!issued.code.startsWith('0')) issued = await issueCode();

    expect((await submitCode(issued.phone, issued.code)).status).toBe(200);
  });

  test('a code typed in Devanagari digits is accepted', async () => {
    const { phone, code } = await issueCode();

    expect(
      (
        await submitCode(
          phone,
          code.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]),
        )
      ).status,
    ).toBe(200);
  });

  test('a wrong code is 422 and reports the attempts left', async () => {
    const { phone, wrongCode } = await issueCode();

    expect(await submitCode(phone, wrongCode)).toMatchObject({
      status: 422,
      body: { code: 'CODE_INCORRECT', title: 'Code incorrect', attemptsLeft: 4 },
    });
  });

  test.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 422 },
  ])(
    'after $failureCount wrong attempts the right code gets $expectedStatus',
    async ({ failureCount, expectedStatus }) => {
      const { phone, code, wrongCode } = await issueCode();
      for (let index = 0; index < failureCount; index += 1) await submitCode(phone, wrongCode);

      expect((await submitCode(phone, code)).status).toBe(expectedStatus);
    },
  );

  test('of 20 parallel attempts, 5 are evaluated', async () => {
    const { phone, wrongCode } = await issueCode();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => submitCode(phone, wrongCode)),
    );

    expect(responses.filter(({ body }) => body.code === 'CODE_INCORRECT')).toHaveLength(5);
  });

  test('a code works once, even in parallel', async () => {
    const { phone, code } = await issueCode();

    const responses = await Promise.all([submitCode(phone, code), submitCode(phone, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('a sign-in that fails in the database leaves its code usable', async () => {
    const { phone, code } = await issueCode();
    const failed = await runWithFailingWrites(backend, 'sessions', () => submitCode(phone, code));

    expect([failed.status, (await submitCode(phone, code)).status]).toEqual([500, 200]);
  });

  test('a code expires after 5 minutes', async () => {
    const { phone, code } = await issueCode();
    backend.clock.advanceBy(5 * MINUTE_MS);

    expect((await submitCode(phone, code)).body.code).toBe('CODE_EXPIRED');
  });

  test('a stored code is useless without CODE_HASH_KEY', async () => {
    const { phone, code } = await issueCode();
    const otherServer = await backend.startAnotherServer({
      CODE_HASH_KEY: 'another key of thirty-two characters',
    });

    const { body } = await createApiClient(otherServer.url).post('/auth/session', { phone, code });
    await otherServer.stop();

    expect(body.code).toBe('CODE_INCORRECT');
  });

  test('two spellings of a number are one customer', async () => {
    const customer = await signInCustomer(backend, { phone: '+919800000001' });
    backend.clock.advanceBy(MINUTE_MS);
    await requestCode('098000-00001');

    const { body } = await submitCode('९८०००००००१', readLatestCode(backend, customer.phone));

    expect(body.user.id).toBe(customer.id);
  });
});

describe('requesting a code', () => {
  test('the SMS is in the requested language', async () => {
    await requestCode(generatePhone(), 'hi');

    expect(backend.sms.messages[0].text).toContain('साइन-इन कोड');
  });

  test('a foreign number gets no code', async () => {
    expect(await requestCode('+447400123456')).toMatchObject({
      status: 422,
      body: { code: 'PHONE_INVALID' },
    });
  });

  test('a resend is allowed after 30 s and no sooner', async () => {
    backend.clock.freezeAt(Date.now());

    expect(await requestCodesAtInterval(generatePhone(), 3, 15 * SECOND_MS)).toEqual([
      200, 429, 200,
    ]);
  });

  test('of 10 parallel requests, one sends an SMS', async () => {
    const phone = generatePhone();

    await Promise.all(Array.from({ length: 10 }, () => requestCode(phone)));

    expect(backend.sms.messages.filter(({ to }) => to === phone)).toHaveLength(1);
  });

  test('a number gets 5 codes an hour', async () => {
    expect(await requestCodesAtInterval(generatePhone(), 6, MINUTE_MS)).toEqual([
      ...Array(5).fill(200),
      429,
    ]);
  });

  test('a number gets 10 codes a day', async () => {
    expect(await requestCodesAtInterval(generatePhone(), 11, HOUR_MS)).toEqual([
      ...Array(10).fill(200),
      429,
    ]);
  });

  test.each(['CODES_PER_ADDRESS_PER_HOUR', 'CODES_PER_HOUR'])(
    '%s caps codes across numbers',
    async (setting) => {
      await requestCode(generatePhone());
      const cappedServer = await backend.startAnotherServer({ [setting]: '1' });

      const { body } = await createApiClient(cappedServer.url).post('/auth/code', {
        phone: generatePhone(),
      });
      await cappedServer.stop();

      expect(body.code).toBe('RATE_LIMITED');
    },
  );

  test('a failed SMS starts no wait', async () => {
    const phone = generatePhone();
    backend.sms.isDown = true;
    const failed = await requestCode(phone);
    backend.sms.isDown = false;

    expect([failed.status, (await requestCode(phone)).status]).toEqual([503, 200]);
  });

  test('a failed SMS does not count toward the overall cap', async () => {
    await backend.admin.query('DELETE FROM rate_limit_counters');
    const cappedServer = await backend.startAnotherServer({ CODES_PER_HOUR: '1' });
    const client = createApiClient(cappedServer.url);
    backend.sms.isDown = true;
    await client.post('/auth/code', { phone: generatePhone() });
    backend.sms.isDown = false;

    const { status } = await client.post('/auth/code', { phone: generatePhone() });
    await cappedServer.stop();

    expect(status).toBe(200);
  });

  test('the reply does not reveal whether the number is known', async () => {
    const customer = await signInCustomer(backend);
    backend.clock.advanceBy(MINUTE_MS);

    const known = await requestCode(customer.phone);
    const unknown = await requestCode(generatePhone());

    expect({ ...known.body, phone: '' }).toEqual({ ...unknown.body, phone: '' });
  });
});
