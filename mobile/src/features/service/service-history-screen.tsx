import type { StaticScreenProps } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { useStrings } from '../../i18n/use-strings';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useServiceHistory } from './queries';
import { ServiceRecordCard } from './service-record-card';
import { serviceStrings } from './strings';

export function ServiceHistoryScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const t = useStrings(serviceStrings);
  const query = useServiceHistory(route.params.vehicleId);

  return (
    <Screen title={t('history')} scrolls={false}>
      <PagedList
        query={query}
        renderItem={(record) => <ServiceRecordCard record={record} />}
        empty={<EmptyState icon={Wrench} title={t('noHistoryTitle')} text={t('noHistoryText')} />}
      />
    </Screen>
  );
}
