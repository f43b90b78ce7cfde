import { getViolatedConstraint } from '../../db/errors';
import { ApiError } from '../../http/api-error';

// The `take_seat` trigger raises the first. An unknown centre fails its foreign key before that.
const SEAT_CONSTRAINTS = ['slot_has_room', 'appointments_centre_id_fkey'];

/** Throws SLOT_UNAVAILABLE if `error` says that there was no seat, and `error` itself otherwise. */
export function rethrowSeatError(error: unknown): never {
  const isSeatError = SEAT_CONSTRAINTS.includes(getViolatedConstraint(error) ?? '');
  throw isSeatError ? new ApiError('SLOT_UNAVAILABLE') : error;
}
