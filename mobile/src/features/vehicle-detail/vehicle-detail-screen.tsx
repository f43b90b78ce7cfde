import type { StaticScreenProps } from '@react-navigation/native';
import type { VehicleDetail } from '@vos/domain/vehicle-detail/contract';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { CarSummary } from '../../ui/car/car-summary';
import { Card } from '../../ui/card';
import { Deferred } from '../../ui/deferred';
import { DetailRow } from '../../ui/detail-row';
import { getVisibleData, QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import {
  BookServiceButton,
  ServiceHistorySection,
  UpcomingServiceSection,
} from '../service/vehicle-sections';
import { NumberPlate } from '../vehicles/number-plate';
import { useVehicle } from '../vehicles/queries';
import { vehicleStrings } from '../vehicles/strings';
import { WarrantySection } from '../warranty/warranty-section';
import { vehicleDetailStrings } from './strings';

function DetailsSection({
  vehicle: { odometerKm, deliveredOn, vin, dealer },
}: {
  vehicle: VehicleDetail;
}) {
  const t = useStrings(vehicleDetailStrings);
  const odometerLabel = useStrings(vehicleStrings)('odometer');
  const { formatDate, formatKilometres } = useFormatters();

  return (
    <Section title={t('details')}>
      <Card>
        <DetailRow label={odometerLabel} value={formatKilometres(odometerKm)} />
        <DetailRow label={t('deliveredOn')} value={formatDate(deliveredOn)} />
        <DetailRow label={t('vin')} value={vin} />
        {dealer && <DetailRow label={t('dealer')} value={`${dealer.name}, ${dealer.city}`} />}
      </Card>
    </Section>
  );
}

export function VehicleDetailScreen({ route }: StaticScreenProps<{ id: string }>) {
  const t = useStrings(vehicleDetailStrings);
  const query = useVehicle(route.params.id);
  const loadedVehicle = getVisibleData(query);

  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={loadedVehicle && <BookServiceButton vehicle={loadedVehicle} />}
    >
      <QueryContent query={query}>
        {(vehicle) => (
          <>
            <CarSummary
              car={vehicle}
              titleVariant="display"
              badge={<NumberPlate regNo={vehicle.regNo} />}
            />
            <UpcomingServiceSection vehicle={vehicle} />
            <WarrantySection vehicle={vehicle} />
            <Deferred>
              <ServiceHistorySection vehicle={vehicle} />
              <DetailsSection vehicle={vehicle} />
            </Deferred>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
