import type { Vehicle } from '@vos/domain/vehicles/contract';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { DraftPositionRow, LandmarkRow } from './location-rows';
import { getDraftLocation, type RequestDraft } from './request-draft';
import { roadsideStrings } from './strings';
import { VehicleRow } from './vehicle-sections';

export type CallOnlyReason = 'unconfirmed' | 'offline' | 'vehiclesUnknown' | 'noVehicle';

interface CallOnlyContentProps {
  reason: CallOnlyReason;
  vehicle: Vehicle | undefined;
  draft: RequestDraft;
}

/** Says why the owner should call, and shows what to read out to the helpline. */
export function CallOnlyContent({ reason, vehicle, draft }: CallOnlyContentProps) {
  const t = useStrings(roadsideStrings);
  return (
    <>
      <Notice
        tone={reason === 'unconfirmed' ? 'error' : 'warning'}
        title={t(`${reason}.title`)}
        text={t(`${reason}.text`)}
      />
      <Section title={t('readOut')}>
        <Card flush>
          {vehicle && <VehicleRow vehicle={vehicle} />}
          <DraftPositionRow draft={draft} />
          <LandmarkRow location={getDraftLocation(draft)} />
        </Card>
      </Section>
    </>
  );
}
