import { formatPaise } from '@vos/domain/values/money';
import { TEST_CARDS } from '../../../dev/payments/test-cards';
import { warrantyStrings } from '../../../mobile/src/features/warranty/strings';
import { PLAN_PRICE } from '../../support/builders/warranty';

export async function openVehicle(phone, customer, vehicle) {
  await phone.launch({ screen: 'VehicleDetail', id: vehicle.id });
  await phone.completeSignIn(customer);
}

export function getBuyButton(phone) {
  return phone.getButton(warrantyStrings[phone.language]('buy', { years: 2 }));
}

export function getPayButton(phone, price = PLAN_PRICE) {
  return phone.getButton(warrantyStrings[phone.language]('pay', { amount: formatPaise(price) }));
}

export async function submitCard(phone, cardName) {
  await phone.page.getByRole('radio', { name: TEST_CARDS[cardName].label }).click();
  await phone.getButton(/^Charge/).click();
}

export async function buyWithCard(phone, cardName) {
  await getBuyButton(phone).click();
  await getPayButton(phone).click();
  await submitCard(phone, cardName);
}
