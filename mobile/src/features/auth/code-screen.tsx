import { formatPhone } from '@vos/domain/values/phone';
import { useStrings } from '../../i18n/use-strings';
import { HelplineButton } from '../../ui/call-button';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { CodeEntryScreen } from './code-entry-screen';
import { useRequestCode, useSubmitCode, type SentCode } from './queries';
import { SignInFailure } from './sign-in-failure';
import { authStrings } from './strings';

interface CodeScreenProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onBack: () => void;
}

export function CodeScreen({ sentCode: { phone, resendTime }, onResent, onBack }: CodeScreenProps) {
  const t = useStrings(authStrings);
  const requestCode = useRequestCode(onResent);
  const submitCode = useSubmitCode(phone);
  useHardwareBack(onBack);

  return (
    <CodeEntryScreen
      recipient={phone}
      resendTime={resendTime}
      requestCode={requestCode}
      introduction={t('codeSent', { phone: formatPhone(phone) })}
      submitLabel={t('signIn')}
      submitCode={submitCode}
      Failure={SignInFailure}
      secondaryAction={<HelplineButton variant="text" />}
      onBack={onBack}
    />
  );
}
