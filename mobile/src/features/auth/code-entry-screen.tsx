import { yupResolver } from '@hookform/resolvers/yup';
import type { UseMutationResult } from '@tanstack/react-query';
import { parseCode } from '@vos/domain/auth/one-time-code';
import { errors } from '@vos/domain/errors';
import { SECOND_MS } from '@vos/domain/values/duration';
import type { ComponentType, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { ApiFailure } from '../../api/failure';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { usePhoneTime } from '../../lib/use-phone-time';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { authStrings } from './strings';

type TextMutation = Pick<UseMutationResult, 'isPending' | 'error'> & {
  mutate: (text: string) => void;
};

interface ResendButtonProps {
  recipient: string;
  /** By the phone's clock, in epoch milliseconds. */
  resendTime: number;
  requestCode: TextMutation;
  disabledReason?: string;
}

interface CodeEntryScreenProps extends ResendButtonProps {
  introduction: string;
  submitLabel: string;
  submitCode: TextMutation;
  Failure?: ComponentType<{ error: unknown }>;
  secondaryAction?: ReactNode;
  onBack?: () => void;
}

function ResendButton({ recipient, resendTime, requestCode, disabledReason }: ResendButtonProps) {
  const t = useStrings(authStrings);
  const seconds = Math.ceil((resendTime - usePhoneTime(SECOND_MS)) / SECOND_MS);
  return (
    <Button
      variant="secondary"
      label={t('resend')}
      isBusy={requestCode.isPending}
      disabledReason={seconds > 0 ? t('resendWait', { seconds }) : disabledReason}
      onPress={() => requestCode.mutate(recipient)}
    />
  );
}

/** Takes the one-time code that was sent to a phone number or an e-mail address. */
export function CodeEntryScreen({
  introduction,
  submitLabel,
  submitCode,
  Failure = FailureNotice,
  secondaryAction,
  onBack,
  disabledReason,
  ...resendProps
}: CodeEntryScreenProps) {
  const t = useStrings(authStrings);
  const { formatFailure } = useFormatters();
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
    if (submitCode.isPending || disabledReason) return;
    void form.handleSubmit(({ code }) => submitCode.mutate(code))();
  }

  return (
    <Screen
      title={t('codeTitle')}
      onBack={onBack}
      footer={
        <>
          {!isIncorrect && <Failure error={submitCode.error} />}
          <Button
            label={submitLabel}
            isBusy={submitCode.isPending}
            disabledReason={disabledReason}
            onPress={submitForm}
          />
          {secondaryAction}
        </>
      }
    >
      <Text color="muted">{introduction}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('codeLabel')}
        error={isIncorrect ? formatFailure(submitCode.error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.5}
        style={{ fontSize: 24, letterSpacing: 8 }}
        onChangeText={(text) => parseCode(text) && submitForm()}
        onSubmitEditing={submitForm}
      />
      {isIncorrect && (
        <Text>
          {attemptsLeft > 0 ? t('attemptsLeft', { count: attemptsLeft }) : t('noAttemptsLeft')}
        </Text>
      )}
      <Failure error={resendProps.requestCode.error} />
      <ResendButton {...resendProps} disabledReason={disabledReason} />
    </Screen>
  );
}
