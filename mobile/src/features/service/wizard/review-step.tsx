import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ServiceCentre } from '@vos/domain/service/schemas';
import { useForm } from 'react-hook-form';
import { ApiFailure } from '../../../api/failure';
import { useFormatters } from '../../../i18n/use-formatters';
import { useLanguage, useStrings } from '../../../i18n/use-strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Stack } from '../../../ui/layout';
import { FailureNotice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { FormTextField } from '../../../ui/text-field';
import { WriteButton } from '../../../ui/write-button';
import { serviceStrings } from '../strings';
import { VisitRows } from '../visit-rows';
import { buildNotesSchema } from './form-schemas';
import { StepScreen, type StepProps } from './step-screen';
import { wizardStrings } from './strings';

interface ReviewStepProps extends StepProps {
  answers: { centre: ServiceCentre; slotStart: string; odometerKm: number };
  isSubmitting: boolean;
}

export function ReviewStep({ context, send, answers, isSubmitting }: ReviewStepProps) {
  const t = useStrings(wizardStrings);
  const translateService = useStrings(serviceStrings);
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const { failure, vehicle, serviceType, notes } = context;
  const form = useForm({
    resolver: yupResolver(buildNotesSchema(useLanguage())),
    defaultValues: { notes },
    mode: 'onChange',
  });
  const existingId = failure instanceof ApiFailure ? failure.extensions.existingId : undefined;

  const footer = (
    <>
      <FailureNotice error={failure} />
      {existingId ? (
        <Button
          label={translateService('viewAppointment')}
          onPress={() => navigation.navigate('AppointmentDetail', { id: existingId })}
        />
      ) : (
        <WriteButton
          label={t('confirm')}
          isBusy={isSubmitting}
          onPress={() => void form.handleSubmit(() => send({ type: 'CONFIRM' }))()}
        />
      )}
    </>
  );

  return (
    <StepScreen step="review" context={context} send={send} footer={footer}>
      <Card>
        <Stack>
          <Text variant="title">{formatInstant(answers.slotStart, 'weekdayDateTime')}</Text>
          <Text color="muted">{answers.centre.name}</Text>
        </Stack>
        <VisitRows vehicle={vehicle} serviceType={serviceType} odometerKm={answers.odometerKm} />
      </Card>
      <FormTextField
        control={form.control}
        name="notes"
        label={t('notesLabel')}
        hint={t('notesHint')}
        multiline
        numberOfLines={4}
        readOnly={isSubmitting}
        onChangeText={(text) => send({ type: 'EDIT', changes: { notes: text } })}
      />
    </StepScreen>
  );
}
