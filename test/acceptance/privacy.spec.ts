import { errors } from '@vos/domain/errors';
import { readFile } from 'node:fs/promises';
import { authStrings } from '../../mobile/src/features/auth/strings';
import { noticeStrings } from '../../mobile/src/features/privacy/notice-strings';
import { privacyStrings } from '../../mobile/src/features/privacy/strings';
import { profileStrings } from '../../mobile/src/features/profile/strings';
import { createRoadsideRequest, updateRoadsideRequest } from '../support/builders/roadside';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { describeInBothLanguages, expect, test } from './support/fixtures';

describeInBothLanguages((language) => {
  const t = privacyStrings[language];

  test('a customer downloads the data, deletes the account and reads the notice signed out', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    const vehicle = await createOwnedVehicle(backend, customer);
    const request = await createRoadsideRequest(customer, vehicle);
    await phone.signIn(customer);
    await phone.getTab(profileStrings[language]('title')).click();

    await phone.getButton(t('download')).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      phone.getButton(t('downloadSubmit')).click(),
    ]);
    expect(JSON.parse(await readFile(await download.path()))).toMatchObject({
      profile: { phone: customer.phone },
      vehicles: [{ vin: vehicle.vin }],
    });
    await phone.auditScreen('privacy-download');
    await phone.goBack();

    await phone.getButton(t('delete')).click();
    await expect(phone.getText(t('kept.warranty'))).toBeVisible();
    await phone.auditScreen('privacy-delete');
    await phone.getButton(t('delete')).click();
    await phone.getButton(t('deleteConfirm')).click();
    await expect(phone.getText(errors.DELETION_BLOCKED_BY_ROADSIDE[language])).toBeVisible();
    await phone.auditScreen('privacy-delete-blocked');

    await updateRoadsideRequest(backend, request, { status: 'RESOLVED' });
    await phone.getButton(t('deleteConfirm')).click();
    await expect(phone.getText(authStrings[language]('accountDeleted'))).toBeVisible();
    await phone.auditScreen('privacy-deleted');

    await phone.getButton(t('notice')).click();
    await expect(phone.getText(noticeStrings[language]('rights.title'))).toBeVisible();
    await phone.auditScreen('privacy-notice');
  });
});
