import { createMsg91SmsSender } from '@vos/server/adapters/msg91-sms-sender';
import { createTwilioSmsSender } from '@vos/server/adapters/twilio-sms-sender';
import { setUpProviderServer } from '../../fakes/provider-server';

const SMS = { phone: '+919800000001', code: '012345', language: 'en' };

const provider = setUpProviderServer(({ path }) =>
  path.includes('flow')
    ? { body: { type: 'success', message: '5762846b4f8d285d378b4567' } }
    : { status: 201, body: { sid: 'SM1', status: 'queued', error_code: null } },
);

function sendWithMsg91(sms = SMS) {
  return createMsg91SmsSender({
    MSG91_BASE_URL: `${provider.url}/`,
    MSG91_AUTH_KEY: 'auth-key',
    MSG91_TEMPLATE_ID_EN: 'english-template',
    MSG91_TEMPLATE_ID_HI: 'hindi-template',
  }).sendCode(sms);
}

function sendWithTwilio(sms = SMS, from = 'TARANG') {
  return createTwilioSmsSender({
    TWILIO_BASE_URL: provider.url,
    TWILIO_ACCOUNT_SID: 'AC1',
    TWILIO_AUTH_TOKEN: 'auth-token',
    TWILIO_FROM: from,
  }).sendCode(sms);
}

describe('MSG91', () => {
  test('gets the key, the template, the number without a plus, and the code as text', async () => {
    await sendWithMsg91();

    const [{ path, headers, text }] = provider.requests;
    expect([path, headers.authkey]).toEqual(['/api/v5/flow/', 'auth-key']);
    expect(JSON.parse(text)).toMatchObject({
      template_id: 'english-template',
      recipients: [{ mobiles: '919800000001', code: '012345' }],
    });
  });

  test('gets the Hindi template for a Hindi reader', async () => {
    await sendWithMsg91({ ...SMS, language: 'hi' });

    expect(JSON.parse(provider.requests[0].text).template_id).toBe('hindi-template');
  });

  test('an error inside a 200 rejects, without the text that quotes the number', async () => {
    provider.respond = () => ({ body: { type: 'error', message: 'Invalid mobile 919800000001' } });

    await expect(sendWithMsg91()).rejects.toThrow(/: MSG91 HTTP 200$/);
  });
});

describe('Twilio', () => {
  const readForm = () => Object.fromEntries(new URLSearchParams(provider.requests[0].text));

  test("is called at the account's address with Basic authentication", async () => {
    await sendWithTwilio();

    expect(provider.requests[0]).toMatchObject({
      path: '/2010-04-01/Accounts/AC1/Messages.json',
      headers: { authorization: `Basic ${btoa('AC1:auth-token')}` },
    });
  });

  test("gets a text in the customer's language that expires with the code", async () => {
    await sendWithTwilio({ ...SMS, language: 'hi' });

    expect(readForm()).toEqual({
      To: '+919800000001',
      From: 'TARANG',
      Body: expect.stringMatching(/^012345 आपका/),
      ValidityPeriod: '300',
    });
  });

  test('gets a messaging service in its own field', async () => {
    const serviceSid = `MG${'0'.repeat(32)}`;

    await sendWithTwilio(SMS, serviceSid);

    expect(readForm().MessagingServiceSid).toBe(serviceSid);
  });

  test("a refusal keeps Twilio's error code for the log", async () => {
    provider.respond = () => ({ status: 400, body: { code: 21408, status: 400, message: 'No' } });

    await expect(sendWithTwilio()).rejects.toMatchObject({ code: 'Twilio HTTP 400, error 21408' });
  });

  test.each(['failed', 'undelivered'])('the status %s inside a 201 rejects', async (status) => {
    provider.respond = () => ({ status: 201, body: { status, error_code: 30008 } });

    await expect(sendWithTwilio()).rejects.toThrow('30008');
  });
});

describe.each([
  ['MSG91', sendWithMsg91],
  ['Twilio', sendWithTwilio],
])('%s', (_, sendCode) => {
  test.each([200, 401, 429, 500, 503])('a %i error page rejects after one call', async (status) => {
    provider.respond = () => ({ status, body: '<html>Error</html>' });

    await expect(sendCode()).rejects.toThrow(`HTTP ${status}`);
    expect(provider.requests).toHaveLength(1);
  });

  test('a redirect is not followed', async () => {
    provider.respond = () => ({ status: 307, headers: { location: `${provider.url}/other` } });

    await expect(sendCode()).rejects.toThrow();
    expect(provider.requests).toHaveLength(1);
  });
});

test('a silent provider ends in a timeout', async () => {
  provider.respond = () => undefined;

  const results = await Promise.allSettled([sendWithMsg91(), sendWithTwilio()]);

  expect(results.map(({ reason }) => reason.name)).toEqual(['TimeoutError', 'TimeoutError']);
});
