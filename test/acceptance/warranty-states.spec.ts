import { purchaseStrings } from '../../mobile/src/features/warranty/purchase-strings';
import { warrantyStrings } from '../../mobile/src/features/warranty/strings';
import { commonStrings } from '../../mobile/src/i18n/common-strings';
import {
  buyPlan,
  chargeCard,
  createPlan,
  createPurchase,
  createVehicleWithPlan,
  runSettlementJob,
} from '../support/builders/warranty';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import { getBuyButton, getPayButton, openVehicle, submitCard } from './support/warranty';

describeInBothLanguages((language) => {
  const t = warrantyStrings[language];
  const purchaseText = purchaseStrings[language];
  const common = commonStrings[language];

  test('each state of buying a plan is accessible', async ({ phone, backend, customer }) => {
    const { vehicle } = await createVehicleWithPlan(
      backend,
      customer,
      {},
      {
        covered_parts: '{ENGINE,TRANSMISSION,ELECTRICAL,STEERING,SUSPENSION,AIR_CONDITIONING}',
      },
    );
    await createPlan(backend, {
      model: vehicle.model,
      years: 1,
      km_limit: 125_000,
      price: 1_399_900,
    });
    await openVehicle(phone, customer, vehicle);
    await expect(getBuyButton(phone)).toBeVisible();
    await phone.auditScreen('warranty-plans');

    await getBuyButton(phone).click();
    await phone.getField(t('odometerLabel')).fill('80,001');
    await getPayButton(phone).click();
    const distance = common('kilometres', { distance: '80,000' });
    await expect(phone.getText(t('odometerTooHigh', { distance }))).toBeVisible();
    await phone.auditScreen('warranty-checkout');

    await phone.getField(t('odometerLabel')).fill('12,000');
    await getPayButton(phone).click();
    await expect(phone.getField('Card number')).toBeVisible();
    await phone.auditScreen('warranty-card-form');
    await submitCard(phone, 'declined');
    await expect(phone.getText(purchaseText('status.FAILED'))).toBeVisible();
    await phone.auditScreen('warranty-failed');

    await phone.getButton(common('retry')).click();
    await getPayButton(phone).click();
    await submitCard(phone, 'paidLate');
    await expect(phone.getText(purchaseText('checking'))).toBeVisible();
    await phone.auditScreen('warranty-checking');

    backend.payments.ledger.captureLateCharges();
    await expect(phone.getText(purchaseText('status.ACTIVE'))).toBeVisible();
    await phone.auditScreen('warranty-active');
  });

  test('each state of a cancelled and refunded purchase is accessible', async ({
    phone,
    backend,
    customer,
  }) => {
    const { vehicle, order } = await createVehicleWithPlan(backend, customer);
    await chargeCard(backend, await createPurchase(customer, order), 'paidLate');
    await openVehicle(phone, customer, vehicle);
    await phone.getButton(purchaseText('status.PENDING')).click();
    await expect(getPayButton(phone)).toBeVisible();
    await phone.auditScreen('warranty-pending');

    await phone.getButton(purchaseText('cancel')).click();
    await phone.auditScreen('warranty-cancel');
    await phone.getButton(purchaseText('cancelConfirm')).click();
    await expect(phone.getText(purchaseText('status.FAILED'))).toBeVisible();

    await buyPlan(backend, customer, order);
    backend.payments.ledger.captureLateCharges();
    await runSettlementJob(backend);
    await expect(phone.getText(purchaseText('status.REFUNDED'))).toBeVisible();
    await phone.auditScreen('warranty-refunded');

    await phone.launch({ screen: 'VehicleDetail', id: vehicle.id });
    await expect(phone.getButton(purchaseText('status.REFUNDED'))).toBeVisible();
    await phone.auditScreen('warranty-covered');
  });

  test('each state of a plan that cannot be bought is accessible', async ({
    phone,
    backend,
    customer,
  }) => {
    const { vehicle } = await createVehicleWithPlan(backend, customer);
    await openVehicle(phone, customer, vehicle);
    await getBuyButton(phone).click();
    await phone.goOffline();
    await expect(getPayButton(phone)).toBeDisabled();
    await phone.auditScreen('warranty-offline');

    await backend.staff.query(`UPDATE vehicles SET delivered_on = '2019-06-10' WHERE id = $1`, [
      vehicle.id,
    ]);
    await phone.goOnline();
    await expect(phone.getText(t('planUnavailable'))).toBeVisible();
    await phone.auditScreen('warranty-unavailable');

    await phone.goBack();
    await expect(phone.getText(t('noOffer.VEHICLE_TOO_OLD'))).toBeVisible();
    await phone.auditScreen('warranty-too-old');
  });
});
