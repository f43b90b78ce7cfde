import { yupResolver } from '@hookform/resolvers/yup';
import { parseCode } from '@vos/domain/auth/one-time-code';
import { errors } from '@vos/domain/errors';
import { SECOND_MS } from '@vos/domain/values/duration';
import { formatPhone } from '@vos/domain/values/phone';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { ApiFailure } from '../../api/failure';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { usePhoneTime } from '../../lib/use-phone-time';
import { Button } from '../../ui/button';
import { HelplineButton } from '../../ui/call-button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { useRequestCode, useSubmitCode, type SentCode } from './queries';
import { SignInFailure } from './sign-in-failure';
import { authStrings } from './strings';

interface CodeScreenProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onBack: () => void;
}

function ResendButton({ sentCode, onResent }: Omit<CodeScreenProps, 'onBack'>) {
  const t = useStrings(authStrings);
  const requestCode = useRequestCode(onResent);
  const seconds = Math.ceil((sentCode.resendTime - usePhoneTime(SECOND_MS)) / SECOND_MS);

  return (
    <>
      <SignInFailure error={requestCode.error} />
      <Button
        variant="secondary"
        label={t('resend')}
        isBusy={requestCode.isPending}
        disabledReason={seconds > 0 ? t('resendWait', { seconds }) : undefined}
        onPress={() => requestCode.mutate(sentCode.phone)}
      />
    </>
  );
}

export function CodeScreen({ sentCode, onResent, onBack }: CodeScreenProps) {
  const t = useStrings(authStrings);
  const { formatFailure } = useFormatters();
  const submitCode = useSubmitCode(sentCode.phone);
  useHardwareBack(onBack);

  const schema = object({
    code: string().transform(parseCode).required(useStrings(errors.CODE_MALFORMED)),
  });
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const attemptsLeft =
    submitCode.error instanceof ApiFailure ? submitCode.error.extensions.attemptsLeft : undefined;
  const isIncorrect = attemptsLeft !== undefined;

  function submitForm(): void {
    if (!submitCode.isPending) void form.handleSubmit(({ code }) => submitCode.mutate(code))();
  }

  return (
    <Screen
      title={t('codeTitle')}
      onBack={onBack}
      footer={
        <>
          {!isIncorrect && <SignInFailure error={submitCode.error} />}
          <Button label={t('signIn')} isBusy={submitCode.isPending} onPress={submitForm} />
          <HelplineButton variant="text" />
        </>
      }
    >
      <Text color="muted">{t('codeSent', { phone: formatPhone(sentCode.phone) })}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('codeLabel')}
        error={isIncorrect ? formatFailure(submitCode.error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        contentStyle={{ fontSize: 24, letterSpacing: 8 }}
        onChangeText={(text) => parseCode(text) && submitForm()}
        onSubmitEditing={submitForm}
      />
      {isIncorrect && (
        <Text>
          {attemptsLeft > 0 ? t('attemptsLeft', { count: attemptsLeft }) : t('noAttemptsLeft')}
        </Text>
      )}
      <ResendButton sentCode={sentCode} onResent={onResent} />
    </Screen>
  );
}
