import { errors } from '@vos/domain/errors';
import type { VehicleDetail } from '@vos/domain/vehicle-detail/contract';
import { commonStrings } from '../../i18n/common-strings';
import { useLanguage, useStrings } from '../../i18n/use-strings';
import { CallButton, HelplineButton } from '../../ui/call-button';
import { Notice } from '../../ui/notice';

/** Replaces Buy and Pay where the app or the server has no payment provider. */
export function DealerContact({ dealer }: Pick<VehicleDetail, 'dealer'>) {
  const t = useStrings(commonStrings);
  return (
    <>
      <Notice text={errors.PAYMENTS_UNAVAILABLE[useLanguage()]} />
      {dealer ? <CallButton number={dealer.phone} label={t('callDealer')} /> : <HelplineButton />}
    </>
  );
}
