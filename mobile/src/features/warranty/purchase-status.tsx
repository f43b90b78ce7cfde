import { formatPaise } from '@vos/domain/values/money';
import type { WarrantyPurchase } from '@vos/domain/warranty/contract';
import { ActivityIndicator } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { purchaseStrings } from './purchase-strings';
import { STATUS_APPEARANCES } from './status-appearances';

function describePurchase(
  t: typeof purchaseStrings.en,
  { status, paidAmount, refundReason }: WarrantyPurchase,
) {
  const heading = { ...STATUS_APPEARANCES[status], title: t(`status.${status}`) };
  if (status === 'PENDING') return { ...heading, text: t('pendingText') };
  if (status === 'ACTIVE') return { ...heading, text: t('activeText') };
  if (paidAmount === null) return { ...heading, text: t('failedText') };
  if (refundReason === null) {
    return { ...STATUS_APPEARANCES.PENDING, title: t('latePayment'), text: t('latePaymentText') };
  }
  return {
    ...STATUS_APPEARANCES.REFUNDED,
    title: status === 'REFUNDED' ? heading.title : t('refunding'),
    text: `${t(`refund.${refundReason}`)} ${t('refundText', { amount: formatPaise(paidAmount) })}`,
  };
}

export function PurchaseOutcome({ purchase }: { purchase: WarrantyPurchase }) {
  const t = useStrings(purchaseStrings);
  return (
    <EmptyState {...describePurchase(t, purchase)}>
      {purchase.certificateNo !== null && (
        <Stack accessible align="center">
          <Text variant="caption" color="muted">
            {t('certificateNo')}
          </Text>
          <Text variant="title" selectable>
            {purchase.certificateNo}
          </Text>
        </Stack>
      )}
    </EmptyState>
  );
}

export function PaymentProgress({ step }: { step: 'charging' | 'checking' }) {
  const t = useStrings(purchaseStrings);
  return (
    <Stack style={{ paddingTop: spacing.xxl }}>
      <ActivityIndicator aria-hidden size="large" color={useColors().accent} />
      <EmptyState title={t(step)} text={t('progressText')} />
    </Stack>
  );
}
