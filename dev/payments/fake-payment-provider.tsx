import type {
  ChargeRequest,
  ChargeResult,
  PaymentProvider,
} from '@vos/mobile/src/ports/payment-provider';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { CardForm } from './card-form';
import { sendCharge } from './send-charge';

interface OpenCharge {
  request: ChargeRequest;
  resolve: (result: ChargeResult | Promise<ChargeResult>) => void;
}

/** The app's half of the fake provider at `serviceUrl`. */
export function createFakePaymentProvider(serviceUrl: string): PaymentProvider {
  const store = createStore<{ openCharge?: OpenCharge }>(() => ({}));

  function closeForm(result: ChargeResult | Promise<ChargeResult>): void {
    store.getState().openCharge?.resolve(result);
    store.setState({ openCharge: undefined });
  }
  const cancelCharge = () => closeForm({ status: 'CANCELLED' });

  function Checkout() {
    const { openCharge } = useStore(store);
    useEffect(() => cancelCharge, []);
    if (!openCharge) return null;

    return (
      <CardForm
        amount={openCharge.request.amount}
        onSubmit={(cardNumber) => closeForm(sendCharge(serviceUrl, openCharge.request, cardNumber))}
        onCancel={cancelCharge}
      />
    );
  }

  return {
    charge: (request) =>
      new Promise((resolve) => store.setState({ openCharge: { request, resolve } })),
    Checkout,
  };
}
