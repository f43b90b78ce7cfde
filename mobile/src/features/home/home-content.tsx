import { useNavigation } from '@react-navigation/native';
import type { Home } from '@vos/domain/home/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { CarPicture } from '../../ui/car/car-picture';
import { CarSummary } from '../../ui/car/car-summary';
import { Card } from '../../ui/card';
import { Deferred } from '../../ui/deferred';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { NextStep } from '../booking-detail/next-step';
import { StageChip } from '../bookings/stage-chip';
import { bookingStrings } from '../bookings/strings';
import { LiveRequestCards } from '../roadside/home-sections';
import { NextAppointmentCard, VehicleServiceRow } from '../service/home-sections';
import { VehicleCard } from '../vehicles/vehicle-card';
import { homeStrings } from './strings';

// Two cards fill a phone's screen.
const FIRST_PAINT_CARD_COUNT = 2;

export function HomeContent({ home }: { home: Home }) {
  const t = useStrings(homeStrings);
  const translateBooking = useStrings(bookingStrings);
  const navigation = useNavigation();
  const isEmpty = home.bookings.length === 0 && home.vehicles.length === 0;
  const openLinkBooking = () => navigation.navigate('LinkBooking');
  const carCards = [
    ...home.bookings.map((booking) => (
      <Card
        key={booking.id}
        onPress={() => navigation.navigate('BookingDetail', { id: booking.id })}
      >
        <CarSummary car={booking} badge={<StageChip stage={booking.stage} />} />
        <NextStep booking={booking} />
      </Card>
    )),
    ...home.vehicles.map((vehicle) => (
      <Card key={vehicle.id} flush>
        <VehicleCard vehicle={vehicle} />
        <VehicleServiceRow vehicle={vehicle} />
      </Card>
    )),
  ];

  return (
    <>
      <LiveRequestCards home={home} />
      <NextAppointmentCard home={home} />
      {carCards.slice(0, FIRST_PAINT_CARD_COUNT)}
      <Deferred>{carCards.slice(FIRST_PAINT_CARD_COUNT)}</Deferred>

      {isEmpty && (
        <Stack justify="center" style={{ flexGrow: 1 }}>
          <CarPicture bodyStyle="SEDAN" colour="silver" width="85%" />
          <EmptyState title={t('emptyTitle')} text={t('emptyText')}>
            <Button label={translateBooking('link')} onPress={openLinkBooking} />
          </EmptyState>
        </Stack>
      )}
      <Card flush>
        {!isEmpty && (
          <ListRow
            icon={Plus}
            title={translateBooking('link')}
            subtitle={t('linkHint')}
            onPress={openLinkBooking}
          />
        )}
        {home.hasPastBookings && (
          <ListRow
            icon={ClipboardList}
            title={translateBooking('listTitle')}
            subtitle={t('allBookingsHint')}
            onPress={() => navigation.navigate('BookingList')}
          />
        )}
      </Card>
    </>
  );
}
