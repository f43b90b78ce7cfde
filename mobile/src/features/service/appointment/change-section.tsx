import { useNavigation } from '@react-navigation/native';
import { getChangeDeadline, findChangeRefusal } from '@vos/domain/service/appointment';
import { serviceErrors } from '@vos/domain/service/errors';
import type { Appointment } from '@vos/domain/service/schemas';
import { SECOND_MS } from '@vos/domain/values/duration';
import { useState } from 'react';
import { useServerTime } from '../../../api/use-server-time';
import { useFormatters } from '../../../i18n/use-formatters';
import { useLanguage, useStrings } from '../../../i18n/use-strings';
import { Button } from '../../../ui/button';
import { FailureNotice } from '../../../ui/notice';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { WriteButton } from '../../../ui/write-button';
import { useCancelAppointment } from '../mutations';
import { appointmentStrings } from './strings';

function CancelSheet({ appointment, onClose }: { appointment: Appointment; onClose: () => void }) {
  const t = useStrings(appointmentStrings);
  const { formatInstant } = useFormatters();
  const cancelAppointment = useCancelAppointment(appointment.id);

  return (
    <Sheet title={t('cancelTitle')} onClose={onClose}>
      <Text>
        {t('cancelText', { time: formatInstant(appointment.slotStart, 'weekdayDateTime') })}
      </Text>
      <FailureNotice error={cancelAppointment.error} />
      <WriteButton
        variant="destructive"
        label={t('cancelConfirm')}
        isBusy={cancelAppointment.isPending}
        onPress={() => cancelAppointment.mutate()}
      />
      <Button variant="text" label={t('keep')} onPress={onClose} />
    </Sheet>
  );
}

export function ChangeSection({ appointment }: { appointment: Appointment }) {
  const t = useStrings(appointmentStrings);
  const language = useLanguage();
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const refusal = findChangeRefusal(appointment, useServerTime(SECOND_MS));
  const deadline = formatInstant(getChangeDeadline(appointment.slotStart), 'weekdayDateTime');

  return (
    <Section title={t('changeTitle')}>
      {!refusal && <Text color="muted">{t('changeUntil', { time: deadline })}</Text>}
      <WriteButton
        variant="secondary"
        label={t('reschedule')}
        disabledReason={refusal && t('tooLateToReschedule')}
        onPress={() => navigation.navigate('Reschedule', { id: appointment.id })}
      />
      <WriteButton
        variant="destructive"
        label={t('cancel')}
        disabledReason={refusal && serviceErrors[refusal][language]}
        onPress={() => setIsConfirmingCancel(true)}
      />
      {isConfirmingCancel && (
        <CancelSheet appointment={appointment} onClose={() => setIsConfirmingCancel(false)} />
      )}
    </Section>
  );
}
