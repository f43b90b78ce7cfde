import { formatPhone } from '@vos/domain/values/phone';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/use-strings';
import { useServices } from '../ports/services';
import { useDeviceState } from '../storage/device-state';
import { Button, type ButtonProps } from './button';
import { Stack } from './layout';
import { Notice } from './notice';

export function CallButton({
  number,
  label,
  variant = 'secondary',
}: Pick<ButtonProps, 'label' | 'variant'> & { number: string }) {
  const t = useStrings(commonStrings);
  const { launcher } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Stack gap="sm">
      {hasFailed && (
        <Notice tone="error" text={t('dialManually', { number: formatPhone(number) })} />
      )}
      <Button
        label={label}
        variant={variant}
        icon={Phone}
        onPress={() => void launcher.dialNumber(number).catch(() => setHasFailed(true))}
      />
    </Stack>
  );
}

export function HelplineButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const t = useStrings(commonStrings);
  return (
    <CallButton number={useDeviceState('helpline')} label={t('callHelpline')} variant={variant} />
  );
}
