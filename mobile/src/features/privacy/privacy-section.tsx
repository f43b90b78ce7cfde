import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { PrivacyNoticeSheet } from './privacy-notice';
import { privacyStrings } from './strings';

export function PrivacySection() {
  const t = useStrings(privacyStrings);
  const navigation = useNavigation();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  return (
    <Section title={t('title')}>
      <Card flush>
        <ListRow icon={LockKeyhole} title={t('notice')} onPress={() => setIsNoticeOpen(true)} />
        <ListRow
          icon={Download}
          title={t('download')}
          onPress={() => navigation.navigate('DownloadData')}
        />
        <ListRow
          icon={UserRoundX}
          tone="error"
          title={t('delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {isNoticeOpen && <PrivacyNoticeSheet onClose={() => setIsNoticeOpen(false)} />}
    </Section>
  );
}
