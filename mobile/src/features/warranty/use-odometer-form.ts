import { yupResolver } from '@hookform/resolvers/yup';
import { formatWholeNumber, parseKilometres } from '@vos/domain/values/whole-number';
import { useForm } from 'react-hook-form';
import { useFormatters } from '../../i18n/use-formatters';
import { useLanguage, useStrings } from '../../i18n/use-strings';
import { buildOdometerSchema } from '../service/wizard/form-schemas';
import { warrantyStrings } from './strings';

/** The buyer's odometer declaration, prefilled with `storedKm`. */
export function useOdometerForm(
  { storedKm, maxKm }: { storedKm: number; maxKm: number },
  onSubmit: (odometerKm: number) => void,
) {
  const t = useStrings(warrantyStrings);
  const { formatKilometres } = useFormatters();

  const schema = buildOdometerSchema(storedKm, useLanguage()).test(({ odometerText }, context) => {
    const reading = parseKilometres(odometerText);
    if ('error' in reading || reading.value <= maxKm) return true;
    const message = t('odometerTooHigh', { distance: formatKilometres(maxKm) });
    return context.createError({ path: 'odometerText', message });
  });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { odometerText: formatWholeNumber(storedKm) },
  });
  const submitForm = handleSubmit(({ odometerText }) => {
    const reading = parseKilometres(odometerText);
    if ('value' in reading) onSubmit(reading.value);
  });

  return { control, submitForm: () => void submitForm() };
}
