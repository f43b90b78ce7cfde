import { CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS, parseCode } from '@vos/domain/auth/one-time-code';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { hashCode } from './hash-code';
import { oneTimeCodes } from './tables';

interface CodeAttempt {
  recipient: string;
  typedCode: string;
  now: Date;
}

/**
 * Counts an attempt on the recipient's newest code. If it is correct, runs `onRedeemed` in the same
 * transaction, so that a failure there leaves the code usable.
 */
export async function redeemCode<Result>(
  { db, settings }: Context,
  { recipient, typedCode, now }: CodeAttempt,
  onRedeemed: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const code = parseCode(typedCode);
  if (!code) throw new ApiError('CODE_MALFORMED');

  const result = await runTransaction(db, async (tx) => {
    const [stored] = await tx
      .select()
      .from(oneTimeCodes)
      .where(eq(oneTimeCodes.recipient, recipient))
      .orderBy(desc(oneTimeCodes.createdAt))
      .limit(1)
      .for('update');

    if (
      !stored ||
      stored.isUsed ||
      now.getTime() - stored.createdAt.getTime() >= CODE_LIFETIME_MS
    ) {
      throw new ApiError('CODE_EXPIRED');
    }
    if (stored.attemptCount >= MAX_CODE_ATTEMPTS) throw new ApiError('CODE_ATTEMPTS_EXHAUSTED');

    const attemptCount = stored.attemptCount + 1;
    const isUsed = stored.codeHash === hashCode(settings, recipient, code);
    await tx
      .update(oneTimeCodes)
      .set({ attemptCount, isUsed })
      .where(eq(oneTimeCodes.id, stored.id));
    if (isUsed) return onRedeemed(tx);
    return new ApiError('CODE_INCORRECT', { attemptsLeft: MAX_CODE_ATTEMPTS - attemptCount });
  });

  // Thrown after the commit, so that the attempt stays counted.
  if (result instanceof ApiError) throw result;
  return result;
}
