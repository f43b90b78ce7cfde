import { useConnectionStatus } from '../api/context';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/use-strings';
import { Button, type ButtonProps } from './button';

/** Why nothing can be saved now, or undefined while online. */
export function useWriteBlockedReason(): string | undefined {
  const t = useStrings(commonStrings);
  const status = useConnectionStatus();
  return status === 'online' ? undefined : t(`blocked.${status}`);
}

/** A button for an action that writes to the server: disabled, with the reason, unless online. */
export function WriteButton({ disabledReason, ...props }: ButtonProps) {
  const blockedReason = useWriteBlockedReason();
  return <Button {...props} disabledReason={disabledReason ?? blockedReason} />;
}
