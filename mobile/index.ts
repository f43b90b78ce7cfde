import { readApiUrl } from './src/adapters/build-config';
import { createPhoneServices } from './src/adapters/create-phone-services';
import { startApp } from './src/shell/start-app';

startApp(createPhoneServices(readApiUrl()));
