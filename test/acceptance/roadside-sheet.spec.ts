import {
  listRoadsideRows,
  NEAR_LONAVALA,
  updateRoadsideRequest,
} from '../support/builders/roadside';
import { createOwnedVehicle, resellVehicle } from '../support/builders/vehicles';
import { expect, test } from './support/fixtures';

const BUYER_PHONE = '+919811111111';

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: NEAR_LONAVALA.lat, longitude: NEAR_LONAVALA.lng },
});

let vehicle;

test.beforeEach(async ({ phone, page, backend, customer }) => {
  vehicle = await createOwnedVehicle(backend, customer);
  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const getCurrentPosition = geolocation.getCurrentPosition.bind(geolocation);
    window.positionRequestCount = 0;
    geolocation.getCurrentPosition = (...parameters) => {
      window.positionRequestCount += 1;
      getCurrentPosition(...parameters);
    };
  });
  await phone.signIn(customer);
  await page.getByText('What happened?').waitFor({ state: 'attached' });
});

async function requestHelp(phone) {
  await phone.getButton('Roadside assistance').click();
  await phone.getText('Near Lonavala, Maharashtra').waitFor();
  await phone.getButton('Request help').click();
  await phone.getText('Open').waitFor();
}

test('the sheet that is rendered in advance locates the phone only once it opens', async ({
  phone,
  page,
}) => {
  const readRequestCount = () => page.evaluate(() => window.positionRequestCount);
  await expect(page.getByText('What happened?')).toBeHidden();
  expect(await readRequestCount()).toBe(0);

  await phone.getButton('Roadside assistance').click();

  await expect.poll(readRequestCount).toBe(1);
});

test('the open sheet hides Home and the tabs from a screen reader', async ({ phone }) => {
  await phone.getButton('Roadside assistance').click();

  await expect(phone.getTab('Home')).toBeHidden();
  await expect(phone.getButton('Roadside assistance')).toBeHidden();
});

test('closing the sheet discards its answers', async ({ phone, page }) => {
  await phone.getButton('Roadside assistance').click();
  await page.getByRole('radio', { name: 'Flat tyre' }).click();
  await phone.getButton('Close').click();

  await phone.getButton('Roadside assistance').click();

  await expect(page.getByRole('radio', { name: 'Breakdown' })).toBeChecked();
});

test('a second request in one launch is not a replay of the first', async ({ phone, backend }) => {
  await requestHelp(phone);
  const [firstRequest] = await listRoadsideRows(backend, vehicle);
  await updateRoadsideRequest(backend, firstRequest, { status: 'RESOLVED' });
  await phone.goBack();

  await requestHelp(phone);

  const rows = await listRoadsideRows(backend, vehicle);
  expect(rows).toMatchObject([{ status: 'RESOLVED' }, { status: 'OPEN' }]);
});

test('the request is for the vehicle that is owned when the sheet opens', async ({
  phone,
  backend,
  customer,
}) => {
  await resellVehicle(backend, vehicle, BUYER_PHONE);
  const newVehicle = await createOwnedVehicle(backend, customer);
  await phone.getText(newVehicle.reg_no).waitFor();

  await requestHelp(phone);

  expect(await listRoadsideRows(backend, newVehicle)).toHaveLength(1);
});

test('the sheet opens in a language that was chosen after it was rendered', async ({
  phone,
  page,
}) => {
  await phone.getTab('Profile').click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await phone.getTab('होम').click();

  await phone.getButton('रोडसाइड मदद').click();

  await expect(page.getByRole('dialog')).toContainText('क्या हुआ है?');
  await expect(page.getByRole('dialog')).not.toContainText(/What|Call|Request|Flat tyre/);
});
