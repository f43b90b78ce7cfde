import { wizardStrings } from '../../mobile/src/features/service/wizard/strings';
import {
  addCentreGrid,
  bookSlot,
  createCentre,
  occupySeat,
  updateAppointment,
} from '../support/builders/service';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import {
  chooseUsualCentre,
  createRegularCustomer,
  getTimeChoice,
  openWizard,
  submitOdometer,
} from './support/service';

/** From top to bottom, since FlashList recycles its rows out of document order. */
function readRowTexts(rows) {
  return rows.evaluateAll((elements) =>
    elements
      .toSorted(
        (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
      )
      .map(({ innerText }) => innerText.replace(/\s+/g, ' '))
      .join(', '),
  );
}

test('the earliest slot at the usual centre is 5 taps from Home, and its confirmation arrives live', async ({
  phone,
  page,
  backend,
  customer,
}) => {
  const { addSlot } = await createRegularCustomer(backend, customer);
  const [earliestSlot] = [
    await addSlot(4, '09:00'),
    await addSlot(4, '11:00'),
    await addSlot(6, '08:00'),
  ];
  await phone.signIn(customer);
  const listPushes = await phone.waitForPushRegistration();
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => (counter.count += 1), true);
    return counter;
  });

  await chooseUsualCentre(phone);
  await submitOdometer(phone, '१२,५०० km');
  await page.getByRole('radiogroup', { name: 'Time' }).getByRole('radio').first().click();
  await phone.getButton('Confirm').click();

  await expect(phone.getText('Requested')).toBeVisible();
  expect(await taps.jsonValue()).toEqual({ count: 5 });
  const [appointment] = (await customer.get('/appointments')).body.items;
  expect(appointment).toMatchObject({
    slotStart: earliestSlot.start,
    odometerKm: 12_500,
    notes: null,
  });

  await phone.goBack();
  await updateAppointment(backend, appointment, { status: 'CONFIRMED' });
  await expect(phone.getButton('Next service appointment')).toContainText('Confirmed');
  await expect.poll(listPushes).toMatchObject([{ title: 'Service appointment confirmed' }]);
});

test('acceptance check 6: a full slot is not offered, and a forced request is refused', async ({
  phone,
  backend,
  customer,
}) => {
  const { vehicle, addSlot } = await createRegularCustomer(backend, customer);
  const fullSlot = await addSlot(3, '10:00');
  const openSlot = await addSlot(3, '11:00');
  await occupySeat(backend, fullSlot);
  await phone.signIn(customer);

  await chooseUsualCentre(phone);
  await submitOdometer(phone);

  await expect(getTimeChoice(phone, openSlot)).toBeVisible();
  await expect(getTimeChoice(phone, fullSlot)).toBeHidden();
  expect((await bookSlot({ ...customer, vehicle }, fullSlot)).status).toBe(409);
});

test.describe('with 1,000 centres and the location allowed', () => {
  // The position of Grid Centre 0960.
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 9, longitude: 91.6 } });
  test.beforeEach(({ backend }) => addCentreGrid(backend, 1000));
  test.afterEach(({ backend }) =>
    backend.admin.query(`DELETE FROM service_centres WHERE name LIKE 'Grid Centre %'`),
  );

  test('the nearest centre comes first from one request, and a search finds the farthest', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    await createOwnedVehicle(backend, customer);
    await phone.signIn(customer);
    const centreUrls = new Set();
    page.on(
      'request',
      (request) => /service-centres.*lat=/.test(request.url()) && centreUrls.add(request.url()),
    );
    const readCentres = () => readRowTexts(phone.getButton('Grid Centre'));

    await openWizard(phone);

    await expect.poll(readCentres).toMatch(/^Grid Centre 0960 0.0 km, Grid Centre 0961 61 km/);
    expect(centreUrls.size).toBe(1);

    await phone.getField('Search').fill('0039');
    await expect.poll(readCentres).toMatch(/^Grid Centre 0039 [\d,]+ km$/);
  });
});

describeInBothLanguages((language) => {
  const t = wizardStrings[language];

  test.beforeEach(async ({ phone, backend, customer }) => {
    await createOwnedVehicle(backend, customer);
    await createCentre(backend, {
      name: 'Brahmaputra Motors',
      city: 'Guwahati',
      lat: 26.14,
      lng: 91.73,
    });
    await createCentre(backend, { name: 'Khasi Motors', city: 'Shillong', lat: 25.57, lng: 91.89 });
    await phone.signIn(customer);
  });

  test.afterEach(({ backend }) =>
    backend.admin.query(`DELETE FROM service_centres WHERE city IN ('Guwahati', 'Shillong')`),
  );

  test('a search in Hindi leads to the centres near that town', async ({ phone }) => {
    await openWizard(phone);

    await phone.getField(t('searchCentres')).fill('गुवाहाटी');
    await phone.getText(t('centresNearTown')).waitFor();
    await phone.auditScreen('service-centre-towns');
    await phone.getButton(/^(Guwahati|गुवाहाटी)/).click();

    await expect
      .poll(() => readRowTexts(phone.getButton('Motors')))
      .toMatch(/^Brahmaputra.*, Khasi/);
  });

  test('without location or a map, a chosen town sorts the list', async ({ phone, page }) => {
    await page.route('**/leaflet-map*.js', (route) => route.abort());

    await openWizard(phone);
    await phone.getButton(t('chooseTown')).click();
    await phone.getField(t('searchTowns')).fill('shilong');
    await phone
      .getButton(/Meghalaya|मेघालय/)
      .first()
      .click();
    await phone.getButton(t('showMap')).click();

    await expect(phone.getText(t('mapFailed'))).toBeVisible();
    await expect
      .poll(() => readRowTexts(phone.getButton('Motors')))
      .toMatch(/^Khasi.*, Brahmaputra/);
    await phone.auditScreen('service-map-failed');
  });
});
