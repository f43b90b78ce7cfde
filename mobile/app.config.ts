// Lets this file import TypeScript modules, as Expo's configuration guide describes.
import 'tsx/cjs';
import { maker } from '@vos/domain/maker';
import { buildAppConfig } from './config/build-app-config';
import { checkRelease } from './config/check-release';

checkRelease(process.env, maker);

export default buildAppConfig(process.env);
