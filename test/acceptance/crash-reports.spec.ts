import { maker } from '@vos/domain/maker';
import { crashStrings } from '../../mobile/src/features/crash-reports/strings';
import { homeStrings } from '../../mobile/src/features/home/strings';
import { commonStrings } from '../../mobile/src/i18n/common-strings';
import { createLinkedBooking } from '../support/builders/bookings';
import { createVehicleWithPlan } from '../support/builders/warranty';
import { findPersonalData } from '../support/personal-data';
import { drawCardPhoto, submitPanCard } from './support/documents';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import { corruptStoredHome } from './support/stored-cache';
import { buyWithCard, openVehicle } from './support/warranty';

describeInBothLanguages((language) => {
  const t = commonStrings[language];

  test('when cached data crashes Home, the helpline dials and a retry recovers', async ({
    phone,
    customer,
  }) => {
    await phone.signIn(customer);
    await corruptStoredHome(phone, customer);
    await phone.goOffline();
    await phone.launch();
    await phone.getText(crashStrings[language]('title')).waitFor();
    await phone.auditScreen('crash');

    await phone.getButton(t('callHelpline')).click();
    await expect(phone.getSystemToast()).toHaveText(`Dialling ${maker.helpline}`);

    await phone.goOnline();
    await phone.getButton(t('retry')).click();
    await expect(phone.getText(homeStrings[language]('emptyTitle'))).toBeVisible();
  });
});

test('a failed payment, a failed upload and a crash are reported without personal data', async ({
  phone,
  page,
  backend,
  customer,
}) => {
  const listReports = async () =>
    (await backend.admin.query('SELECT * FROM crash_reports ORDER BY received_at')).rows;
  await backend.admin.query('DELETE FROM crash_reports');
  const sentRequests = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/crash-reports'))
      sentRequests.push([request.headers().authorization, request.postDataJSON()]);
  });
  const booking = await createLinkedBooking(backend, customer);
  const { vehicle } = await createVehicleWithPlan(backend, customer);

  await openVehicle(phone, customer, vehicle);
  await buyWithCard(phone, 'declined');
  await expect.poll(listReports).toHaveLength(1);

  await page.route('**/api/bookings/*/documents/*', (route) => route.abort());
  await phone.launch({ screen: 'Documents', id: booking.id });
  await submitPanCard(phone, await drawCardPhoto('good'));
  await expect.poll(listReports).toHaveLength(2);

  await corruptStoredHome(phone, customer);
  await phone.launch();
  await expect.poll(listReports).toMatchObject([
    { kind: 'PAYMENT_FAILED', code: 'DECLINED' },
    { kind: 'UPLOAD_FAILED', code: 'NO_RESPONSE' },
    { kind: 'CRASH', code: 'TypeError' },
  ]);

  const [payment, upload, crash] = await listReports();
  expect(payment.trail.map(({ name }) => name).join()).toMatch(
    /^SignIn,SignInCode,Home,VehicleDetail,Warranty/,
  );
  expect(upload.trail).toContainEqual(
    expect.objectContaining({ name: 'PUT /bookings/:id/documents/:type', code: 'NO_RESPONSE' }),
  );
  expect(crash.frames).not.toEqual([]);
  const logs = backend.logLines.map((line) => JSON.parse(line));
  expect(findPersonalData(backend, [sentRequests, logs])).toEqual([]);
});
