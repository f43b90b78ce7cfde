import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { getStartOfIndiaDay, toIndiaTime, type Instant, type IsoDate } from './india-time';
import type { Language } from './language';

const LOCALES = { en: enIN, hi };

const DATE_PATTERNS = {
  date: { en: 'd MMM yyyy', hi: 'd MMMM yyyy' },
  weekdayDate: { en: 'EEE, d MMM', hi: 'EEEE, d MMMM' },
  weekday: { en: 'EEE', hi: 'EEE' },
  dayOfMonth: { en: 'd', hi: 'd' },
  month: { en: 'MMM', hi: 'MMMM' },
  monthYear: { en: 'MMMM yyyy', hi: 'MMMM yyyy' },
};

const INSTANT_PATTERNS = {
  ...DATE_PATTERNS,
  time: { en: 'h:mm aaa', hi: 'B h:mm' },
  dateTime: { en: 'd MMM yyyy, h:mm aaa', hi: 'd MMMM yyyy, B h:mm' },
  weekdayDateTime: { en: 'EEE, d MMM, h:mm aaa', hi: 'EEEE, d MMMM, B h:mm' },
};

// By starting hour. date-fns's own `B` token calls 11 pm evening, which Hindi speakers do not.
const HINDI_DAY_PERIODS = [
  { startHour: 20, name: 'रात' },
  { startHour: 16, name: 'शाम' },
  { startHour: 12, name: 'दोपहर' },
  { startHour: 4, name: 'सुबह' },
];

function getHindiDayPeriod(hour: number): string {
  return HINDI_DAY_PERIODS.find(({ startHour }) => hour >= startHour)?.name ?? 'रात';
}

export type DateStyle = keyof typeof DATE_PATTERNS;
export type InstantStyle = keyof typeof INSTANT_PATTERNS;

/** Formats `instant` in Asia/Kolkata, whatever the time zone of the device. */
export function formatInstant(
  instant: Instant,
  language: Language,
  style: InstantStyle = 'dateTime',
): string {
  const time = toIndiaTime(instant);
  const pattern = INSTANT_PATTERNS[style][language].replace(
    'B',
    getHindiDayPeriod(time.getHours()),
  );
  return format(time, pattern, { locale: LOCALES[language] });
}

export function formatDate(date: IsoDate, language: Language, style: DateStyle = 'date'): string {
  return formatInstant(getStartOfIndiaDay(date), language, style);
}
