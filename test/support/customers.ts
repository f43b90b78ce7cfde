import { createApiClient } from './api-client';

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+9197${String(phoneCount).padStart(8, '0')}`;
}

export function readLatestCode(backend, phone) {
  return backend.sms.messages.find(({ to }) => to === phone)?.text.match(/\d{6}/)[0];
}

/** Signs in over HTTP, and returns the customer together with an API client that holds the token. */
export async function signInCustomer(backend, { phone = generatePhone(), language = 'en' } = {}) {
  const anonymous = createApiClient(backend.url);
  // Lifts the resend wait for a test that signs one number in twice.
  await backend.admin.query('DELETE FROM one_time_codes WHERE recipient = $1', [phone]);
  await anonymous.post('/auth/code', { phone, language });
  const { body } = await anonymous.post('/auth/session', {
    phone,
    language,
    code: readLatestCode(backend, phone),
  });
  return {
    id: body.user.id,
    phone,
    token: body.token,
    ...createApiClient(backend.url, body.token),
  };
}

/** Registers a push token, and returns a function that lists the pushes sent to it, newest first. */
export async function subscribeToPushes(
  backend,
  customer,
  pushToken = `push-token-${customer.id}`,
) {
  await customer.put('/me/push-token', { pushToken });
  return () => backend.push.messages.filter(({ to }) => to === pushToken);
}
