import { SERVICE_TYPE_NAMES } from '@vos/domain/service/appointment';
import type { Appointment } from '@vos/domain/service/schemas';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { DetailRow } from '../../ui/detail-row';
import { vehicleStrings } from '../vehicles/strings';
import { serviceStrings } from './strings';

export function VisitRows({
  vehicle,
  serviceType,
  odometerKm,
}: Pick<Appointment, 'vehicle' | 'serviceType' | 'odometerKm'>) {
  const t = useStrings(serviceStrings);
  const odometerLabel = useStrings(vehicleStrings)('odometer');
  const typeNames = useStrings(SERVICE_TYPE_NAMES);
  const { formatKilometres } = useFormatters();
  return (
    <>
      <DetailRow
        label={t('vehicle')}
        value={[vehicle.model, vehicle.regNo].filter(Boolean).join(' · ')}
      />
      <DetailRow label={t('service')} value={typeNames[serviceType]} />
      <DetailRow label={odometerLabel} value={formatKilometres(odometerKm)} />
    </>
  );
}
