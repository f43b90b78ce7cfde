import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isLiveStatus } from '@vos/domain/service/appointment';
import { formatCentreAddress } from '@vos/domain/service/centre-address';
import type { Appointment } from '@vos/domain/service/schemas';
import { useFormatters } from '../../../i18n/use-formatters';
import { useStrings } from '../../../i18n/use-strings';
import { CallButton } from '../../../ui/call-button';
import { Card } from '../../../ui/card';
import { Deferred } from '../../../ui/deferred';
import { Stack } from '../../../ui/layout';
import { getVisibleData, QueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { WriteButton } from '../../../ui/write-button';
import { useAppointment } from '../queries';
import { serviceStrings } from '../strings';
import { VisitRows } from '../visit-rows';
import { AppointmentChip } from './appointment-chip';
import { CalendarButton, DirectionsButton } from './centre-actions';
import { ChangeSection } from './change-section';
import { appointmentStrings } from './strings';

interface SectionProps {
  appointment: Appointment;
}

function StatusSection({ appointment: { status, slotStart } }: SectionProps) {
  const t = useStrings(serviceStrings);
  const { formatInstant } = useFormatters();
  return (
    <Stack gap="sm">
      <AppointmentChip status={status} />
      <Stack accessible>
        <Text variant="display">{formatInstant(slotStart, 'weekdayDate')}</Text>
        <Text variant="title">{formatInstant(slotStart, 'time')}</Text>
      </Stack>
      <Text color="muted" aria-live="polite">
        {t(`next.${status}`)}
      </Text>
    </Stack>
  );
}

function CentreSection({ appointment }: SectionProps) {
  const t = useStrings(serviceStrings);
  const { centre, status } = appointment;
  return (
    <Card>
      <Stack>
        <Text variant="heading">{centre.name}</Text>
        <Text color="muted" selectable>
          {formatCentreAddress(centre)}
        </Text>
      </Stack>
      <CallButton number={centre.phone} label={t('callCentre')} />
      {isLiveStatus(status) && <CalendarButton appointment={appointment} />}
    </Card>
  );
}

function LabelledText({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <Stack accessible>
      <Text color="muted">{label}</Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

function VisitSection({ appointment }: SectionProps) {
  const t = useStrings(appointmentStrings);
  const { vehicle, serviceType, odometerKm, finalOdometerKm, notes, workDone } = appointment;
  return (
    <Card>
      <VisitRows
        vehicle={vehicle}
        serviceType={serviceType}
        odometerKm={finalOdometerKm ?? odometerKm}
      />
      <LabelledText label={t('notes')} text={notes} />
      <LabelledText label={t('workDone')} text={workDone} />
    </Card>
  );
}

function PrimaryAction({ appointment: { status, centre, vehicleId } }: SectionProps) {
  const t = useStrings(serviceStrings);
  const navigation = useNavigation();
  if (isLiveStatus(status)) return <DirectionsButton centre={centre} />;
  return (
    <WriteButton
      label={t('book')}
      onPress={() => navigation.dispatch(StackActions.replace('BookService', { vehicleId }))}
    />
  );
}

export function AppointmentDetailScreen({ route }: StaticScreenProps<{ id: string }>) {
  const t = useStrings(appointmentStrings);
  const query = useAppointment(route.params.id);
  const loadedAppointment = getVisibleData(query);
  const hasAction = loadedAppointment && loadedAppointment.status !== 'COMPLETED';

  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={hasAction && <PrimaryAction appointment={loadedAppointment} />}
    >
      <QueryContent query={query}>
        {(appointment) => (
          <>
            <StatusSection appointment={appointment} />
            <CentreSection appointment={appointment} />
            <VisitSection appointment={appointment} />
            <Deferred>
              {isLiveStatus(appointment.status) && <ChangeSection appointment={appointment} />}
            </Deferred>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
