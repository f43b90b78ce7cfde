import type { Feature } from '../../feature';
import { requestSignInCode } from './request-sign-in-code';
import { signIn } from './sign-in';
import { signOut } from './sign-out';

export const authFeature: Feature = {
  registerRoutes(router, context) {
    router.addRoute('POST /auth/code', (request) => requestSignInCode(context, request));
    router.addRoute('POST /auth/session', (request) => signIn(context, request));
    router.addRoute('DELETE /auth/session', (request) => signOut(context, request));
  },

  staffGrants: {
    users: ['SELECT (id, phone, name, email, language, created_at)', 'UPDATE (phone)'],
  },
};
