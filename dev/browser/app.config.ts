import 'tsx/cjs';
import { appIdentity } from '@vos/mobile/config/build-app-config';

export default { ...appIdentity, platforms: ['web'] };
