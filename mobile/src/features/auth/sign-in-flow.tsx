import { useEffect, useState, type ReactNode } from 'react';
import { useCrashReporter } from '../crash-reports/crash-reporter';
import { CodeScreen } from './code-screen';
import { PhoneScreen } from './phone-screen';
import type { SentCode } from './queries';

export function SignInFlow({ privacyLink }: { privacyLink: ReactNode }) {
  const [sentCode, setSentCode] = useState<SentCode>();
  const [previousPhone, setPreviousPhone] = useState('');
  const { addTrailEntry } = useCrashReporter();
  useEffect(() => addTrailEntry(sentCode ? 'SignInCode' : 'SignIn'), [addTrailEntry, sentCode]);
  if (!sentCode)
    return (
      <PhoneScreen initialPhone={previousPhone} privacyLink={privacyLink} onSent={setSentCode} />
    );

  return (
    <CodeScreen
      // A new code starts with an empty field and a new countdown.
      key={sentCode.resendTime}
      sentCode={sentCode}
      onResent={setSentCode}
      onBack={() => {
        setPreviousPhone(sentCode.phone);
        setSentCode(undefined);
      }}
    />
  );
}
