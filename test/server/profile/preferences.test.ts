import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
let customer;

beforeEach(async () => {
  customer = await signInCustomer(backend);
});

test('a pasted name is stored on one line', async () => {
  await customer.patch('/me', { name: '  आशा \n  Kulkarni ' });
  expect((await customer.get('/me')).body.name).toBe('आशा Kulkarni');
});

test('a change leaves the other fields as they were', async () => {
  await customer.patch('/me', { name: 'Asha', mutedCategories: ['ORDER'] });
  expect((await customer.patch('/me', { language: 'hi' })).body).toMatchObject({
    name: 'Asha',
    language: 'hi',
    mutedCategories: ['ORDER'],
  });
});

test('the e-mail address and the phone cannot be set directly', async () => {
  const { body } = await customer.patch('/me', { email: 'a@example.com', phone: '+919800000001' });
  expect(body).toMatchObject({ email: null, phone: customer.phone });
});

test.each([
  { name: 'a'.repeat(101) },
  { name: 'a\0' },
  { language: 'fr' },
  { mutedCategories: ['OFFERS'] },
])('%j is refused', async (changes) => {
  expect((await customer.patch('/me', changes)).status).toBe(400);
});
