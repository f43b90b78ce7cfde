import type { ErrorDefinitions } from '../http/error-definitions';

export const documentErrors = {} satisfies ErrorDefinitions;
