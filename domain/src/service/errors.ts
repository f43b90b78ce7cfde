import type { ErrorDefinitions } from '../http/error-definitions';

export const serviceErrors = {} satisfies ErrorDefinitions;
