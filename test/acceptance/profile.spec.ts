import { errors } from '@vos/domain/errors';
import { accountStrings } from '../../mobile/src/features/account/strings';
import { authStrings } from '../../mobile/src/features/auth/strings';
import { profileStrings } from '../../mobile/src/features/profile/strings';
import { readLatestEmailCode } from '../support/builders/profile';
import { describeInBothLanguages, expect, test } from './support/fixtures';

describeInBothLanguages((language) => {
  const t = profileStrings[language];
  const auth = authStrings[language];

  test('each state of editing the profile is accessible', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    const email = `asha.kulkarni.${language}@example.com`;
    await phone.signIn(customer);
    await phone.getTab(t('title')).click();
    await phone.getButton(t('addName')).click();
    await phone.getButton(t('save')).click();
    await expect(phone.getText(t('nameEmpty'))).toBeVisible();
    await phone.auditScreen('profile-name');
    await phone.getField(t('nameLabel')).fill(' Asha  Kulkarni ');
    await phone.goBack();
    await expect(phone.getText(t('discardTitle'))).toBeVisible();
    await phone.auditScreen('profile-discard');
    await phone.getButton(t('keepEditing')).click();
    await phone.getButton(t('save')).click();

    await phone.getButton(t('addEmail')).click();
    await phone.getField(t('emailLabel')).fill('asha@example');
    await phone.getButton(auth('sendCode')).click();
    await expect(phone.getText(errors.EMAIL_INVALID[language])).toBeVisible();
    await phone.auditScreen('profile-email');
    await phone.getField(t('emailLabel')).fill(email);
    await phone.getButton(auth('sendCode')).click();
    await phone.getField(auth('codeLabel')).waitFor();
    await phone.auditScreen('profile-email-code');
    await phone.getField(auth('codeLabel')).fill(readLatestEmailCode(backend, email));
    await expect(phone.getButton('Asha Kulkarni')).toBeVisible();
    await phone.auditScreen('profile');

    await phone.getButton(email).click();
    await phone.getButton(t('removeEmail')).click();
    await phone.auditScreen('profile-email-remove');
    await phone.getButton(t('removeEmailConfirm')).click();
    await expect(phone.getText(t('emailIntro'))).toBeVisible();
    await phone.goBack();

    await phone.goOffline();
    await expect(page.getByRole('switch', { name: t('category.ORDER') })).toBeDisabled();
    await phone.auditScreen('profile-offline');
    await phone.getButton(accountStrings[language]('signOut')).click();
    await phone.auditScreen('profile-sign-out');
  });
});

test('quick changes of toggles and language show at once and are all saved', async ({
  phone,
  page,
  customer,
}) => {
  await phone.signIn(customer);
  await phone.getTab('Profile').click();
  await phone.getButton('Add your name').waitFor();
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route('**/api/me', (route) => released.then(() => route.continue()));

  await page.getByRole('switch', { name: 'Order and delivery' }).click();
  await expect(page.getByRole('switch', { name: 'Order and delivery' })).not.toBeChecked();
  await page.getByText('Roadside updates').click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(phone.getTab('प्रोफ़ाइल')).toBeVisible();
  releaseRequests();

  await expect
    .poll(async () => (await customer.get('/me')).body)
    .toMatchObject({ language: 'hi', mutedCategories: ['ORDER', 'ROADSIDE'] });
});
