import { formatPaise } from '@vos/domain/values/money';
import type { WarrantyOffer } from '@vos/domain/warranty/contract';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { WriteButton } from '../../ui/write-button';
import { CoveredParts } from './plan-terms';
import { warrantyStrings } from './strings';

export function OfferCard({ offer, onBuy }: { offer: WarrantyOffer; onBuy?: () => void }) {
  const t = useStrings(warrantyStrings);
  const { formatDate, formatKilometres } = useFormatters();
  const { years } = offer;

  return (
    <Card>
      <Row wrap justify="space-between" style={{ columnGap: spacing.lg }}>
        <Text variant="heading">{t('plan', { years })}</Text>
        <Text variant="title">{formatPaise(offer.price)}</Text>
      </Row>
      <Stack>
        <Text>
          {t('period', { startsOn: formatDate(offer.startsOn), endsOn: formatDate(offer.endsOn) })}
        </Text>
        <Text>{t('upTo', { distance: formatKilometres(offer.kmLimit) })}</Text>
      </Stack>
      <Stack gap="xs">
        <CoveredParts parts={offer.coveredParts} />
        <Text variant="tag">{t('buyBy', { date: formatDate(offer.lastDayToBuy) })}</Text>
      </Stack>
      {onBuy && <WriteButton variant="secondary" label={t('buy', { years })} onPress={onBuy} />}
    </Card>
  );
}
