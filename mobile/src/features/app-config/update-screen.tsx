import { maker } from '@vos/domain/maker';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { useServices } from '../../ports/services';
import { Button } from '../../ui/button';
import { HelplineButton } from '../../ui/call-button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { updateStrings } from './strings';

const STORE_URL =
  Platform.OS === 'ios'
    ? `https://apps.apple.com/in/app/id${maker.appStoreId}`
    : `https://play.google.com/store/apps/details?id=${maker.appId}`;

export function UpdateScreen() {
  const t = useStrings(updateStrings);
  const { launcher } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const openStore = () => void launcher.openUrl(STORE_URL).catch(() => setHasFailed(true));

  return (
    <Screen
      title={useStrings(maker.name)}
      footer={
        <>
          {hasFailed && <Notice tone="error" text={t('storeFailed', { name: maker.name.en })} />}
          <Button label={t('update')} onPress={openStore} />
          <HelplineButton />
        </>
      }
    >
      <EmptyState icon={Download} tone="accent" title={t('title')} text={t('text')}>
        <Notice text={t('helplineHint')} />
      </EmptyState>
    </Screen>
  );
}
