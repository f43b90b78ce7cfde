import { HOUR_MS } from '@vos/domain/values/duration';
import { createActor } from 'xstate';
import { ApiFailure } from '../../../mobile/src/api/failure';
import {
  isCallHighlighted,
  isUnconfirmed,
  roadsideMachine,
} from '../../../mobile/src/features/roadside/roadside-machine';

jest.useFakeTimers();

const FIX = { status: 'found', position: { lat: 18.76, lng: 73.43 }, accuracyMetres: 8 };
const PUNE = { id: 'pune', label: 'Pune, Maharashtra', lat: 18.52, lng: 73.855 };
const SUBMIT = { type: 'submit' };
const TYPE_LANDMARK = { type: 'typeLandmark', landmark: 'near Pune toll' };
const PICK_PUNE = { type: 'pickSuggestion', suggestion: PUNE };

let findPosition;
let sendRequest;
let onConfirmed;
let actor;

beforeEach(() => {
  findPosition = jest.fn().mockResolvedValue(FIX);
  sendRequest = jest.fn().mockResolvedValue({ id: 'request-1' });
  onConfirmed = jest.fn();
});
afterEach(() => void actor.stop());

async function sendEvents(...events) {
  for (const event of events) actor.send(event);
  await jest.advanceTimersByTimeAsync(0);
}

async function openSheet(...events) {
  const input = { locator: { findPosition }, idempotencyKey: 'key-1', sendRequest, onConfirmed };
  actor = createActor(roadsideMachine, { input }).start();
  await sendEvents({ type: 'selectVehicle', vehicleId: 'vehicle-1' });
  await sendEvents(...events);
}

function delayFix(delayMs) {
  findPosition.mockReturnValue(new Promise((resolve) => setTimeout(resolve, delayMs, FIX)));
}

const getContext = () => actor.getSnapshot().context;
const getSentBody = () => sendRequest.mock.lastCall[0];
const isLocationMissing = () =>
  actor.getSnapshot().matches({ request: { editing: 'missingLocation' } });

describe('with a fix', () => {
  test('the vehicle, the issue and the position are sent', async () => {
    await openSheet({ type: 'selectIssue', issue: 'FUEL' }, SUBMIT);

    expect(getSentBody()).toEqual({
      vehicleId: 'vehicle-1',
      issue: 'FUEL',
      ...FIX.position,
      accuracyMetres: 8,
      isApproximate: false,
      landmark: null,
    });
  });

  test('the call is not highlighted', async () => {
    await openSheet();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(isCallHighlighted(actor.getSnapshot())).toBe(false);
  });

  test('a fix is renewed once it is 2 minutes old', async () => {
    await openSheet();
    findPosition.mockResolvedValue({ ...FIX, position: { lat: 19, lng: 73 } });
    await jest.advanceTimersByTimeAsync(120_000);
    await sendEvents(SUBMIT);

    expect(getSentBody()).toMatchObject({ lat: 19, lng: 73 });
  });

  test('a double tap sends once', async () => {
    await openSheet(SUBMIT, SUBMIT);

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  test('a coarse fix offers the landmark', async () => {
    findPosition.mockResolvedValue({ ...FIX, accuracyMetres: 2000 });

    await openSheet();

    expect(getContext().isLandmarkOffered).toBe(true);
  });
});

describe('with a position that never arrives', () => {
  beforeEach(() => void findPosition.mockReturnValue(new Promise(() => undefined)));

  test.each([
    [4999, false],
    [5000, true],
  ])('after %i ms, offering the landmark is %s', async (elapsedMs, expected) => {
    await openSheet();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getContext().isLandmarkOffered).toBe(expected);
  });

  test('submitting a blank landmark asks for one and sends nothing', async () => {
    await openSheet({ type: 'typeLandmark', landmark: '  ' }, SUBMIT);

    expect(isLocationMissing()).toBe(true);
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('typed text alone is sent without a position', async () => {
    await openSheet(TYPE_LANDMARK, SUBMIT);

    expect(getSentBody()).toMatchObject({ landmark: 'near Pune toll', lat: null, lng: null });
  });

  test('a picked suggestion is sent as approximate, with the typed text', async () => {
    await openSheet(TYPE_LANDMARK, PICK_PUNE, SUBMIT);

    expect(getSentBody()).toMatchObject({
      landmark: 'near Pune toll',
      lat: PUNE.lat,
      isApproximate: true,
    });
  });

  test('new text drops the picked suggestion', async () => {
    await openSheet(TYPE_LANDMARK, PICK_PUNE, { type: 'typeLandmark', landmark: 'Satara' }, SUBMIT);

    expect(getSentBody().lat).toBeNull();
  });
});

describe('with a late fix', () => {
  beforeEach(() => delayFix(8000));

  test('the fix replaces the picked suggestion and keeps the typed text', async () => {
    await openSheet(TYPE_LANDMARK, PICK_PUNE);
    await jest.advanceTimersByTimeAsync(8000);
    await sendEvents(SUBMIT);

    expect(getSentBody()).toMatchObject({
      ...FIX.position,
      isApproximate: false,
      landmark: 'near Pune toll',
    });
  });

  test('the fix clears the missing-location error', async () => {
    await openSheet(SUBMIT);
    await jest.advanceTimersByTimeAsync(8000);

    expect(isLocationMissing()).toBe(false);
  });
});

describe.each(['denied', 'disabled', 'unavailable'])('with location %s', (status) => {
  beforeEach(() => {
    findPosition.mockResolvedValueOnce({ status });
    return openSheet();
  });

  test('the landmark is offered at once, with the call highlighted', () => {
    expect(getContext().isLandmarkOffered).toBe(true);
    expect(isCallHighlighted(actor.getSnapshot())).toBe(true);
  });

  test('the owner can retry', async () => {
    await sendEvents({ type: 'retryLocation' });

    expect(getContext().locationResult).toEqual(FIX);
  });

  test('the locator is retried automatically only if that opens no dialog', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(findPosition).toHaveBeenCalledTimes(status === 'unavailable' ? 2 : 1);
  });
});

describe.each(['NO_RESPONSE', 'SERVICE_UNAVAILABLE', 'INTERNAL_ERROR'])('after %s', (code) => {
  beforeEach(() => {
    sendRequest.mockRejectedValueOnce(new ApiFailure(code));
    return openSheet(SUBMIT);
  });

  test('help is not confirmed, and the call is highlighted', () => {
    expect(onConfirmed).not.toHaveBeenCalled();
    expect(isCallHighlighted(actor.getSnapshot())).toBe(true);
  });

  test('help stays unconfirmed while a retry is pending', async () => {
    sendRequest.mockReturnValue(new Promise(() => undefined));
    await jest.advanceTimersByTimeAsync(5000);

    expect(isUnconfirmed(actor.getSnapshot())).toBe(true);
  });

  test('the request is retried under the same key until it is confirmed', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sendRequest.mock.calls.map(([, key]) => key)).toEqual(['key-1', 'key-1']);
    expect(onConfirmed).toHaveBeenCalledWith({ id: 'request-1', isDuplicate: false });
  });

  test('an app that resumes hours later does not send by itself', async () => {
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  test('closing the sheet stops the retries', async () => {
    actor.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});

test('a refused second request leads to the live one', async () => {
  sendRequest.mockRejectedValue(
    new ApiFailure('ROADSIDE_REQUEST_EXISTS', { existingId: 'live-1' }),
  );

  await openSheet(SUBMIT);

  expect(onConfirmed).toHaveBeenCalledWith({ id: 'live-1', isDuplicate: true });
});

test.each(['UNAUTHENTICATED', 'NOT_FOUND'])('%s is reported and not retried', async (code) => {
  sendRequest.mockRejectedValue(new ApiFailure(code));

  await openSheet(SUBMIT);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getContext().failure.code).toBe(code);
  expect(sendRequest).toHaveBeenCalledTimes(1);
});
