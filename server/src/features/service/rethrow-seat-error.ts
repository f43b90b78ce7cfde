import { getViolatedConstraint } from '../../db/errors';
import { ApiError } from '../../http/api-error';

/** Translates the exception of the `take_seat` trigger, and rethrows any other `error` as it is. */
export function rethrowSeatError(error: unknown): never {
  throw getViolatedConstraint(error) === 'slot_has_room' ? new ApiError('SLOT_UNAVAILABLE') : error;
}
