import type { StaticScreenProps } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useDocumentViews } from './queries';
import { documentStrings } from './strings';

export function DocumentViewsScreen({ route }: StaticScreenProps<{ id: string }>) {
  const t = useStrings(documentStrings);
  const { formatInstant } = useFormatters();
  const query = useDocumentViews(route.params.id);

  return (
    <Screen title={t('viewsTitle')} scrolls={false}>
      <PagedList
        query={query}
        empty={<EmptyState icon={Eye} title={t('viewsEmptyTitle')} text={t('viewsEmptyText')} />}
        renderItem={({ staffName, type, viewedAt }) => (
          <Card flush>
            <ListRow
              icon={Eye}
              title={staffName}
              subtitle={`${t(`name.${type}`)} · ${formatInstant(viewedAt)}`}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
