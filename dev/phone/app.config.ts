import 'tsx/cjs';
import { buildAppConfig } from '@vos/mobile/config/build-app-config';

export default buildAppConfig(process.env, '../../mobile/assets');
