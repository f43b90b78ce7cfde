import { BOX_SCALE, MAX_BOX_COUNT, parseBoxes, type Box } from '@vos/domain/documents/box';
import { findUploadRefusal } from '@vos/domain/documents/requirements';
import { HOUR_MS } from '@vos/domain/values/duration';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { getOnlyRow } from '../../db/rows';
import { ApiError, requireFound } from '../../http/api-error';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rate-limit';
import type { RouteRequest } from '../../http/router';
import { lockCustomer } from '../auth/lock-customer';
import { bookings } from '../bookings/tables';
import {
  deleteStoredFiles,
  getFileKey,
  moveToFileKey,
  runWithTemporaryFile,
} from './document-files';
import { matchDocument } from './match-document';
import type { ImageNormalizer } from './normalize-image';
import { documentRequirements } from './tables';

const MAX_FAILURES_PER_HOUR = 60;

type UploadRequest = RouteRequest<'PUT /bookings/:id/documents/:type'>;

function getFailureLimit(userId: string): RateLimit {
  return { key: `upload:${userId}`, maxCount: MAX_FAILURES_PER_HOUR, windowMs: HOUR_MS };
}

function readBoxes({ query }: UploadRequest): Box[] {
  const boxes = parseBoxes(query.boxes ?? '');
  if (boxes) return boxes;
  throw new ApiError('INVALID_REQUEST', {
    detail: `boxes must be at most ${MAX_BOX_COUNT} non-empty regions "left,top,right,bottom" within 0 to ${BOX_SCALE}, joined by ";"`,
  });
}

/**
 * Throws unless the upload is allowed or is a replay. In a transaction, the answer holds until its
 * end: a cancellation waits for the booking's lock, and a review or upload for the document's.
 */
async function checkUpload(db: Queryable, { userId, params, idempotencyKey }: UploadRequest) {
  const [booking] = await db
    .select({ stage: bookings.stage })
    .from(bookings)
    .where(and(eq(bookings.id, params.id), eq(bookings.userId, userId)))
    .for('share');
  const { stage } = requireFound(booking);
  const document = await db
    .select()
    .from(documentRequirements)
    .where(matchDocument(params))
    .for('no key update')
    .then(getOnlyRow);

  const isReplay = document.idempotencyKeys.some((key) => key === idempotencyKey);
  const refusal = findUploadRefusal(stage, document.status);
  if (refusal && !isReplay) throw new ApiError(refusal);
  return { document, isReplay };
}

/** Moves the file before the commit, so that no crash leaves an UPLOADED row without one. */
function commitUpload({ db, settings }: Context, request: UploadRequest, temporaryPath: string) {
  const { userId, params, idempotencyKey, now } = request;

  return runTransaction(db, async (tx) => {
    await lockCustomer(tx, userId);
    const { document: previous, isReplay } = await checkUpload(tx, request);
    await refundRateLimit(tx, getFailureLimit(userId));
    if (isReplay) return { previous, current: previous };

    const fileKey = getFileKey(userId, previous.bookingId, previous.type);
    const current = await tx
      .update(documentRequirements)
      .set({
        status: 'UPLOADED',
        version: previous.version + 1,
        reviewedVersion: null,
        rejectReason: null,
        fileKey,
        uploadedBy: userId,
        idempotencyKeys: previous.idempotencyKeys.concat(idempotencyKey ?? []),
        updatedAt: now,
      })
      .where(matchDocument(params))
      .returning()
      .then(getOnlyRow);
    await moveToFileKey(settings.FILES_DIR, temporaryPath, fileKey);
    return { previous, current };
  });
}

export async function uploadDocument(
  context: Context,
  normalizeImage: ImageNormalizer,
  request: UploadRequest,
) {
  const { db, settings } = context;
  const { userId, body, now } = request;
  const boxes = readBoxes(request);

  // The image work holds no connection, so the check runs before it and again at the commit.
  const { document, isReplay } = await checkUpload(db, request);
  if (isReplay) return document;
  await consumeRateLimit(db, getFailureLimit(userId), now);
  const content = await normalizeImage(body, boxes);

  const { previous, current } = await runWithTemporaryFile(
    settings.FILES_DIR,
    { content, now },
    (temporaryPath) => commitUpload(context, request, temporaryPath),
  );
  // The keys differ when the booking has moved to another account since the previous upload.
  if (previous.fileKey && previous.fileKey !== current.fileKey)
    await deleteStoredFiles(settings.FILES_DIR, previous.fileKey);
  return current;
}
