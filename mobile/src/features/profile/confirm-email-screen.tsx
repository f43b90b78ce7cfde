import {
  CommonActions,
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useStrings } from '../../i18n/use-strings';
import { useWriteBlockedReason } from '../../ui/write-button';
import { CodeEntryScreen } from '../auth/code-entry-screen';
import { useConfirmEmail, useRequestEmailCode } from './queries';
import { profileStrings } from './strings';

export function ConfirmEmailScreen({
  route,
}: StaticScreenProps<{ email: string; resendTime: number }>) {
  const { email, resendTime } = route.params;
  const t = useStrings(profileStrings);
  const navigation = useNavigation();
  const blockedReason = useWriteBlockedReason();
  const confirmEmail = useConfirmEmail(email);
  const requestCode = useRequestEmailCode((sent) => {
    confirmEmail.reset();
    navigation.dispatch(CommonActions.setParams(sent));
  });

  useEffect(() => {
    if (confirmEmail.isSuccess) navigation.dispatch(StackActions.popToTop());
  }, [confirmEmail.isSuccess, navigation]);

  return (
    <CodeEntryScreen
      // A new code starts with an empty field and a new countdown.
      key={resendTime}
      recipient={email}
      resendTime={resendTime}
      requestCode={requestCode}
      introduction={t('emailCodeSent', { email })}
      submitLabel={t('confirm')}
      submitCode={confirmEmail}
      disabledReason={blockedReason}
    />
  );
}
