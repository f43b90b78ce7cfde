import 'tsx/cjs';

export { default } from '@vos/mobile/app.config';
