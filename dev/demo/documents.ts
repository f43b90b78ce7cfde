import type { DocumentType } from '@vos/domain/documents/requirements';
import {
  getFileKey,
  moveToFileKey,
  runWithTemporaryFile,
} from '@vos/server/features/documents/document-files';
import sharp from 'sharp';
import type { DemoStep } from './demo-step';

interface DemoDocument {
  bookingId: string;
  userId: string;
  type: DocumentType;
}

function drawSpecimen(type: DocumentType): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="856" height="540" font-family="sans-serif">
      <rect width="856" height="540" fill="#DCE9F2"/>
      <rect x="48" y="150" width="200" height="250" fill="#9FB3C2"/>
      <text x="290" y="250" font-size="64">SPECIMEN</text>
      <text x="290" y="330" font-size="44">${type}</text>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Bookings past the Documents stage get four approved specimens. */
export const addDemoDocuments: DemoStep = async (client, { settings: { FILES_DIR } }) => {
  const { rows } = await client.query<DemoDocument>(`
    SELECT booking_id AS "bookingId", user_id AS "userId", type
    FROM document_requirements
    JOIN bookings ON bookings.id = booking_id
    WHERE stage > 'DOCUMENTS' AND user_id IS NOT NULL`);

  for (const { bookingId, userId, type } of rows) {
    const fileKey = getFileKey(userId, bookingId, type);
    const content = await drawSpecimen(type);
    await runWithTemporaryFile(FILES_DIR, { content, now: new Date() }, (temporaryPath) =>
      moveToFileKey(FILES_DIR, temporaryPath, fileKey),
    );
    await client.query(
      `UPDATE document_requirements
       SET status = 'APPROVED', version = 1, reviewed_version = 1, file_key = $3, uploaded_by = $4
       WHERE booking_id = $1 AND type = $2`,
      [bookingId, type, fileKey, userId],
    );
  }
};
