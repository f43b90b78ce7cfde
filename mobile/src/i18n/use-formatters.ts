import {
  formatDate,
  formatInstant,
  type DateStyle,
  type InstantStyle,
} from '@vos/domain/values/date-format';
import type { Instant, IsoDate } from '@vos/domain/values/india-time';
import { formatWholeNumber } from '@vos/domain/values/whole-number';
import { describeFailure } from '../api/failure';
import { commonStrings } from './common-strings';
import { useLanguage } from './use-strings';

export function useFormatters() {
  const language = useLanguage();
  return {
    formatDate: (date: IsoDate, style?: DateStyle) => formatDate(date, language, style),
    formatInstant: (instant: Instant, style?: InstantStyle) =>
      formatInstant(instant, language, style),
    formatKilometres: (distance: number) =>
      commonStrings[language]('kilometres', { distance: formatWholeNumber(distance) }),
    formatFailure: (error: unknown) => describeFailure(error)[language],
  };
}
