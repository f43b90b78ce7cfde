import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useStrings } from '../../i18n/use-strings';
import { FailureNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { WriteButton } from '../../ui/write-button';
import { useDownloadData } from './queries';
import { StatementList } from './statement-list';
import { privacyStrings } from './strings';

export function DownloadDataScreen() {
  const t = useStrings(privacyStrings);
  const downloadData = useDownloadData();
  return (
    <Screen
      title={t('download')}
      footer={
        <>
          <FailureNotice error={downloadData.error} />
          <WriteButton
            label={t('downloadSubmit')}
            isBusy={downloadData.isPending}
            onPress={downloadData.mutate}
          />
        </>
      }
    >
      <Text color="muted">{t('downloadIntro')}</Text>
      <StatementList
        title={t('included')}
        icon={Check}
        tone="success"
        statements={[t('included.profile'), t('included.bookings'), t('included.ownership')]}
      />
      <StatementList
        title={t('excluded')}
        icon={EyeOff}
        tone="muted"
        statements={[t('excluded.images'), t('excluded.positions')]}
      />
    </Screen>
  );
}
