import type { StaticScreenProps } from '@react-navigation/native';
import { useStrings } from '../../i18n/use-strings';
import { CarSummary } from '../../ui/car/car-summary';
import { Deferred } from '../../ui/deferred';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useBooking } from '../bookings/queries';
import { StageChip } from '../bookings/stage-chip';
import { BookingLinks, DetailsSection, NextAction, ProgressSection } from './booking-sections';
import { NextStep } from './next-step';
import { bookingDetailStrings } from './strings';

export function BookingDetailScreen({ route }: StaticScreenProps<{ id: string }>) {
  const t = useStrings(bookingDetailStrings);
  const query = useBooking(route.params.id);

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(booking) => (
          <>
            <CarSummary
              car={booking}
              titleVariant="display"
              badge={<StageChip stage={booking.stage} />}
            />
            <NextStep booking={booking} />
            <NextAction booking={booking} />
            <BookingLinks booking={booking} />
            <Deferred>
              <ProgressSection booking={booking} />
              <DetailsSection booking={booking} />
            </Deferred>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
