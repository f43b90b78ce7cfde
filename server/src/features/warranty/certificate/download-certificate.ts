import { HOUR_MS } from '@vos/domain/values/duration';
import type { Context } from '../../../context';
import { ApiError } from '../../../http/api-error';
import { consumeRateLimit } from '../../../http/rate-limit';
import type { FileResponse, RouteRequest } from '../../../http/router';
import { findCertificate } from './find-certificate';
import { renderCertificate } from './render-certificate';

// Rendering shapes text on the event loop.
const DOWNLOAD_LIMIT = { maxCount: 10, windowMs: HOUR_MS };

export async function downloadCertificate(
  { db }: Context,
  { userId, params, now }: RouteRequest<'GET /warranty-purchases/:id/certificate'>,
): Promise<FileResponse> {
  const certificate = await findCertificate(db, params.id);
  if (certificate?.owner.id !== userId) throw new ApiError('NOT_FOUND');

  await consumeRateLimit(db, { key: `certificate:${userId}`, ...DOWNLOAD_LIMIT }, now);
  return renderCertificate(certificate);
}
