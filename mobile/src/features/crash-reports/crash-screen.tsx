import { maker } from '@vos/domain/maker';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { HelplineButton } from '../../ui/call-button';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { crashStrings } from './strings';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const t = useStrings(crashStrings);
  const retryLabel = useStrings(commonStrings)('retry');
  return (
    <Screen
      title={useStrings(maker.name)}
      footer={
        <>
          <Button label={retryLabel} onPress={resetErrorBoundary} />
          <HelplineButton variant="roadside" />
        </>
      }
    >
      <Stack justify="center" style={{ flexGrow: 1 }}>
        <EmptyState icon={TriangleAlert} tone="warning" title={t('title')} text={t('text')} />
      </Stack>
    </Screen>
  );
}
