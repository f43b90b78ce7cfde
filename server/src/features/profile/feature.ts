import type { Feature } from '../../feature';
import { requireFound } from '../../http/api-error';
import { selectProfile } from './select-profile';
import { updateProfile } from './update-profile';

export const profileFeature: Feature = {
  registerRoutes(router, context) {
    router.addRead('GET /me', selectProfile, requireFound);
    router.addRoute('PATCH /me', (request) => updateProfile(context, request));
  },
};
