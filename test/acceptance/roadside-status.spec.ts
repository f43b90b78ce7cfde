import { MINUTE_MS } from '@vos/domain/values/duration';
import { statusStrings } from '../../mobile/src/features/roadside/status-strings';
import {
  createRoadsideRequest,
  listRoadsideRows,
  updateRoadsideRequest,
} from '../support/builders/roadside';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { describeInBothLanguages, expect, test } from './support/fixtures';

let vehicle;

test.beforeEach(async ({ backend, customer }) => {
  vehicle = await createOwnedVehicle(backend, customer);
});

describeInBothLanguages((language) => {
  const t = statusStrings[language];

  test('a live request survives a restart offline, and its ETA counts down', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    const request = await createRoadsideRequest(customer, vehicle);
    await page.clock.install();
    await phone.signIn(customer);
    await phone.getText(vehicle.reg_no).waitFor();
    await updateRoadsideRequest(backend, request, { status: 'EN_ROUTE', eta_min: 20 });
    await phone.getText(t('eta.upcoming', { minutes: 20 })).waitFor();
    // Once for Home and once for the status screen.
    await expect
      .poll(async () => JSON.stringify(await phone.readStoredFiles()))
      .toMatch(/EN_ROUTE.*EN_ROUTE/);
    await phone.goOffline();
    await phone.launch();
    await phone.getButton(t('EN_ROUTE.title')).click();
    await phone.auditScreen('roadside-status-offline');
    const [{ eta_set_at: etaSetAt }] = await listRoadsideRows(backend, vehicle);

    for (const [elapsedMinutes, expected] of [
      [15.25, t('eta.upcoming', { minutes: 5 })],
      [21.25, t('eta.late')],
    ]) {
      await page.clock.pauseAt(etaSetAt.getTime() + elapsedMinutes * MINUTE_MS);
      await expect(phone.getText(expected)).toBeVisible();
    }
  });

  test('the status screen polls while the socket is down', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    await page.routeWebSocket('**/api/live', (socket) => socket.close());
    const request = await createRoadsideRequest(customer, vehicle);
    await phone.signIn(customer);
    await phone.getButton(t('OPEN.title')).click();
    await phone.getButton(t('cancel')).waitFor();

    await updateRoadsideRequest(backend, request, { status: 'RESOLVED' });

    await expect(phone.getText(t('RESOLVED.title'))).toBeVisible();
    await phone.auditScreen('roadside-resolved');
  });
});
