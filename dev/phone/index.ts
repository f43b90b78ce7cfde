import { createPhoneServices } from '@vos/mobile/src/adapters/create-phone-services';
import { startApp } from '@vos/mobile/src/shell/start-app';
import Constants from 'expo-constants';
import { createFakePaymentProvider } from '../payments/fake-payment-provider';

// The backend runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? ''}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? ''}`;
const paymentsUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_PAYMENTS_PORT ?? ''}`;

startApp({
  ...createPhoneServices(apiUrl),
  paymentProvider: createFakePaymentProvider(paymentsUrl),
});
