import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useStrings } from '../../i18n/use-strings';
import { CarPicture } from '../../ui/car/car-picture';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useBookingList } from './queries';
import { StageChip } from './stage-chip';
import { bookingStrings } from './strings';

export function BookingListScreen() {
  const t = useStrings(bookingStrings);
  const navigation = useNavigation();
  const query = useBookingList();

  return (
    <Screen title={t('listTitle')} scrolls={false}>
      <PagedList
        query={query}
        empty={
          <EmptyState icon={ClipboardList} title={t('listEmptyTitle')} text={t('listEmptyText')} />
        }
        renderItem={({ id, model, bookingNo, bodyStyle, colour, stage }) => (
          <Card onPress={() => navigation.navigate('BookingDetail', { id })}>
            <Row gap="md" justify="space-between" wrap>
              <Stack gap="xs" style={{ flexShrink: 1 }}>
                <Text variant="heading">{model}</Text>
                <Text variant="caption" color="muted">
                  {bookingNo}
                </Text>
                <StageChip stage={stage} />
              </Stack>
              <CarPicture bodyStyle={bodyStyle} colour={colour} width={136} />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
