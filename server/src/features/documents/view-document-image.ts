import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import { unescape as decodePercentEncoding } from 'node:querystring';
import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { ApiError } from '../../http/api-error';
import type { FileResponse, RouteRequest } from '../../http/router';
import { readStoredFile } from './document-files';
import { matchDocument } from './match-document';
import { documentRequirements, documentViews } from './tables';

function parseStaffName(header: string): string {
  const name = decodePercentEncoding(header).trim();
  if (name !== '' && name.length <= MAX_NAME_LENGTH && !/\p{Cc}/u.test(name)) return name;
  throw new ApiError('INVALID_REQUEST', {
    detail: `staff-name must have 1 to ${MAX_NAME_LENGTH} characters and no control characters`,
  });
}

/** The image is returned only after the record of the view is committed. */
export async function viewDocumentImage(
  { db, settings }: Context,
  { params, query, headers }: RouteRequest<'GET /staff/bookings/:id/documents/:type'>,
): Promise<FileResponse> {
  const staffName = parseStaffName(headers['staff-name']);

  return runTransaction(db, async (tx) => {
    // The lock keeps an upload from replacing the file between the version check and the read.
    const [document] = await tx
      .select()
      .from(documentRequirements)
      .where(matchDocument(params))
      .for('share');
    if (!document?.fileKey) throw new ApiError('NOT_FOUND');
    const { bookingId, type, version, uploadedBy, fileKey } = document;
    if (version !== query.version) throw new ApiError('DOCUMENT_VERSION_CHANGED');

    await tx
      .insert(documentViews)
      .values({ userId: uploadedBy, bookingId, type, version, staffName });
    return { fileName: `${type}.jpg`, content: await readStoredFile(settings.FILES_DIR, fileKey) };
  });
}
