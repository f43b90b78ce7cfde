import { formatPaise } from '@vos/domain/values/money';
import type { WarrantyOffer, WarrantyPurchase } from '@vos/domain/warranty/contract';
import { formatCoveredParts } from '@vos/domain/warranty/covered-parts';
import { memo, type PropsWithChildren } from 'react';
import { useFormatters } from '../../i18n/use-formatters';
import { useLanguage, useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { warrantyStrings } from './strings';

export function CoveredParts({ parts }: { parts: WarrantyOffer['coveredParts'] }) {
  const t = useStrings(warrantyStrings);
  return (
    <Text variant="caption" color="muted">
      {t('covers', { parts: formatCoveredParts(parts, useLanguage()) })}
    </Text>
  );
}

/** `children` are further rows. */
export const PlanTerms = memo(function PlanTerms({
  terms,
  children,
}: PropsWithChildren<{ terms: WarrantyOffer | WarrantyPurchase }>) {
  const t = useStrings(warrantyStrings);
  const { formatDate, formatKilometres } = useFormatters();
  return (
    <Card>
      <Stack>
        <Text variant="heading">{t('plan', { years: terms.years })}</Text>
        <CoveredParts parts={terms.coveredParts} />
      </Stack>
      <DetailRow label={t('startsOn')} value={formatDate(terms.startsOn)} />
      <DetailRow label={t('endsOn')} value={formatDate(terms.endsOn)} />
      <DetailRow label={t('kmLimit')} value={formatKilometres(terms.kmLimit)} />
      <DetailRow label={t('price')} value={formatPaise(terms.price)} />
      {children}
    </Card>
  );
});
