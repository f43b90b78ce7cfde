import type { StaticScreenProps } from '@react-navigation/native';
import { useStrings } from '../../i18n/use-strings';
import { RescheduleForm } from './appointment/reschedule-form';
import { LoadingScreen } from './loading-screen';
import { useWaitingListEntry } from './queries';
import { serviceStrings } from './strings';
import { BookServiceWizard } from './wizard/book-service-wizard';

/** Opens rescheduling on the entry's day if its vehicle has an appointment, and booking otherwise. */
export function WaitingListEntryScreen({ route }: StaticScreenProps<{ id: string }>) {
  const t = useStrings(serviceStrings);
  const query = useWaitingListEntry(route.params.id);
  if (!query.data) return <LoadingScreen title={t('book')} query={query} />;

  const { vehicle, centre, day, appointment, slots } = query.data;
  if (appointment)
    return (
      <RescheduleForm
        appointment={appointment}
        centre={centre}
        initialDay={day}
        initialSlots={slots}
      />
    );
  return (
    <BookServiceWizard
      start={{ vehicle, centre, day, canChooseVehicle: false }}
      vehicles={[vehicle]}
    />
  );
}
