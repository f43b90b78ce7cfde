import type { ErrorDefinitions } from '../http/error-definitions';

export const roadsideErrors = {} satisfies ErrorDefinitions;
