import type { StaticScreenProps } from '@react-navigation/native';
import { useStrings } from '../../i18n/use-strings';
import { useVehicleList } from '../vehicles/queries';
import { LoadingScreen } from './loading-screen';
import { serviceStrings } from './strings';
import { BookServiceWizard } from './wizard/book-service-wizard';

export function BookServiceScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const t = useStrings(serviceStrings);
  const query = useVehicleList();
  const vehicles = query.data?.pages.flatMap((page) => page.items) ?? [];
  const vehicle = vehicles.find(({ id }) => id === route.params.vehicleId);

  if (!vehicle) {
    // A cached list lacks a newly linked vehicle until its refetch ends.
    const data = query.isFetching || query.isError ? undefined : query.data;
    return <LoadingScreen title={t('book')} query={{ ...query, data }} />;
  }
  return (
    <BookServiceWizard
      start={{ vehicle, canChooseVehicle: vehicles.length > 1 }}
      vehicles={vehicles}
    />
  );
}
