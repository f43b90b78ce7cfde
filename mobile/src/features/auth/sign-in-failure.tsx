import { isServerUnreachable } from '../../api/failure';
import { useStrings } from '../../i18n/use-strings';
import { FailureNotice, Notice } from '../../ui/notice';
import { authStrings } from './strings';

export function SignInFailure({ error }: { error: unknown }) {
  const t = useStrings(authStrings);
  return isServerUnreachable(error) ? (
    <Notice tone="error" text={t('unreachable')} />
  ) : (
    <FailureNotice error={error} />
  );
}
