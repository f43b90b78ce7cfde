import type { IsoDate } from '@vos/domain/values/india-time';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { bookingStrings } from './strings';

export function useFormatEstimate(): (etaDate: IsoDate | null) => string {
  const t = useStrings(bookingStrings);
  const { formatDate } = useFormatters();
  return (etaDate) => (etaDate ? formatDate(etaDate) : t('toBeConfirmed'));
}
