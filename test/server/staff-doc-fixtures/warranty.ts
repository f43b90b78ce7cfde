import { buyPlan, createBuyer } from '../../support/builders/warranty';

export async function addFixtures(backend) {
  const { customer, order } = await createBuyer(backend, { vin: 'MAT7RG0000R000601' });
  await buyPlan(backend, customer, order);
}
