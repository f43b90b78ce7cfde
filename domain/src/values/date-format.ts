import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { MINUTE_MS } from './duration';
import { floorToIndiaDay, toIndiaDate, type Instant, type IsoDate } from './india-time';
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
export type InstantStyle = DateStyle | 'time' | 'dateTime' | 'weekdayDateTime';

function formatTime(minuteOfDay: number, language: Language): string {
  const hour = Math.floor(minuteOfDay / 60);
  const digits = `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')}`;
  if (language === 'hi') return `${getHindiDayPeriod(hour)} ${digits}`;
  return `${digits} ${hour < 12 ? 'am' : 'pm'}`;
}

export function formatDate(date: IsoDate, language: Language, style: DateStyle = 'date'): string {
  return format(parseISO(date), DATE_PATTERNS[style][language], { locale: LOCALES[language] });
}

/**
 * Formats `instant` in Asia/Kolkata, whatever the time zone of the device. It avoids `TZDate`, which
 * constructs an `Intl.DateTimeFormat` on every use where the engine rejects an offset as a zone.
 */
export function formatInstant(
  instant: Instant,
  language: Language,
  style: InstantStyle = 'dateTime',
): string {
  const date = toIndiaDate(instant);
  const elapsedMs = new Date(instant).getTime() - floorToIndiaDay(instant);
  const time = formatTime(Math.floor(elapsedMs / MINUTE_MS), language);
  if (style === 'time') return time;
  if (style === 'dateTime') return `${formatDate(date, language)}, ${time}`;
  if (style === 'weekdayDateTime') return `${formatDate(date, language, 'weekdayDate')}, ${time}`;
  return formatDate(date, language, style);
}
