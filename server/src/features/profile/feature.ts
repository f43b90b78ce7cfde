import type { Feature } from '../../feature';
import { confirmEmail } from './confirm-email';
import { requestEmailCode } from './request-email-code';
import { selectProfile } from './select-profile';
import { updateProfile } from './update-profile';

export const profileFeature: Feature = {
  registerRoutes(router, context) {
    const { db } = context;
    router.addDirectRead('GET /me', selectProfile);
    router.addRoute('PATCH /me', ({ userId, body: { name, language, mutedCategories } }) =>
      updateProfile(db, userId, { name, language, mutedCategories }),
    );
    router.addRoute('POST /me/email/code', (request) => requestEmailCode(context, request));
    router.addRoute('POST /me/email', (request) => confirmEmail(context, request));
    router.addRoute('DELETE /me/email', ({ userId }) => updateProfile(db, userId, { email: null }));
  },
};
