import { useState } from 'react';
import { useConnection } from '../../api/context';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useCancelRequest } from './queries';
import { statusStrings } from './status-strings';

function CancelSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const t = useStrings(statusStrings);
  const cancelRequest = useCancelRequest(id);
  return (
    <Sheet title={t('cancelQuestion')} onClose={onClose}>
      <Text color="muted">{t('cancelWarning')}</Text>
      <FailureNotice error={cancelRequest.error} />
      <Button
        variant="destructive"
        label={t('confirmCancel')}
        isBusy={cancelRequest.isPending}
        onPress={cancelRequest.mutate}
      />
      <Button variant="secondary" label={t('keepRequest')} onPress={onClose} />
    </Sheet>
  );
}

/** Unlike a `WriteButton`, stays enabled on a weak signal, where an attempt may get through. */
export function CancelRequestButton({ id }: { id: string }) {
  const t = useStrings(statusStrings);
  const translateCommon = useStrings(commonStrings);
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="text"
        label={t('cancel')}
        disabledReason={hasNetwork ? undefined : translateCommon('blocked.offline')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <CancelSheet id={id} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
