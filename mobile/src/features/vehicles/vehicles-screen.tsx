import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useCachedVehicleList, useVehicleList } from './queries';
import { vehicleStrings } from './strings';
import { VehicleCard } from './vehicle-card';

/** A component, so that a change of focus does not render the list while another screen opens. */
function VehicleListFetcher(): null {
  useVehicleList();
  return null;
}

export function VehiclesScreen() {
  const t = useStrings(vehicleStrings);
  const navigation = useNavigation();
  const query = useCachedVehicleList();

  return (
    <Screen title={t('title')} scrolls={false}>
      <VehicleListFetcher />
      <PagedList
        query={query}
        renderItem={(vehicle) => <VehicleCard vehicle={vehicle} />}
        empty={
          <EmptyState icon={CarFront} title={t('emptyTitle')} text={t('emptyText')}>
            <Button label={t('addVehicle')} onPress={() => navigation.navigate('LinkBooking')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
