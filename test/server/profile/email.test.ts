import { confirmEmail, readLatestEmailCode } from '../../support/builders/profile';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
let customer;
let email;

beforeEach(async () => {
  customer = await signInCustomer(backend);
  email = `${customer.id}@example.com`;
});

async function requestCode() {
  await customer.post('/me/email/code', { email });
  return readLatestEmailCode(backend, email);
}

async function getStoredEmail() {
  return (await customer.get('/me')).body.email;
}

test('an address is not stored before it is confirmed', async () => {
  await requestCode();
  expect(await getStoredEmail()).toBeNull();
});

test('the mailed code confirms the address, however it is typed', async () => {
  await customer.post('/me/email', {
    email: ` ${email.toUpperCase()} `,
    code: await requestCode(),
  });
  expect(await getStoredEmail()).toBe(email);
});

test('a confirmation can be repeated after a lost reply', async () => {
  const body = { email, code: await requestCode() };
  await customer.post('/me/email', body);
  expect((await customer.post('/me/email', body)).status).toBe(200);
});

test('a wrong code keeps the previous address', async () => {
  await confirmEmail(backend, customer, `old-${email}`);
  const code = (await requestCode()) === '000000' ? '000001' : '000000';
  const { body } = await customer.post('/me/email', { email, code });
  expect(body).toMatchObject({ code: 'CODE_INCORRECT', attemptsLeft: 4 });
  expect(await getStoredEmail()).toBe(`old-${email}`);
});

test('a code confirms no other address', async () => {
  const code = await requestCode();
  const { body } = await customer.post('/me/email', { email: `other-${email}`, code });
  expect(body.code).toBe('CODE_EXPIRED');
});

test('a code works for no other customer', async () => {
  const otherCustomer = await signInCustomer(backend);
  const { body } = await otherCustomer.post('/me/email', { email, code: await requestCode() });
  expect(body.code).toBe('CODE_EXPIRED');
});

test("the mail is in the customer's current language", async () => {
  await customer.patch('/me', { language: 'hi' });
  await requestCode();
  expect(backend.mail.messages[0].subject).toContain('ई-मेल पते की पुष्टि करें');
});

test('a list of addresses is refused', async () => {
  const { body } = await customer.post('/me/email/code', { email: `${email}, b@example.com` });
  expect(body.code).toBe('EMAIL_INVALID');
});

test('a failed mail starts no resend wait', async () => {
  backend.mail.isDown = true;
  expect((await customer.post('/me/email/code', { email })).body.code).toBe('CODE_NOT_SENT');
  backend.mail.isDown = false;
  expect((await customer.post('/me/email/code', { email })).status).toBe(200);
});

test('a customer gets 10 codes a day over all addresses', async () => {
  const responses = await Promise.all(
    Array.from({ length: 11 }, (_, index) =>
      customer.post('/me/email/code', { email: `${index}-${email}` }),
    ),
  );
  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['RATE_LIMITED']);
});

test('an address can be removed', async () => {
  await confirmEmail(backend, customer, email);
  await customer.delete('/me/email');
  expect(await getStoredEmail()).toBeNull();
});
