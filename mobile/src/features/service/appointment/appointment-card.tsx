import { useNavigation } from '@react-navigation/native';
import type { Appointment } from '@vos/domain/service/schemas';
import { useFormatters } from '../../../i18n/use-formatters';
import { useStrings } from '../../../i18n/use-strings';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { serviceStrings } from '../strings';
import { AppointmentChip } from './appointment-chip';

export function AppointmentCard({ appointment }: { appointment: Appointment }) {
  const t = useStrings(serviceStrings);
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const { id, status, slotStart, vehicle, centre } = appointment;

  return (
    <Card onPress={() => navigation.navigate('AppointmentDetail', { id })}>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="tag" color="muted">
          {t('nextAppointment')}
        </Text>
        <AppointmentChip status={status} />
      </Row>
      <Stack>
        <Text variant="title">{formatInstant(slotStart, 'weekdayDateTime')}</Text>
        <Text>{`${vehicle.model} · ${centre.name}`}</Text>
      </Stack>
      <Text variant="caption" color="muted">
        {t(`next.${status}`)}
      </Text>
    </Card>
  );
}
