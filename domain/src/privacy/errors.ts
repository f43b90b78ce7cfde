import type { ErrorDefinitions } from '../http/error-definitions';

export const privacyErrors = {} satisfies ErrorDefinitions;
