import { screen } from '@testing-library/react-native/pure';
import { AccessibilityInfo, Platform } from 'react-native';
import { nativeNetwork, PUSH_TOKEN } from '../fakes/native/http';
import { createPickerResult, ExponentImagePicker } from '../fakes/native/images';
import { PHONE_POSITION } from '../fakes/native/install-native-modules';
import { UPRIGHT_QUADRANTS } from '../support/images';
import {
  fillField,
  loadProductionEntry,
  mountApp,
  pressBackButton,
  pressControl,
  restartApp,
  tapPush,
} from '../support/phone/phone-app';
import { startBackendProcess } from '../support/phone/start-backend-process';
import { waitUntil } from '../support/wait-until';

// With a cold cache, jest first compiles the app and its libraries.
const LOAD_TIMEOUT_MS = 300_000;

const consoleError = jest.spyOn(console, 'error');
let backend;
let owner;

const queryRows = (text, ...values) => backend.runCommand('queryRows', text, values);

async function requestCode() {
  await fillField('Mobile number', owner.phone);
  await pressControl('Send code');
  await screen.findByLabelText('6-digit code');
  return backend.runCommand('readLatestCode', owner.phone);
}

async function signIn() {
  await fillField('6-digit code', await requestCode());
  await screen.findByText(owner.vehicle.reg_no);
}

async function openCameraForPanCard() {
  await pressControl(new RegExp(owner.booking.variant));
  await pressControl('Upload documents');
  await pressControl('PAN card');
  await pressControl('Take a photo');
}

async function confirmPhoto() {
  await pressControl('Next');
  await pressControl(/^Upload( anyway)?$/);
}

async function openRoadsideSheet() {
  await pressControl('Roadside assistance');
  await screen.findByText('Near Lonavala, Maharashtra');
}

async function bookService() {
  await pressControl('Book service');
  await pressControl('Tarang Service Baner');
  await fillField('Odometer reading (km)', '12,500');
  await pressControl('Next');
  await pressControl('10:00 am', 'radio');
  await fillField('Notes (optional)', 'ब्रेक से आवाज़');
  await pressControl('Confirm');
  await screen.findByText('Requested');
}

beforeAll(async () => {
  backend = await startBackendProcess();
  loadProductionEntry(backend.url);
}, LOAD_TIMEOUT_MS);

beforeEach(async () => {
  consoleError.mockClear();
  owner = await backend.runCommand('createOwner');
  mountApp();
}, LOAD_TIMEOUT_MS);

afterEach(async () => {
  screen.unmount();
  nativeNetwork.setConnected(true);
  await queryRows('DELETE FROM sessions');
  // The app forgets its session when the server refuses it.
  mountApp();
  await screen.findByLabelText('Mobile number');
  screen.unmount();
  expect(consoleError).not.toHaveBeenCalled();
});

afterAll(() => backend?.stop());

test("the globals are a phone's, not Node's", () => {
  expect(fetch).toBe(jest.requireActual('expo/fetch').fetch);
  expect(new Request(backend.url)).not.toHaveProperty('body');
  expect(new AbortController().signal).not.toHaveProperty('throwIfAborted');
  expect(Intl).not.toHaveProperty('PluralRules');
});

test('signing in registers the push token', async () => {
  await signIn();

  const user = await waitUntil(async () => {
    const [row] = await queryRows('SELECT push_token FROM users WHERE id = $1', owner.id);
    return row.push_token && row;
  });
  expect(user.push_token).toBe(PUSH_TOKEN);
});

test('a wrong code shows the attempts left, in the plural', async () => {
  const code = await requestCode();

  await fillField('6-digit code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText('4 tries left.')).toBeTruthy();
});

test('a rotated photo is uploaded', async () => {
  await signIn();
  await openCameraForPanCard();

  await pressControl('Rotate');
  await confirmPhoto();

  await screen.findByText('Uploaded');
  const quadrants = await backend.runCommand('readStoredQuadrants', owner);
  expect(quadrants).toEqual(['blue', 'red', 'yellow', 'green']);
});

test('a photo that was queued offline is uploaded after a restart', async () => {
  await signIn();
  await openCameraForPanCard();
  nativeNetwork.setConnected(false);
  await confirmPhoto();
  await screen.findByText('Waiting to send');

  restartApp();
  await screen.findByText('Roadside assistance');
  nativeNetwork.setConnected(true);

  const quadrants = await waitUntil(() =>
    backend.runCommand('readStoredQuadrants', owner).catch(() => undefined),
  );
  expect(quadrants).toEqual(UPRIGHT_QUADRANTS);
});

test('a capture resumes after the process dies behind the camera', async () => {
  const cameraOpening = new Promise((reportOpen) =>
    ExponentImagePicker.launchCameraAsync.mockImplementationOnce(
      () => new Promise(() => reportOpen()),
    ),
  );
  await signIn();
  await openCameraForPanCard();
  await cameraOpening;
  ExponentImagePicker.getPendingResultAsync.mockImplementationOnce(createPickerResult);

  restartApp();
  await confirmPhoto();

  await screen.findByText('Uploaded');
  expect(await backend.runCommand('readStoredQuadrants', owner)).toEqual(UPRIGHT_QUADRANTS);
});

test('a service is booked', async () => {
  await signIn();

  await bookService();

  expect(await queryRows('SELECT * FROM appointments WHERE user_id = $1', owner.id)).toMatchObject([
    { slot_start: backend.slot.start, odometer_km: 12_500, notes: 'ब्रेक से आवाज़' },
  ]);
});

test('a confirmation by staff arrives over the WebSocket', async () => {
  await signIn();
  await bookService();

  await queryRows(`UPDATE appointments SET status = 'CONFIRMED' WHERE user_id = $1`, owner.id);

  expect(await screen.findByText('Confirmed')).toBeTruthy();
});

test("a roadside request carries the phone's position", async () => {
  await signIn();
  await openRoadsideSheet();

  await pressControl('Flat tyre', 'radio');
  await pressControl('Request help');

  await screen.findByText('Open');
  const rows = await queryRows('SELECT * FROM roadside_requests WHERE user_id = $1', owner.id);
  expect(rows).toMatchObject([{ status: 'OPEN', issue: 'FLAT_TYRE', ...PHONE_POSITION }]);
});

test("the roadside sheet's title gets the screen reader's focus", async () => {
  await signIn();
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await openRoadsideSheet();

  const [title, eventType] = await waitUntil(
    () => AccessibilityInfo.sendAccessibilityEvent.mock.lastCall,
  );
  expect([title.props.children, eventType]).toEqual(['Roadside assistance', 'focus']);
});

if (Platform.OS === 'android') {
  test('the back button closes the roadside sheet', async () => {
    await signIn();
    await openRoadsideSheet();

    pressBackButton();

    expect(await screen.findByRole('button', { name: 'Roadside assistance' })).toBeTruthy();
  });

  test('the back button returns to the roadside sheet from the screen of a push', async () => {
    await signIn();
    await openRoadsideSheet();
    tapPush({ screen: 'VehicleDetail', id: owner.vehicle.id });
    await screen.findByText('Standard warranty');

    pressBackButton();

    await waitUntil(() => !screen.queryByText('Standard warranty'));
    expect(screen.getByText('What happened?')).toBeTruthy();
  });
}

test.each([
  { name: 'Vehicle detail', buttons: [/VX Manual/], expectedText: 'Standard warranty' },
  {
    name: 'Delivery tracking',
    buttons: [/ZX Automatic/, 'Delivery tracking'],
    expectedText: 'Journey',
  },
  { name: 'Inbox', buttons: [/^Inbox/], expectedText: 'Inbox' },
  { name: 'Profile', buttons: ['Profile'], expectedText: 'हिन्दी' },
])('the $name screen renders', async ({ buttons, expectedText }) => {
  await signIn();

  for (const name of buttons) await pressControl(name, /button|tab/);

  expect(await screen.findByText(expectedText)).toBeTruthy();
});

test('a build without a Google Maps key has a map only on iOS', () => {
  const adapters = jest.requireActual('../../mobile/src/adapters/create-phone-services');

  const { MapView } = adapters.createPhoneServices(backend.url);

  expect(MapView !== undefined).toBe(Platform.OS === 'ios');
});
