import { createPhoneServices } from '@vos/mobile/src/adapters/create-phone-services';
import { startApp } from '@vos/mobile/src/shell/start-app';
import Constants from 'expo-constants';

// The backend runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? ''}`);

startApp(createPhoneServices(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? ''}`));
