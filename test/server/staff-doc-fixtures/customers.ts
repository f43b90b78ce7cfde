import { createOwnedVehicle } from '../../support/builders/vehicles';
import { signInCustomer } from '../../support/customers';

export async function addFixtures(backend) {
  await createOwnedVehicle(backend, await signInCustomer(backend, { phone: '+919800000021' }));
  await signInCustomer(backend, { phone: '+919800000023' });
}
