import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend({ SMTP_URL: '' });

test('a server without SMTP_URL says that it sends no e-mail', async () => {
  const customer = await signInCustomer(backend);
  const { body } = await customer.post('/me/email/code', { email: 'asha@example.com' });
  expect(body.code).toBe('EMAIL_UNAVAILABLE');
});
