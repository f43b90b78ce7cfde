import { maker } from '@vos/domain/maker';
import { crashStrings } from '../../mobile/src/features/crash-reports/strings';
import { commonStrings } from '../../mobile/src/i18n/common-strings';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import { corruptStoredHome } from './support/stored-cache';

test.beforeEach(async ({ phone, customer }) => {
  await phone.signIn(customer);
  await corruptStoredHome(phone, customer);
});

describeInBothLanguages((language) => {
  test('the crash screen is accessible and dials the helpline offline', async ({ phone }) => {
    await phone.goOffline();
    await phone.launch();
    await phone.getText(crashStrings[language]('title')).waitFor();
    await phone.auditScreen('crash');

    await phone.getButton(commonStrings[language]('callHelpline')).click();
    await expect(phone.getSystemToast()).toHaveText(`Dialling ${maker.helpline}`);
  });
});

test('"Try again" recovers from a cache that crashes Home', async ({ phone }) => {
  await phone.launch();
  await phone.getButton('Try again').click();
  await expect(phone.getText('No bookings or vehicles yet')).toBeVisible();
});
