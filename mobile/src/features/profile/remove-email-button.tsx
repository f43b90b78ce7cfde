import { useState } from 'react';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { WriteButton } from '../../ui/write-button';
import { useRemoveEmail } from './queries';
import { profileStrings } from './strings';

export function RemoveEmailButton() {
  const t = useStrings(profileStrings);
  const removeEmail = useRemoveEmail();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="text" label={t('removeEmail')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet title={t('removeEmailTitle')} onClose={() => setIsConfirming(false)}>
          <Text>{t('removeEmailText')}</Text>
          <FailureNotice error={removeEmail.error} />
          <WriteButton
            variant="destructive"
            label={t('removeEmailConfirm')}
            isBusy={removeEmail.isPending}
            onPress={removeEmail.mutate}
          />
        </Sheet>
      )}
    </>
  );
}
