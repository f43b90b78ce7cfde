import { normalizeTypedText } from '@vos/domain/values/typed-text';
import type { CellType } from './cell';

const CLOSED = /^(closed|off|weekly off|बंद)$/;
const TIME_OF_DAY = /^(\d\d?)(?:[:.]([0-5]\d)(?::00)?)? ?([ap]m)?$/;

/** Returns `HH:MM`, or an empty string for text that is not a time of day. */
function parseTime(text: string): string {
  const [, hourText, minutes = '00', period] = TIME_OF_DAY.exec(text.trim()) ?? [];
  const hour = Number(hourText);
  if (!hourText || hour > (period ? 12 : 23)) return '';
  const hourOfDay = period ? (hour % 12) + (period === 'pm' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

/** `2-6 pm` is refused: read as written, it would start at two in the morning. */
function isUnambiguousRange(ends: string[]): boolean {
  return ends.length === 2 && ends.filter((end) => /[ap]m/.test(end)).length !== 1;
}

/** One day's opening hours, as an array in which opening and closing times alternate. */
export const hoursCell: CellType = {
  sqlType: 'time[]',
  parseText(text) {
    const hours = normalizeTypedText(text).toLowerCase();
    if (CLOSED.test(hours)) return { value: '{}' };

    const ranges = hours.split(/[,;&]/).map((range) => range.split(/[-–—]|to/));
    const times = ranges.flat().map(parseTime);
    const isAscending = times.every((time, index) => time > (times[index - 1] ?? ''));
    return ranges.every(isUnambiguousRange) && isAscending
      ? { value: `{${times.join()}}` }
      : { error: 'is neither Closed nor hours such as 09:00-13:00, 14:00-18:00 or 9 am-6 pm' };
  },
};
