import type { WarrantyPurchase } from '@vos/domain/warranty/contract';
import { CURRENCY } from '@vos/domain/warranty/purchase';
import { useMachine } from '@xstate/react';
import { useServices } from '../../ports/services';
import { useReportFailure } from '../crash-reports/use-report-failure';
import { paymentMachine } from './payment-machine';
import { useCheckPayment } from './queries';

export function usePayment({ id, price }: WarrantyPurchase, shouldCharge: boolean) {
  const { paymentProvider } = useServices();
  const checkPayment = useCheckPayment(id);
  const reportFailure = useReportFailure();

  return useMachine(paymentMachine, {
    input: {
      shouldCharge,
      async charge() {
        if (!paymentProvider) throw new Error('AppServices has no paymentProvider');
        return paymentProvider.charge({ amount: price, currency: CURRENCY, purchaseId: id });
      },
      checkPayment: checkPayment.mutateAsync,
      reportFailure: (code) => reportFailure('PAYMENT_FAILED', code),
    },
  });
}
