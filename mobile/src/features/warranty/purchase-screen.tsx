import type { StaticScreenProps } from '@react-navigation/native';
import type { WarrantyPurchase } from '@vos/domain/warranty/contract';
import { View } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { useServices } from '../../ports/services';
import { DetailRow } from '../../ui/detail-row';
import { getVisibleData, QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { PlanTerms } from './plan-terms';
import { CertificateButton, PendingActions, RetryButton } from './purchase-actions';
import { PaymentProgress, PurchaseOutcome } from './purchase-status';
import { purchaseStrings } from './purchase-strings';
import { usePurchase } from './queries';
import { warrantyStrings } from './strings';
import { usePayment } from './use-payment';

interface LoadedPurchaseProps {
  query: ReturnType<typeof usePurchase>;
  purchase: WarrantyPurchase;
  shouldCharge: boolean;
}

function LoadedPurchase({ query, purchase, shouldCharge }: LoadedPurchaseProps) {
  const t = useStrings(purchaseStrings);
  const title = useStrings(warrantyStrings)('extended');
  const { paymentProvider } = useServices();
  const { status, price, paymentId } = purchase;
  const [state, send] = usePayment(purchase, shouldCharge && status === 'PENDING');
  // A live hint can bring the activation before the next poll does.
  const isInProgress = !state.matches('idle') && status !== 'ACTIVE';

  function renderActions() {
    if (isInProgress) return null;
    if (status === 'ACTIVE') return <CertificateButton purchase={purchase} />;
    if (status === 'PENDING') {
      return (
        <PendingActions
          price={price}
          onPay={() => send({ type: 'PAY' })}
          onCancel={() => send({ type: 'CANCEL' })}
        />
      );
    }
    return paymentId === null && <RetryButton purchase={purchase} />;
  }

  return (
    <>
      <Screen title={title} onRefresh={query.refetch} footer={renderActions()}>
        <QueryContent query={query}>
          {() => (
            <>
              <View aria-live="polite">
                {isInProgress ? (
                  <PaymentProgress step={state.matches('charging') ? 'charging' : 'checking'} />
                ) : (
                  <PurchaseOutcome purchase={purchase} />
                )}
              </View>
              <PlanTerms terms={purchase}>
                {paymentId !== null && <DetailRow label={t('paymentId')} value={paymentId} />}
              </PlanTerms>
            </>
          )}
        </QueryContent>
      </Screen>
      {paymentProvider?.Checkout && <paymentProvider.Checkout />}
    </>
  );
}

export function PurchaseScreen({
  route,
}: StaticScreenProps<{ id: string; shouldCharge?: boolean }>) {
  const t = useStrings(warrantyStrings);
  const { id, shouldCharge = false } = route.params;
  const query = usePurchase(id);
  const purchase = getVisibleData(query);

  if (purchase)
    return (
      <LoadedPurchase key={id} query={query} purchase={purchase} shouldCharge={shouldCharge} />
    );
  return (
    <Screen title={t('extended')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
