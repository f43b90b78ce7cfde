import { formatPhone } from '@vos/domain/values/phone';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useSessionManager } from '../auth/session-manager';
import { useProfile } from './queries';
import { profileStrings } from './strings';

export function ProfileScreen() {
  const t = useStrings(profileStrings);
  const query = useProfile();
  const { signOut } = useSessionManager();

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(user) => (
          <Card>
            <DetailRow label={t('name')} value={user.name} />
            <DetailRow label={t('phone')} value={formatPhone(user.phone)} />
          </Card>
        )}
      </QueryContent>
      <Button variant="secondary" label={t('signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}
