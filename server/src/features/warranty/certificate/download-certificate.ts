import type { Context } from '../../../context';
import { ApiError } from '../../../http/api-error';
import type { FileResponse, RouteRequest } from '../../../http/router';
import { findCertificate } from './find-certificate';
import { renderCertificate } from './render-certificate';

export async function downloadCertificate(
  { db }: Context,
  { userId, params }: RouteRequest<'GET /warranty-purchases/:id/certificate'>,
): Promise<FileResponse> {
  const certificate = await findCertificate(db, params.id);
  if (certificate?.owner.id !== userId) throw new ApiError('NOT_FOUND');
  return renderCertificate(certificate);
}
