import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { MAX_REFERENCE_LENGTH } from '@vos/domain/values/limits';
import { normalizeTypedText } from '@vos/domain/values/typed-text';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { WriteButton } from '../../ui/write-button';
import { useLinkBooking } from './queries';
import { bookingStrings } from './strings';

export function LinkBookingScreen() {
  const t = useStrings(bookingStrings);
  const { formatFailure } = useFormatters();
  const navigation = useNavigation();
  const linkBooking = useLinkBooking();

  const schema = object({
    reference: string()
      .transform(normalizeTypedText)
      .required(t('referenceEmpty'))
      .max(MAX_REFERENCE_LENGTH, t('referenceTooLong')),
  });
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { reference: '' } });
  const submitForm = () =>
    void form.handleSubmit(({ reference }) =>
      linkBooking.mutate(reference, { onSuccess: () => navigation.goBack() }),
    )();

  return (
    <Screen
      title={t('link')}
      footer={
        <WriteButton label={t('linkSubmit')} isBusy={linkBooking.isPending} onPress={submitForm} />
      }
    >
      <Text color="muted">{t('linkIntro')}</Text>
      <FormTextField
        control={form.control}
        name="reference"
        label={t('referenceLabel')}
        hint={t('referenceHint')}
        error={linkBooking.error ? formatFailure(linkBooking.error) : undefined}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={() => linkBooking.isError && linkBooking.reset()}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
