import type { StaticScreenProps } from '@react-navigation/native';
import { useStrings } from '../../i18n/use-strings';
import { Deferred } from '../../ui/deferred';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { DeliveryMap } from './delivery-map';
import {
  DateChangesSection,
  DeliveryDate,
  JourneySection,
  UpdatesSection,
} from './delivery-sections';
import { deliveryStrings } from './delivery-strings';
import { useBooking } from './queries';

export function DeliveryTrackingScreen({ route }: StaticScreenProps<{ id: string }>) {
  const t = useStrings(deliveryStrings);
  const query = useBooking(route.params.id);

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(booking) => (
          <>
            <DeliveryDate booking={booking} />
            <DeliveryMap booking={booking} />
            <Deferred>
              <JourneySection booking={booking} />
              <UpdatesSection booking={booking} />
              <DateChangesSection booking={booking} />
            </Deferred>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
