import type { StaticScreenProps } from '@react-navigation/native';
import { useStrings } from '../../../i18n/use-strings';
import { getVisibleData } from '../../../ui/query-content';
import { LoadingScreen } from '../loading-screen';
import { useAppointment } from '../queries';
import { RescheduleForm } from './reschedule-form';
import { appointmentStrings } from './strings';

export function RescheduleScreen({ route }: StaticScreenProps<{ id: string }>) {
  const t = useStrings(appointmentStrings);
  const query = useAppointment(route.params.id);
  const appointment = getVisibleData(query);

  if (!appointment) return <LoadingScreen title={t('reschedule')} query={query} />;
  return <RescheduleForm appointment={appointment} centre={appointment.centre} />;
}
