import { CODE_LENGTH, findSendRefusal } from '@vos/domain/auth/one-time-code';
import { DAY_MS } from '@vos/domain/values/duration';
import { and, desc, eq, gt } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { lockKey } from '../../db/lock';
import { getOnlyRow } from '../../db/rows';
import { ApiError } from '../../http/api-error';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rate-limit';
import { hashCode } from './hash-code';
import { oneTimeCodes } from './tables';

interface CodeRequest {
  /** What the code proves control of, such as a phone number. */
  recipient: string;
  /** Counted only for a code that the recipient's own limits allow. */
  sharedLimits: RateLimit[];
  sendCode: (code: string) => Promise<void>;
  now: Date;
}

async function listSendTimes(tx: Queryable, recipient: string, now: Date): Promise<Date[]> {
  const codes = await tx
    .select({ createdAt: oneTimeCodes.createdAt })
    .from(oneTimeCodes)
    .where(
      and(
        eq(oneTimeCodes.recipient, recipient),
        gt(oneTimeCodes.createdAt, new Date(now.getTime() - DAY_MS)),
      ),
    )
    .orderBy(desc(oneTimeCodes.createdAt));
  return codes.map((code) => code.createdAt);
}

/** Stores and sends a new code. A failed send starts no wait and leaves the previous code valid. */
export async function issueCode(
  { db, settings, logger }: Context,
  request: CodeRequest,
): Promise<void> {
  const { recipient, sharedLimits, sendCode, now } = request;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  const { id } = await runTransaction(db, async (tx) => {
    await lockKey(tx, `code:${recipient}`);
    const refusal = findSendRefusal(await listSendTimes(tx, recipient, now), now);
    if (refusal) throw new ApiError(refusal.code, { retryAfterSeconds: refusal.retryAfterSeconds });
    for (const limit of sharedLimits) await consumeRateLimit(tx, limit, now);

    return tx
      .insert(oneTimeCodes)
      .values({ recipient, codeHash: hashCode(settings, recipient, code), createdAt: now })
      .returning({ id: oneTimeCodes.id })
      .then(getOnlyRow);
  });

  try {
    await sendCode(code);
  } catch (error) {
    logger.error({ err: error }, 'one-time code not sent');
    await db.delete(oneTimeCodes).where(eq(oneTimeCodes.id, id));
    for (const limit of sharedLimits) await refundRateLimit(db, limit);
    throw new ApiError('CODE_NOT_SENT');
  }
}
