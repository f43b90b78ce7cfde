import type { ErrorCode } from '@vos/domain/errors';
import type { ProblemExtensions } from '@vos/domain/http/problem';

/** An expected refusal, sent to the client as a problem document. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(code);
  }
}

/** Throws NOT_FOUND for a record that is missing or belongs to another customer. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new ApiError('NOT_FOUND');
  return value;
}
