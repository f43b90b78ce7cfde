import { createRoadsideRequest } from '../../support/builders/roadside';
import { createOwnedVehicle } from '../../support/builders/vehicles';
import { signInCustomer } from '../../support/customers';

export async function addFixtures(backend) {
  const customer = await signInCustomer(backend);
  for (const regNo of ['MH 14 RS 0001', 'MH 14 RS 0002']) {
    const vehicle = await createOwnedVehicle(backend, customer, { reg_no: regNo });
    await createRoadsideRequest(customer, vehicle);
  }
  await createOwnedVehicle(backend, customer, { reg_no: 'MH 14 RS 0003' });
}
