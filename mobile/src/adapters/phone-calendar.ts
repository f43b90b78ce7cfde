// The main entry's dialog belongs to a calendar object, and listing calendars needs a permission.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '../ports/calendar';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const phoneCalendar: Calendar = {
  async openNewEvent({ title, start, end, location, description }) {
    const needsPermission =
      Platform.OS === 'ios' &&
      parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted)
      throw new Error('Calendar permission was denied');

    await createEventInCalendarAsync({
      title,
      location,
      startDate: start,
      endDate: end,
      notes: description,
    });
  },
};
