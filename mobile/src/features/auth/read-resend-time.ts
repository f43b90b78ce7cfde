import { SECOND_MS } from '@vos/domain/values/duration';
import { ApiFailure } from '../../api/failure';

function getRemainingWaitSeconds(error: unknown): number {
  // The previous code is still on its way, as after a lost reply, so the customer can enter it.
  if (error instanceof ApiFailure && error.code === 'RESEND_TOO_SOON')
    return error.extensions.retryAfterSeconds ?? 0;
  throw error;
}

/** Resolves with the time, by the phone's clock, from which another code can be requested. */
export async function readResendTime(request: Promise<{ resendAfterSeconds: number }>) {
  const waitSeconds = await request.then(
    (response) => response.resendAfterSeconds,
    getRemainingWaitSeconds,
  );
  return Date.now() + waitSeconds * SECOND_MS;
}
