import { errors } from '@vos/domain/errors';
import { maker } from '@vos/domain/maker';
import { statusStrings } from '../../mobile/src/features/roadside/status-strings';
import { roadsideStrings } from '../../mobile/src/features/roadside/strings';
import { commonStrings } from '../../mobile/src/i18n/common-strings';
import { listRoadsideRows, NEAR_LONAVALA } from '../support/builders/roadside';
import { createCentre } from '../support/builders/service';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { describeInBothLanguages, expect, test } from './support/fixtures';

const ROADSIDE_RED = 'rgb(200, 32, 26)';
const DARK_ROADSIDE_RED = 'rgb(208, 43, 36)';

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: NEAR_LONAVALA.lat, longitude: NEAR_LONAVALA.lng },
});

let vehicle;

test.beforeEach(async ({ backend, customer }) => {
  vehicle = await createOwnedVehicle(backend, customer);
});

async function openHome(phone, customer) {
  await phone.signIn(customer);
  await phone.getText(vehicle.reg_no).waitFor();
}

async function openLocatedSheet(phone) {
  await phone.getButton('Roadside assistance').click();
  await phone.getText('Near Lonavala, Maharashtra').waitFor();
}

async function expectHelplineToDial(phone) {
  await phone.getButton('Call helpline').click();
  await expect(phone.getSystemToast()).toHaveText(`Dialling ${maker.helpline}`);
}

test('acceptance check 9: a request is OPEN, and a second one is blocked', async ({
  phone,
  backend,
  customer,
}) => {
  await openHome(phone, customer);
  await openLocatedSheet(phone);
  await phone.getButton('Request help').click();
  await expect(phone.getText('Open')).toBeVisible();

  await phone.goBack();
  await openLocatedSheet(phone);
  await phone.getButton('Request help').click();

  await expect(phone.getText(errors.ROADSIDE_REQUEST_EXISTS.en)).toBeVisible();
  expect(await listRoadsideRows(backend, vehicle)).toMatchObject([
    { status: 'OPEN', issue: 'BREAKDOWN', ...NEAR_LONAVALA },
  ]);
});

test('acceptance check 10: offline, only "Call helpline" is offered', async ({
  phone,
  page,
  customer,
}) => {
  await openHome(phone, customer);
  await phone.goOffline();

  await openLocatedSheet(phone);

  await expect(page.getByRole('button').filter({ hasText: /./ })).toHaveText(['Call helpline']);
  await expect(phone.getText(vehicle.reg_no)).toBeVisible();
  await expect(phone.getText('18.76000, 73.43000')).toBeVisible();
  await expectHelplineToDial(phone);
});

test('offline with nothing cached, the owner has a position and can call', async ({
  phone,
  page,
  customer,
}) => {
  await page.route(/\/api\/(home|vehicles)/, (route) => route.abort());
  await phone.signIn(customer);
  await phone.goOffline();
  await phone.launch();

  await openLocatedSheet(phone);

  await expect(phone.getButton('Request help')).toBeHidden();
  await expectHelplineToDial(phone);
});

describeInBothLanguages((language) => {
  const t = roadsideStrings[language];

  test('with a position that never arrives, a landmark brings help', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    await createCentre(backend, { name: 'Tarang Service Hinjewadi' });
    await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => undefined));
    await openHome(phone, customer);
    await phone.getButton(t('title')).click();

    await phone.getField(t('landmark')).fill('hinjewadi');
    await expect(
      page.getByRole('radio', { name: 'Tarang Service Hinjewadi' }).first(),
    ).toBeVisible();
    await phone.getField(t('landmark')).fill('Blue dhaba after the tunnel');
    await expect(phone.getButton(commonStrings[language]('callHelpline'))).toHaveCSS(
      'background-color',
      language === 'hi' ? DARK_ROADSIDE_RED : ROADSIDE_RED,
    );
    await phone.auditScreen('roadside-locating');
    await phone.getButton(t('requestHelp')).click();

    await expect(phone.getText(statusStrings[language]('OPEN.label'))).toBeVisible();
    expect(await listRoadsideRows(backend, vehicle)).toMatchObject([
      { lat: null, landmark: 'Blue dhaba after the tunnel' },
    ]);
  });
});

for (const [lostPart, savedCount] of [
  ['request', 0],
  ['reply', 1],
]) {
  test(`a lost ${lostPart} is unconfirmed until a retry, and one record results`, async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    let isLossy = true;
    await page.route('**/api/roadside-requests', async (route) => {
      if (!isLossy) return route.continue();
      if (lostPart === 'reply') await route.fetch();
      await route.abort();
    });
    await openHome(phone, customer);
    await openLocatedSheet(phone);
    await phone.getButton('Request help').click();

    await expect(phone.getText('Help is not confirmed')).toBeVisible();
    await expect(phone.getButton('Call helpline')).toHaveCSS('background-color', ROADSIDE_RED);
    expect(await listRoadsideRows(backend, vehicle)).toHaveLength(savedCount);

    isLossy = false;
    await expect(phone.getText('Open')).toBeVisible();
    await expect(phone.getText(errors.ROADSIDE_REQUEST_EXISTS.en)).toBeHidden();
    expect(await listRoadsideRows(backend, vehicle)).toHaveLength(1);
  });
}

test('help can be requested while every other call fails', async ({ phone, page, customer }) => {
  await openHome(phone, customer);
  await phone.waitUntilStored(vehicle.reg_no);
  await page.route(/\/api\/(?!roadside-requests$)/, (route) => route.abort());
  await phone.launch();
  await phone.getText("Can't reach our server").waitFor();
  await openLocatedSheet(phone);

  await phone.getButton('Request help').click();

  await expect(phone.getText('Open')).toBeVisible();
});

test('an expired token leads to Sign-in, where the owner can call', async ({
  phone,
  page,
  backend,
  customer,
}) => {
  await page.route('**/api/roadside-requests', async (route) => {
    await backend.admin.query(
      `UPDATE sessions SET expires_at = now() - interval '1 day' WHERE user_id = $1`,
      [customer.id],
    );
    await route.continue();
  });
  await openHome(phone, customer);
  await openLocatedSheet(phone);

  await phone.getButton('Request help').click();

  await expect(phone.getText(errors.UNAUTHENTICATED.en)).toBeVisible();
  await expectHelplineToDial(phone);
  expect(await listRoadsideRows(backend, vehicle)).toEqual([]);
});
