import { yupResolver } from '@hookform/resolvers/yup';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { errors } from '@vos/domain/errors';
import { parseEmail } from '@vos/domain/profile/email';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { useStrings } from '../../i18n/use-strings';
import { FailureNotice, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { WriteButton } from '../../ui/write-button';
import { authStrings } from '../auth/strings';
import { DiscardGuard } from './discard-guard';
import { useProfile, useRequestEmailCode } from './queries';
import { RemoveEmailButton } from './remove-email-button';
import { profileStrings } from './strings';

export function EditEmailScreen() {
  const t = useStrings(profileStrings);
  const sendLabel = useStrings(authStrings)('sendCode');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const currentEmail = useProfile().data?.email;
  const requestCode = useRequestEmailCode((sent) => {
    if (navigation.isFocused()) navigation.navigate('ConfirmEmail', sent);
  });
  const schema = object({
    email: string()
      .transform(parseEmail)
      .required(useStrings(errors.EMAIL_INVALID))
      .notOneOf([currentEmail ?? ''], t('emailUnchanged')),
  });
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '' } });
  const submitForm = () => void form.handleSubmit(({ email }) => requestCode.mutate(email))();

  return (
    <Screen
      title={t('email')}
      footer={
        <>
          <FailureNotice error={requestCode.error} />
          <WriteButton label={sendLabel} isBusy={requestCode.isPending} onPress={submitForm} />
        </>
      }
    >
      {currentEmail ? (
        <Notice tone="success" icon={MailCheck} title={currentEmail} text={t('emailConfirmed')} />
      ) : (
        <Text color="muted">{t('emailIntro')}</Text>
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t(currentEmail ? 'newEmailLabel' : 'emailLabel')}
        hint={t('emailHint')}
        autoFocus={!currentEmail}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {currentEmail ? <RemoveEmailButton /> : null}
      <DiscardGuard hasChanges={form.formState.isDirty && isFocused} />
    </Screen>
  );
}
