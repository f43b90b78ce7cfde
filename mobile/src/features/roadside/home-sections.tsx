import { useNavigation } from '@react-navigation/native';
import type { Home } from '@vos/domain/home/contract';
import type { RoadsideRequest } from '@vos/domain/roadside/contract';
import Siren from 'lucide-react-native/icons/siren';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useRoadsideRequest } from './queries';
import { useOpenRoadsideSheet } from './sheet-provider';
import { StatusSummary } from './status-summary';
import { roadsideStrings } from './strings';

/** `home` is undefined while nothing is loaded or cached. */
export function RoadsideButton({ home }: { home: Home | undefined }) {
  const t = useStrings(roadsideStrings);
  const openSheet = useOpenRoadsideSheet();
  return (
    <Button
      variant="roadside"
      icon={Siren}
      label={t('title')}
      onPress={() => openSheet({ home })}
    />
  );
}

function LiveRequestCard({ request }: { request: RoadsideRequest }) {
  const navigation = useNavigation();
  // Unlike Home's query, this one polls, and it caches the status screen for offline use.
  const { data: latestRequest = request } = useRoadsideRequest(request.id);
  return (
    <Card onPress={() => navigation.navigate('RoadsideStatus', { id: request.id })}>
      <StatusSummary request={latestRequest} />
    </Card>
  );
}

export function LiveRequestCards({ home }: { home: Home }) {
  return home.roadsideRequests.map((request) => (
    <LiveRequestCard key={request.id} request={request} />
  ));
}
