import { yupResolver } from '@hookform/resolvers/yup';
import { formatWholeNumber, parseKilometres } from '@vos/domain/values/whole-number';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { warrantyStrings } from './strings';

/** The buyer's odometer declaration, prefilled with `minKm`. */
export function useOdometerForm(
  { minKm, maxKm }: { minKm: number; maxKm: number },
  onSubmit: (odometerKm: number) => void,
) {
  const t = useStrings(warrantyStrings);
  const { formatKilometres } = useFormatters();

  function findError(text: string): string | undefined {
    const reading = parseKilometres(text);
    if ('error' in reading) return t(`odometer.${reading.error}`);
    if (reading.value < minKm) return t('odometerTooLow', { distance: formatKilometres(minKm) });
    if (reading.value > maxKm) return t('odometerTooHigh', { distance: formatKilometres(maxKm) });
    return undefined;
  }

  const schema = object({
    odometer: string()
      .defined()
      .test((text, context) => {
        const message = findError(text);
        return message === undefined || context.createError({ message });
      }),
  });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { odometer: formatWholeNumber(minKm) },
  });
  const submitForm = handleSubmit(({ odometer }) => {
    const reading = parseKilometres(odometer);
    if ('value' in reading) onSubmit(reading.value);
  });

  return { control, submitForm: () => void submitForm() };
}
