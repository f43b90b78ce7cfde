import { maker } from '@vos/domain/maker';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { WriteButton } from '../../ui/write-button';
import { useDeleteAccount } from './queries';
import { StatementList } from './statement-list';
import { privacyStrings } from './strings';

function ConfirmDeletionSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings(privacyStrings);
  const deleteAccount = useDeleteAccount();
  return (
    <Sheet title={t('deleteTitle')} onClose={onClose}>
      <Text>{t('deleteText')}</Text>
      <FailureNotice error={deleteAccount.error} />
      <WriteButton
        variant="destructive"
        label={t('deleteConfirm')}
        isBusy={deleteAccount.isPending}
        onPress={deleteAccount.mutate}
      />
      <Button variant="text" label={t('keepAccount')} onPress={onClose} />
    </Sheet>
  );
}

export function DeleteAccountScreen() {
  const t = useStrings(privacyStrings);
  const makerName = useStrings(maker.name);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      title={t('delete')}
      footer={
        <WriteButton
          variant="destructive"
          label={t('delete')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <StatementList
        title={t('erased')}
        icon={X}
        tone="error"
        statements={[
          t('erased.profile'),
          t('erased.documents'),
          t('erased.service'),
          t('erased.positions'),
        ]}
      />
      <StatementList
        title={t('kept', { maker: makerName })}
        icon={Archive}
        tone="muted"
        statements={[t('kept.sales'), t('kept.warranty'), t('kept.history')]}
      />
      {isConfirming && <ConfirmDeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
