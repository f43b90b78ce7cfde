import { maker } from '@vos/domain/maker';
import { updateStrings } from '../../mobile/src/features/app-config/strings';
import { authStrings } from '../../mobile/src/features/auth/strings';
import { commonStrings } from '../../mobile/src/i18n/common-strings';
import { describeInBothLanguages, expect, test } from './support/fixtures';

/** Launches the app with the `/app-config` of a server that needs a newer version. */
async function launchOutdatedApp({ phone, page, backend }) {
  const server = await backend.startAnotherServer({
    MINIMUM_APP_VERSION: '99.0.0',
    HELPLINE: '1800 000 0001',
  });
  const response = await page.request.get(`${server.url}/app-config`);
  await server.stop();
  await page.route('**/api/app-config', (route) => route.fulfill({ response }));
  await phone.launch();
  await expect(phone.getText(updateStrings[phone.language]('title'))).toBeVisible();
}

describeInBothLanguages((language) => {
  test("an outdated app still dials the server's helpline", async ({ phone, page, backend }) => {
    await launchOutdatedApp({ phone, page, backend });
    await phone.auditScreen('update-required');

    await phone.getButton(commonStrings[language]('callHelpline')).click();

    await expect(phone.getSystemToast()).toHaveText('Dialling 18000000001');
  });
});

test('an outdated app leads to its store page', async ({ phone, page, backend }) => {
  await launchOutdatedApp({ phone, page, backend });

  await phone.getButton('Update the app').click();

  await expect(phone.getSystemToast()).toContainText(`details?id=${maker.appId}`);
});

test('the app works again once the minimum version is lowered', async ({
  phone,
  page,
  backend,
}) => {
  await launchOutdatedApp({ phone, page, backend });
  await phone.waitUntilStored('99.0.0');

  await page.unroute('**/api/app-config');
  await phone.launch();

  await expect(phone.getField(authStrings.en('phoneLabel'))).toBeVisible();
});
