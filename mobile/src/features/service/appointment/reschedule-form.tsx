import { StackActions, useNavigation } from '@react-navigation/native';
import type { Appointment, CentreSlots, ServiceCentre } from '@vos/domain/service/schemas';
import type { IsoDate } from '@vos/domain/values/india-time';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useFormatters } from '../../../i18n/use-formatters';
import { useStrings } from '../../../i18n/use-strings';
import { FailureNotice, Notice } from '../../../ui/notice';
import { QueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { WriteButton } from '../../../ui/write-button';
import { useRescheduleAppointment } from '../mutations';
import { useSlots } from '../queries';
import { SlotPicker } from '../slots/slot-picker';
import { appointmentStrings } from './strings';

interface RescheduleFormProps {
  appointment: Appointment;
  /** Differs from the appointment's when the owner waited for a day at another centre. */
  centre: ServiceCentre;
  initialDay?: IsoDate;
  initialSlots?: CentreSlots;
}

export function RescheduleForm({
  appointment,
  centre,
  initialDay,
  initialSlots,
}: RescheduleFormProps) {
  const t = useStrings(appointmentStrings);
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const query = useSlots(centre.id, initialSlots);
  const rescheduleAppointment = useRescheduleAppointment(appointment.id);
  const [chosenStart, setChosenStart] = useState<string>();
  // A chosen slot that has since filled is no longer selected.
  const slotStart = query.data?.openSlots.find(({ start }) => start === chosenStart)?.start;

  function selectSlot(start: string): void {
    if (rescheduleAppointment.isPending) return;
    rescheduleAppointment.reset();
    setChosenStart(start);
  }

  function submitForm(): void {
    if (!slotStart) return;
    rescheduleAppointment.mutate(
      { centreId: centre.id, slotStart },
      {
        onSuccess: ({ id }) => navigation.dispatch(StackActions.popTo('AppointmentDetail', { id })),
      },
    );
  }

  const footer = (
    <>
      <FailureNotice error={rescheduleAppointment.error} />
      <WriteButton
        label={
          slotStart ? t('moveTo', { time: formatInstant(slotStart, 'weekdayDateTime') }) : t('move')
        }
        disabledReason={slotStart ? undefined : t('chooseTime')}
        isBusy={rescheduleAppointment.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t('reschedule')} onRefresh={query.refetch} footer={footer}>
      <Notice
        icon={Clock}
        title={t('currentTime')}
        text={`${formatInstant(appointment.slotStart, 'weekdayDateTime')} · ${appointment.centre.name}`}
      />
      {centre.id !== appointment.centreId && <Text variant="heading">{centre.name}</Text>}
      <QueryContent query={query}>
        {(slots) => (
          <SlotPicker
            slots={slots}
            centre={centre}
            vehicleId={appointment.vehicleId}
            initialDay={initialDay}
            selectedStart={slotStart}
            onSelect={selectSlot}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
