import type { Feature } from '../../feature';
import { selectHome } from './select-home';

export const homeFeature: Feature = {
  registerRoutes(router) {
    router.addDirectRead('GET /home', selectHome);
  },
};
