import { useNavigation } from '@react-navigation/native';
import type { VehicleDetail } from '@vos/domain/vehicle-detail/contract';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { AppointmentCard } from './appointment/appointment-card';
import { ServiceButton } from './service-button';
import { ServiceDueRow } from './service-due-row';
import { ServiceRecordCard } from './service-record-card';
import { serviceStrings } from './strings';

// One fewer than the server sends, so that an extra record shows that there are more.
const SHOWN_RECORD_COUNT = 2;

export function BookServiceButton({ vehicle }: { vehicle: VehicleDetail }) {
  return <ServiceButton vehicleId={vehicle.id} appointmentId={vehicle.appointment?.id ?? null} />;
}

export function UpcomingServiceSection({ vehicle }: { vehicle: VehicleDetail }) {
  const t = useStrings(serviceStrings);
  return (
    <Section title={t('service')}>
      {vehicle.appointment && <AppointmentCard appointment={vehicle.appointment} />}
      <Card flush>
        <ServiceDueRow serviceDue={vehicle.serviceDue} />
      </Card>
    </Section>
  );
}

export function ServiceHistorySection({
  vehicle: { id, serviceHistory },
}: {
  vehicle: VehicleDetail;
}) {
  const t = useStrings(serviceStrings);
  const navigation = useNavigation();
  return (
    <Section title={t('history')}>
      {serviceHistory.length === 0 && (
        <Card flush>
          <ListRow title={t('noHistoryTitle')} subtitle={t('noHistoryText')} />
        </Card>
      )}
      {serviceHistory.slice(0, SHOWN_RECORD_COUNT).map((record) => (
        <ServiceRecordCard key={record.id} record={record} />
      ))}
      {serviceHistory.length > SHOWN_RECORD_COUNT && (
        <Button
          variant="text"
          label={t('fullHistory')}
          onPress={() => navigation.navigate('ServiceHistory', { vehicleId: id })}
        />
      )}
    </Section>
  );
}
