import 'tsx/cjs';
import config from '@vos/mobile/app.config';

export default { ...config, platforms: ['web'] };
