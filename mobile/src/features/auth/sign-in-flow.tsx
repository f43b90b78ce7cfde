import { useState } from 'react';
import { CodeScreen } from './code-screen';
import { PhoneScreen } from './phone-screen';
import type { SentCode } from './queries';

export function SignInFlow() {
  const [sentCode, setSentCode] = useState<SentCode>();
  const [previousPhone, setPreviousPhone] = useState('');
  if (!sentCode) return <PhoneScreen initialPhone={previousPhone} onSent={setSentCode} />;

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
