import { errors } from '@vos/domain/errors';
import { statusStrings } from '../../mobile/src/features/roadside/status-strings';
import { roadsideStrings } from '../../mobile/src/features/roadside/strings';
import { commonStrings } from '../../mobile/src/i18n/common-strings';
import {
  listRoadsideRows,
  NEAR_LONAVALA,
  updateRoadsideRequest,
} from '../support/builders/roadside';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { waitUntil } from '../support/wait-until';
import { describeInBothLanguages, expect, test } from './support/fixtures';

describeInBothLanguages((language) => {
  const t = roadsideStrings[language];
  const status = statusStrings[language];
  const common = commonStrings[language];

  test('each state of the sheet without location is accessible', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    const getRadio = (name) => page.getByRole('radio', { name });
    await page.context().grantPermissions([]);
    await phone.signIn(customer);
    await phone.getButton(t('title')).click();
    await expect(phone.getText(t('noVehicle.title'))).toBeVisible();
    await expect(phone.getButton(common('callHelpline'))).toBeEnabled();
    await phone.auditScreen('roadside-no-vehicle');

    await phone.getButton(common('close')).click();
    const olderVehicle = await createOwnedVehicle(backend, customer, {
      delivered_on: '2020-01-01',
    });
    await phone.getText((await createOwnedVehicle(backend, customer)).reg_no).waitFor();
    await phone.getButton(t('title')).click();
    await phone.getText(t('location.denied')).waitFor();
    await phone.getButton(t('requestHelp')).click();
    await expect(phone.getText(errors.ROADSIDE_LOCATION_MISSING[language])).toBeInViewport();
    await phone.auditScreen('roadside-denied');

    await getRadio(olderVehicle.reg_no).click();
    await phone.getField(t('landmark')).fill('Aurangabad bypass');
    await getRadio(/Aurangabad, Bihar|औरंगाबाद, बिहार/).click();
    await getRadio(t('issue.ACCIDENT')).click();
    await phone.auditScreen('roadside-landmark');

    await phone.goOffline();
    await expect(phone.getButton('112')).toBeHidden();
    await phone.auditScreen('roadside-offline');

    await phone.goOnline();
    await page.route('**/api/roadside-requests', (route) => route.abort());
    await phone.getButton(t('requestHelp')).click();
    await expect(phone.getText(t('unconfirmed.title'))).toBeVisible();
    await phone.auditScreen('roadside-unconfirmed');
    await phone.getButton('112').click();
    await expect(phone.getSystemToast()).toHaveText('Dialling 112');

    await page.unroute('**/api/roadside-requests');
    await expect(phone.getText(status('OPEN.label'))).toBeVisible();
    await phone.auditScreen('roadside-open');
    expect(await listRoadsideRows(backend, olderVehicle)).toMatchObject([
      {
        issue: 'ACCIDENT',
        landmark: 'Aurangabad bypass',
        is_approximate: true,
        lat: expect.closeTo(24.75, 1),
      },
    ]);
  });

  test('each state of a located request is accessible', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    await page.context().grantPermissions(['geolocation']);
    await page
      .context()
      .setGeolocation({ latitude: NEAR_LONAVALA.lat, longitude: NEAR_LONAVALA.lng });
    const vehicle = await createOwnedVehicle(backend, customer);
    await phone.signIn(customer);
    const listPushes = await phone.waitForPushRegistration();
    await phone.getButton(t('title')).click();
    await phone.getField(t('landmarkOptional')).waitFor();
    await phone.auditScreen('roadside-sheet');
    await phone.getButton(t('requestHelp')).click();
    await phone.getText(status('OPEN.label')).waitFor();

    const [request] = await listRoadsideRows(backend, vehicle);
    await phone.goBack();
    await updateRoadsideRequest(backend, request, {
      status: 'ASSIGNED',
      responder_name: 'Sunil Pawar',
      responder_phone: '+919800000090',
    });
    await expect(phone.getText(status('ASSIGNED.label'))).toBeVisible();
    await phone.auditScreen('roadside-home');

    await phone.tapPush(await waitUntil(() => listPushes()[0]));
    await updateRoadsideRequest(backend, request, { status: 'EN_ROUTE', eta_min: 20 });
    await expect(phone.getText('Sunil Pawar')).toBeVisible();
    await expect(phone.getText(status('eta.upcoming', { minutes: 20 }))).toBeVisible();
    await phone.auditScreen('roadside-en-route');

    await phone.getButton(status('callResponder')).click();
    await expect(phone.getSystemToast()).toHaveText('Dialling +919800000090');
    await phone.getButton(status('share')).click();
    await expect(phone.getSystemToast()).toContainText('query=18.76000,73.43000');

    await phone.getButton(status('cancel')).click();
    await phone.auditScreen('roadside-cancel');
    await phone.getButton(status('confirmCancel')).click();
    await expect(phone.getText(status('CANCELLED.title'))).toBeVisible();
    await phone.auditScreen('roadside-cancelled');
  });
});
