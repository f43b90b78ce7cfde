import type { Localized } from '../values/language';

/** By error code: the HTTP status, and per language one sentence that says what to do next. */
export type ErrorDefinitions = Record<string, Localized & { status: number }>;
