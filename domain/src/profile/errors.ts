import type { ErrorDefinitions } from '../http/error-definitions';

export const profileErrors = {} satisfies ErrorDefinitions;
