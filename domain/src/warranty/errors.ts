import type { ErrorDefinitions } from '../http/error-definitions';

export const warrantyErrors = {} satisfies ErrorDefinitions;
