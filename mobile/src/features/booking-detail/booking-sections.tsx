import { useNavigation } from '@react-navigation/native';
import type { BookingDetail } from '@vos/domain/booking-detail/contract';
import { buildTimeline } from '@vos/domain/bookings/timeline';
import { isStartOfIndiaDay } from '@vos/domain/values/india-time';
import { formatPaise } from '@vos/domain/values/money';
import FileText from 'lucide-react-native/icons/file-text';
import Truck from 'lucide-react-native/icons/truck';
import { commonStrings } from '../../i18n/common-strings';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { CallButton } from '../../ui/call-button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Divider } from '../../ui/divider';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Timeline } from '../../ui/timeline';
import { deliveryStrings } from '../bookings/delivery-strings';
import { bookingStrings } from '../bookings/strings';
import { useDocumentProgress } from '../documents/use-document-progress';
import { bookingDetailStrings } from './strings';

export function BookingLinks({ booking }: { booking: BookingDetail }) {
  const t = useStrings(bookingDetailStrings);
  const deliveryTitle = useStrings(deliveryStrings)('title');
  const navigation = useNavigation();
  const documents = useDocumentProgress(booking);
  const { id } = booking;

  return (
    <Card flush>
      <ListRow
        icon={FileText}
        tone={documents.needsAction ? 'warning' : 'accent'}
        title={t('documents')}
        subtitle={documents.summary}
        onPress={() => navigation.navigate('Documents', { id })}
      />
      <Divider />
      <ListRow
        icon={Truck}
        title={deliveryTitle}
        subtitle={booking.deliveryUpdates[0]?.note}
        onPress={() => navigation.navigate('DeliveryTracking', { id })}
      />
    </Card>
  );
}

export function ProgressSection({ booking }: { booking: BookingDetail }) {
  const t = useStrings(bookingDetailStrings);
  const translateBooking = useStrings(bookingStrings);
  const { formatInstant } = useFormatters();
  const items = buildTimeline(booking, useDocumentProgress(booking).isComplete).map(
    ({ stage, state, at }) => ({
      title: translateBooking(`stage.${stage}`),
      // An import gives only the day of booking, which is stored as its midnight.
      caption: at && formatInstant(at, isStartOfIndiaDay(at) ? 'date' : 'dateTime'),
      state,
    }),
  );

  return (
    <Section title={t('progress')}>
      <Card>
        <Timeline items={items} />
      </Card>
    </Section>
  );
}

export function DetailsSection({
  booking: { bookingNo, amountPaid, dealer },
}: {
  booking: BookingDetail;
}) {
  const t = useStrings(bookingDetailStrings);
  const callLabel = useStrings(commonStrings)('callDealer');

  return (
    <Section title={t('details')}>
      <Card>
        <DetailRow label={t('bookingNo')} value={bookingNo} />
        <DetailRow label={t('amountPaid')} value={formatPaise(amountPaid)} />
        <DetailRow label={t('dealer')} value={`${dealer.name}, ${dealer.city}`} />
        <CallButton number={dealer.phone} label={callLabel} />
      </Card>
    </Section>
  );
}

/** The one thing that the customer can do at this stage, if there is any. */
export function NextAction({ booking }: { booking: BookingDetail }) {
  const t = useStrings(bookingDetailStrings);
  const navigation = useNavigation();
  const documents = useDocumentProgress(booking);
  const { id, vehicleId, stage, dealer } = booking;

  if (vehicleId)
    return (
      <Button
        label={t('viewVehicle')}
        onPress={() => navigation.navigate('VehicleDetail', { id: vehicleId })}
      />
    );
  if (documents.needsAction)
    return (
      <Button
        label={t('uploadDocuments')}
        onPress={() => navigation.navigate('Documents', { id })}
      />
    );
  if (stage === 'READY')
    return <CallButton variant="primary" number={dealer.phone} label={t('arrangeHandover')} />;
  return null;
}
