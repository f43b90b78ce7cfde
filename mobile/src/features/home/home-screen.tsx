import { maker } from '@vos/domain/maker';
import { useStrings } from '../../i18n/use-strings';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { InboxButton } from '../notifications/inbox-button';
import { RoadsideButton } from '../roadside/home-sections';
import { HomeContent } from './home-content';
import { useHome } from './queries';

export function HomeScreen() {
  const query = useHome();
  return (
    <Screen
      title={useStrings(maker.name)}
      action={<InboxButton home={query.data} />}
      footer={<RoadsideButton home={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>{(home) => <HomeContent home={home} />}</QueryContent>
    </Screen>
  );
}
