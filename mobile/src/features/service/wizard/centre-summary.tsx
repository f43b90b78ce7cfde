import { formatCentreAddress } from '@vos/domain/service/centre-address';
import type { ServiceCentre } from '@vos/domain/service/schemas';
import { getDistanceKm } from '@vos/domain/values/position';
import { formatWholeNumber } from '@vos/domain/values/whole-number';
import Star from 'lucide-react-native/icons/star';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/use-strings';
import { Row, Stack } from '../../../ui/layout';
import { StatusChip } from '../../../ui/status-chip';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { wizardStrings } from './strings';
import type { WizardContext } from './wizard-context';

interface CentreSummaryProps extends Pick<WizardContext, 'origin'> {
  centre: ServiceCentre;
  isLastUsed?: boolean;
}

function formatDistance(distanceKm: number): string {
  return distanceKm < 10 ? distanceKm.toFixed(1) : formatWholeNumber(Math.round(distanceKm));
}

export function CentreSummary({ centre, origin, isLastUsed }: CentreSummaryProps) {
  const t = useStrings(wizardStrings);
  const translateCommon = useStrings(commonStrings);
  const address = formatCentreAddress(centre);

  return (
    <Stack gap="xs">
      {isLastUsed && <StatusChip icon={Star} tone="accent" label={t('lastUsed')} />}
      <Row wrap justify="space-between" style={{ columnGap: spacing.md }}>
        <Text variant="label">{centre.name}</Text>
        {origin && (
          <Text variant="tag" color="accent">
            {translateCommon('kilometres', {
              distance: formatDistance(getDistanceKm(origin, centre)),
            })}
          </Text>
        )}
      </Row>
      {address ? (
        <Text variant="caption" color="muted">
          {address}
        </Text>
      ) : null}
    </Stack>
  );
}
