import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@vos/domain/vehicles/contract';
import { memo } from 'react';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { CarSummary } from '../../ui/car/car-summary';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { NumberPlate } from './number-plate';
import { vehicleStrings } from './strings';

export const VehicleCard = memo(function VehicleCard({ vehicle }: { vehicle: Vehicle }) {
  const t = useStrings(vehicleStrings);
  const { formatKilometres } = useFormatters();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('VehicleDetail', { id: vehicle.id })}>
      <CarSummary car={vehicle} badge={<NumberPlate regNo={vehicle.regNo} />} />
      <DetailRow label={t('odometer')} value={formatKilometres(vehicle.odometerKm)} />
    </Card>
  );
});
