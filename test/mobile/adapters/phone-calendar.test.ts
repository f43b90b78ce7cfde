import { Platform } from 'react-native';
import { phoneCalendar } from '../../../mobile/src/adapters/phone-calendar';

// The package exports no path to its native module.
jest.mock('../../../node_modules/expo-calendar/src/legacy/ExpoCalendar', () => ({
  __esModule: true,
  default: {},
}));
const nativeModule = jest.requireMock(
  '../../../node_modules/expo-calendar/src/legacy/ExpoCalendar',
).default;

const event = {
  title: 'Periodic service',
  start: new Date('2027-02-10T04:30:00Z'),
  end: new Date('2027-02-10T05:30:00Z'),
  location: 'Baner Road, Pune',
  description: 'Tarang Service Baner',
};

function setUpPhone(osVersion, isGranted) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(osVersion);
  nativeModule.createEventInCalendarAsync = jest.fn(async () => ({ action: 'done' }));
  nativeModule.requestCalendarPermissionsAsync = jest.fn(async () => ({ granted: isGranted }));
}

test("the system's dialog gets the event, with no permission asked", async () => {
  setUpPhone(Platform.select({ ios: '17.0', android: 26 }), false);

  await phoneCalendar.openNewEvent(event);

  expect(nativeModule.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(nativeModule.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Periodic service',
    startDate: '2027-02-10T04:30:00.000Z',
    endDate: '2027-02-10T05:30:00.000Z',
    location: 'Baner Road, Pune',
    notes: 'Tarang Service Baner',
  });
});

if (Platform.OS === 'ios') {
  test('iOS 16 opens the dialog once permission is granted', async () => {
    setUpPhone('16.7.10', true);

    await phoneCalendar.openNewEvent(event);

    expect(nativeModule.createEventInCalendarAsync).toHaveBeenCalledTimes(1);
  });

  test('iOS 16 rejects when permission is denied', async () => {
    setUpPhone('16.7.10', false);

    await expect(phoneCalendar.openNewEvent(event)).rejects.toThrow('permission was denied');
  });
}
