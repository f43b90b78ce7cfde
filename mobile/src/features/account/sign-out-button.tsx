import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useConnectionStatus } from '../../api/context';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useSessionManager } from '../auth/session-manager';
import { useQueuedPhotoCount } from '../documents/upload-queue-provider';
import { accountStrings } from './strings';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings(accountStrings);
  const { signOut } = useSessionManager();
  const photoCount = useQueuedPhotoCount();
  const isOnline = useConnectionStatus() === 'online';
  return (
    <Sheet title={t('signOutTitle')} onClose={onClose}>
      <Text>{t('signOutText')}</Text>
      {photoCount > 0 && <Notice tone="warning" text={t('queuedPhotos', { count: photoCount })} />}
      {!isOnline && <Notice text={t('signOutOffline')} />}
      <Button variant="destructive" label={t('signOutConfirm')} onPress={() => void signOut()} />
      <Button variant="text" label={t('staySignedIn')} onPress={onClose} />
    </Sheet>
  );
}

export function SignOutButton() {
  const t = useStrings(accountStrings);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
