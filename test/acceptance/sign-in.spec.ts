import { errors } from '@vos/domain/errors';
import { maker } from '@vos/domain/maker';
import { authStrings } from '../../mobile/src/features/auth/strings';
import { createLinkedBooking } from '../support/builders/bookings';
import { generatePhone, readLatestCode } from '../support/customers';
import { describeInBothLanguages, expect, test } from './support/fixtures';

function getWrongCode(backend, number, attempt = 1) {
  return String((Number(readLatestCode(backend, number)) + attempt) % 1_000_000).padStart(6, '0');
}

test('acceptance check 1: a new user sees an empty Home', async ({ phone }) => {
  await phone.signIn({ phone: generatePhone() });

  await expect(phone.getText('No bookings or vehicles yet')).toBeVisible();
});

test('a wrong code shows "Code incorrect", and the fifth try can succeed', async ({
  phone,
  backend,
}) => {
  const number = generatePhone();
  await phone.launch();
  await phone.requestCode(number);
  await phone.getField('6-digit code').waitFor();

  for (const [index, remaining] of ['4 tries', '3 tries', '2 tries', '1 try'].entries()) {
    await phone.getField('6-digit code').fill(getWrongCode(backend, number, index + 1));
    await expect(phone.getText(`${remaining} left.`)).toBeVisible();
  }
  await expect(phone.getText('Code incorrect')).toBeVisible();
  await phone.getField('6-digit code').fill(readLatestCode(backend, number));

  await expect(phone.getTab('Home')).toBeVisible();
});

test('a new code can be requested after 30 s', async ({ phone, page, backend }) => {
  const number = generatePhone();
  await page.clock.install();
  await phone.launch();
  await phone.requestCode(number);
  await expect(phone.getButton('Send a new code')).toBeDisabled();

  backend.clock.advanceBy(30_000);
  await page.clock.fastForward(30_000);
  await phone.getButton('Send a new code').click();

  await expect.poll(() => backend.sms.messages.filter(({ to }) => to === number)).toHaveLength(2);
});

test('the language chosen on Sign-in applies to the screen and the SMS', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch();

  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await phone.getField('मोबाइल नंबर').fill(generatePhone());
  await phone.getButton('कोड भेजें').click();

  await expect(phone.getText('कोड डालें')).toBeVisible();
  expect(backend.sms.messages[0].text).toContain('साइन-इन कोड');
});

test('a server that never answers ends in "Can\'t sign in now, retry" after 10 s', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await page.route('**/api/auth/code', () => undefined);
  await phone.launch();
  await Promise.all([page.waitForRequest('**/api/auth/code'), phone.requestCode('9800000001')]);

  await page.clock.fastForward(10_000);

  await expect(phone.getText("Can't sign in now, retry")).toBeVisible({ timeout: 5000 });
  await expect(phone.getField('Mobile number')).toHaveValue('9800000001');
});

test('the helpline can be dialled offline, before any sign-in', async ({ phone }) => {
  await phone.goOffline();
  await phone.launch();

  await phone.getButton('Call helpline').click();

  await expect(phone.getSystemToast()).toHaveText(`Dialling ${maker.helpline}`);
});

test('a restart keeps the session and checks it with /me', async ({ phone, page, customer }) => {
  await phone.signIn(customer);
  await phone.waitUntilStored(customer.phone);

  const [response] = await Promise.all([page.waitForResponse('**/api/me'), phone.launch()]);

  expect(response.status()).toBe(200);
  await expect(phone.getTab('Home')).toBeVisible();
});

test('an unreachable server leaves the session and the cached data in place', async ({
  phone,
  page,
  backend,
  customer,
}) => {
  await createLinkedBooking(backend, customer);
  await phone.signIn(customer);
  await phone.waitUntilStored('hasPastBookings');

  await page.route('**/api/**', (route) => route.abort());
  await phone.launch();

  await expect(phone.getText(/^Last updated/)).toBeVisible();
  await expect(phone.getText('Shikhar')).toBeVisible();
});

test('a 401 returns to Sign-in and drops the cache', async ({ phone, page, backend, customer }) => {
  await page.routeWebSocket('**/api/live', () => undefined);
  await phone.signIn(customer);
  await phone.waitUntilStored(customer.phone);

  await backend.staff.query('UPDATE users SET phone = NULL WHERE id = $1', [customer.id]);
  await phone.launch();

  await expect(phone.getField('Mobile number')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await phone.readStoredFiles()))
    .not.toContain(customer.phone);
});

test('a reinstall starts signed out although the secure store kept the token', async ({
  phone,
  page,
  desk,
  customer,
}) => {
  await phone.signIn(customer);
  await page.goto(`${desk.url}/sms`);
  await page.evaluate(
    () =>
      new Promise(
        (resolve) => (indexedDB.deleteDatabase('keyval-store').onsuccess = () => resolve()),
      ),
  );

  await phone.launch();

  await expect(phone.getField('Mobile number')).toBeVisible();
});

describeInBothLanguages((language) => {
  const t = authStrings[language];

  test('each state of Sign-in is accessible', async ({ phone, backend }) => {
    const number = generatePhone();
    await phone.launch();
    await phone.getText(t('welcome')).waitFor();
    await phone.auditScreen('sign-in');

    await phone.requestCode('12345');
    await expect(phone.getText(errors.PHONE_INVALID[language])).toBeVisible();
    await phone.auditScreen('sign-in-invalid');

    await phone.requestCode(number);
    await phone.getField(t('codeLabel')).waitFor();
    await phone.getField(t('codeLabel')).fill(getWrongCode(backend, number));
    await expect(phone.getText(errors.CODE_INCORRECT[language])).toBeVisible();
    await phone.auditScreen('sign-in-code-incorrect');

    await phone.goOffline();
    await phone.getButton(t('signIn')).click();
    await expect(phone.getText(t('unreachable'))).toBeVisible();
    await phone.auditScreen('sign-in-offline');
  });
});
