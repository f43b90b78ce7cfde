import { yupResolver } from '@hookform/resolvers/yup';
import { SERVICE_TYPE_NAMES, SERVICE_TYPES } from '@vos/domain/service/appointment';
import { parseKilometres } from '@vos/domain/values/whole-number';
import { memo } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../../i18n/use-formatters';
import { useLanguage, useStrings } from '../../../i18n/use-strings';
import { Button } from '../../../ui/button';
import { Choice, ChoiceMark } from '../../../ui/choice';
import { Row, Stack } from '../../../ui/layout';
import { FailureNotice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { FormTextField } from '../../../ui/text-field';
import { buildOdometerSchema } from './form-schemas';
import { StepScreen, type StepProps } from './step-screen';
import { wizardStrings } from './strings';

const ServiceTypeChoices = memo(function ServiceTypeChoices({ context, send }: StepProps) {
  const t = useStrings(wizardStrings);
  const names = useStrings(SERVICE_TYPE_NAMES);
  return (
    <Stack role="radiogroup" aria-label={t('step.details')} gap="sm">
      {SERVICE_TYPES.map((serviceType) => (
        <Choice
          key={serviceType}
          isSelected={serviceType === context.serviceType}
          onSelect={() => send({ type: 'EDIT', changes: { serviceType } })}
        >
          <Row gap="md">
            <ChoiceMark isSelected={serviceType === context.serviceType} />
            <Stack fill>
              <Text variant="label">{names[serviceType]}</Text>
              <Text variant="caption" color="muted">
                {t(`typeHint.${serviceType}`)}
              </Text>
            </Stack>
          </Row>
        </Choice>
      ))}
    </Stack>
  );
});

function JumpSheet({
  readingKm,
  storedKm,
  send,
}: Pick<StepProps, 'send'> & { readingKm: number; storedKm: number }) {
  const t = useStrings(wizardStrings);
  const { formatKilometres } = useFormatters();
  const editReading = () => send({ type: 'BACK' });
  return (
    <Sheet title={t('jumpTitle')} onClose={editReading}>
      <Text>
        {t('jumpText', {
          reading: formatKilometres(readingKm),
          increase: formatKilometres(readingKm - storedKm),
        })}
      </Text>
      <Button label={t('jumpConfirm')} onPress={() => send({ type: 'CONFIRM' })} />
      <Button variant="secondary" label={t('jumpEdit')} onPress={editReading} />
    </Sheet>
  );
}

interface DetailsStepProps extends StepProps {
  storedKm: number;
  isConfirmingJump: boolean;
}

export function DetailsStep({ context, send, storedKm, isConfirmingJump }: DetailsStepProps) {
  const t = useStrings(wizardStrings);
  const { formatDate, formatKilometres } = useFormatters();
  const { vehicle, centre, day, odometerKm } = context;
  const form = useForm({
    resolver: yupResolver(buildOdometerSchema(storedKm, useLanguage())),
    defaultValues: { odometerText: context.odometerText },
  });
  const submitForm = () =>
    void form.handleSubmit(({ odometerText }) => {
      const reading = parseKilometres(odometerText);
      Keyboard.dismiss();
      if ('value' in reading)
        send({ type: 'SUBMIT_ODOMETER', odometerKm: reading.value, storedKm });
    })();

  return (
    <StepScreen
      step="details"
      context={context}
      send={send}
      footer={<Button label={t('next')} onPress={submitForm} />}
    >
      <Text color="muted">
        {[vehicle.model, centre?.name, day && formatDate(day, 'weekdayDate')]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <FailureNotice error={context.failure} />
      <FormTextField
        control={form.control}
        name="odometerText"
        label={t('odometerLabel')}
        hint={t('odometerHint', { reading: formatKilometres(storedKm) })}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(odometerText) => send({ type: 'EDIT', changes: { odometerText } })}
      />
      <ServiceTypeChoices context={context} send={send} />
      {isConfirmingJump && odometerKm !== undefined && (
        <JumpSheet readingKm={odometerKm} storedKm={storedKm} send={send} />
      )}
    </StepScreen>
  );
}
