import type { Context } from '../../context';
import type { PushResult } from '../../ports/push-sender';
import { clearPushToken } from './clear-push-token';

/** Only an unregistered device loses its token: any other failure may be the server's own. */
export async function recordPushFailure(
  { db, logger }: Context,
  pushToken: string,
  failure: Exclude<PushResult, { status: 'accepted' }>,
): Promise<void> {
  if (failure.status === 'device-not-registered') await clearPushToken(db, pushToken);
  else logger.warn({ code: failure.code }, 'push not delivered');
}
