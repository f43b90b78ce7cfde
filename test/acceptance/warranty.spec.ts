import { readFile } from 'node:fs/promises';
import {
  createVehicleWithPlan,
  listPurchases,
  runSettlementJob,
  updatePlan,
} from '../support/builders/warranty';
import { expect, test } from './support/fixtures';
import {
  buyWithCard,
  getBuyButton,
  getPayButton,
  openVehicle,
  submitCard,
} from './support/warranty';

test('acceptance check 11: a 2-year plan paid by test card is ACTIVE with its certificate and dates', async ({
  phone,
  page,
  backend,
  customer,
}) => {
  const { vehicle } = await createVehicleWithPlan(
    backend,
    customer,
    { delivered_on: '2025-03-15' },
    { max_vehicle_age_days: 10_000 },
  );
  await openVehicle(phone, customer, vehicle);

  await buyWithCard(phone, 'approved');

  await expect(phone.getText('Extended warranty is active')).toBeVisible();
  const [purchase] = await listPurchases(backend, vehicle);
  expect(purchase.status).toBe('ACTIVE');
  await expect(phone.getText(purchase.certificate_no)).toBeVisible();
  await expect(phone.getText('16 Mar 2028')).toBeVisible();
  await expect(phone.getText('16 Mar 2030')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.getButton('Open or share certificate').click(),
  ]);
  expect(download.suggestedFilename()).toBe(`${purchase.certificate_no}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);

  await phone.goBack();
  await expect(phone.getText(`Certificate ${purchase.certificate_no}`)).toBeVisible();
  await expect(phone.getText('16 Mar 2028 to 16 Mar 2030')).toBeVisible();
  await expect(getBuyButton(phone)).toBeHidden();
});

test('acceptance check 12: a declined purchase is FAILED and the plan can be bought again', async ({
  phone,
  backend,
  customer,
}) => {
  const { vehicle } = await createVehicleWithPlan(backend, customer);
  await openVehicle(phone, customer, vehicle);

  await buyWithCard(phone, 'declined');
  await expect(phone.getText('Payment failed')).toBeVisible();
  await phone.goBack();
  await buyWithCard(phone, 'approved');

  await expect(phone.getText('Extended warranty is active')).toBeVisible();
  expect(await listPurchases(backend, vehicle)).toMatchObject([
    { status: 'FAILED' },
    { status: 'ACTIVE' },
  ]);
});

test('a payment whose answer is lost is activated by polling', async ({
  phone,
  backend,
  customer,
}) => {
  const { vehicle } = await createVehicleWithPlan(backend, customer);
  await openVehicle(phone, customer, vehicle);

  await buyWithCard(phone, 'responseLost');

  await expect(phone.getText('Extended warranty is active')).toBeVisible();
});

test('a late payment shows as pending after 60 s, until the job settles it', async ({
  phone,
  page,
  backend,
  customer,
}) => {
  const { vehicle } = await createVehicleWithPlan(backend, customer);
  await page.clock.install();
  await openVehicle(phone, customer, vehicle);
  await Promise.all([page.waitForResponse('**/confirm'), buyWithCard(phone, 'paidLate')]);
  await expect(phone.getText('Checking your payment')).toBeVisible();

  await page.clock.fastForward(60_000);
  await expect(phone.getText('Payment status pending')).toBeVisible();
  await phone.launch({ screen: 'VehicleDetail', id: vehicle.id });
  await expect(phone.getButton('Payment status pending')).toBeVisible();

  backend.payments.ledger.captureLateCharges();
  await runSettlementJob(backend);
  await expect(phone.getText(/^Certificate EW-/)).toBeVisible();
  await expect(phone.getText('Payment status pending')).toBeHidden();
});

test('a purchase interrupted by a restart of the app is resumed', async ({
  phone,
  backend,
  customer,
}) => {
  const { vehicle } = await createVehicleWithPlan(backend, customer);
  await openVehicle(phone, customer, vehicle);
  await getBuyButton(phone).click();
  await phone.getField('Odometer reading').fill('१२,५०० km');
  await getPayButton(phone).click();
  await expect(phone.getField('Card number')).toBeVisible();

  await phone.launch({ screen: 'VehicleDetail', id: vehicle.id });
  await phone.getButton('Payment status pending').click();
  await getPayButton(phone).click();
  await submitCard(phone, 'approved');

  await expect(phone.getText('Extended warranty is active')).toBeVisible();
  expect(await listPurchases(backend, vehicle)).toMatchObject([
    { status: 'ACTIVE', odometer_km: 12_500 },
  ]);
});

test('the buyer is asked again when the price has changed', async ({
  phone,
  page,
  backend,
  customer,
}) => {
  const { vehicle, plan } = await createVehicleWithPlan(backend, customer);
  await openVehicle(phone, customer, vehicle);
  await getBuyButton(phone).click();
  await page.route('**/api/warranty-purchases', async (route) => {
    await updatePlan(backend, plan, 'price = 2600000');
    await route.continue();
  });

  await getPayButton(phone).click();

  await expect(phone.getText(/The price of this plan has changed/)).toBeVisible();
  await getPayButton(phone, 2_600_000).click();
  await expect(phone.getButton('Charge ₹26,000')).toBeVisible();
});
