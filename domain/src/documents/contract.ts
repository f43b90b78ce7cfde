import { Type, type Static } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import { Page, PageQuery } from '../http/page';
import { Id, IdParams, Nullable, StringEnum, Timestamp } from '../http/schemas';
import { MAX_BOX_COUNT } from './box';
import { MAX_UPLOAD_BYTES } from './image-limits';
import { DOCUMENT_STATUSES, DOCUMENT_TYPES } from './requirements';

const DocumentRequirement = Type.Object({
  type: StringEnum(DOCUMENT_TYPES),
  status: StringEnum(DOCUMENT_STATUSES),
  rejectReason: Nullable(Type.String()),
});
export type DocumentRequirement = Static<typeof DocumentRequirement>;

const DocumentView = Type.Object({
  id: Id,
  type: StringEnum(DOCUMENT_TYPES),
  staffName: Type.String(),
  viewedAt: Timestamp,
});

const DocumentParams = Type.Object({ id: Id, type: StringEnum(DOCUMENT_TYPES) });

export const bookingDocumentFields = { documents: Type.Array(DocumentRequirement) };

export const documentContract = {
  'PUT /bookings/:id/documents/:type': {
    summary: 'Upload the image of a document that is MISSING or REJECTED',
    params: DocumentParams,
    query: Type.Object({
      boxes: Type.Optional(
        Type.String({
          description: `Up to ${MAX_BOX_COUNT} regions to fill with black, joined by ";". Each is "left,top,right,bottom" in thousandths of the upright image.`,
        }),
      ),
    }),
    consumes: ['image/jpeg', 'image/png'],
    maxBodyBytes: MAX_UPLOAD_BYTES,
    idempotent: true,
    response: Type.Object({ ...DocumentRequirement.properties, version: Type.Integer() }),
    errors: [
      'DOCUMENTS_READ_ONLY',
      'DOCUMENT_IN_REVIEW',
      'DOCUMENT_ALREADY_APPROVED',
      'IMAGE_EMPTY',
      'IMAGE_FORMAT_UNSUPPORTED',
      'IMAGE_CORRUPT',
      'IMAGE_TOO_MANY_PIXELS',
      'BODY_TOO_LARGE',
      'RATE_LIMITED',
    ],
  },
  'GET /bookings/:id/document-views': {
    summary: "List who opened the customer's document images, newest first",
    params: IdParams,
    query: PageQuery,
    response: Page(DocumentView),
  },
  'GET /staff/bookings/:id/documents/:type': {
    summary: "Get a document's image, and record who opened it",
    access: 'staff',
    params: DocumentParams,
    query: Type.Object({ version: Type.Integer({ minimum: 1 }) }),
    headers: Type.Object({
      'staff-name': Type.String({
        pattern: '^[ -~]+$',
        description: 'Shown to the customer. Characters outside ASCII are percent-encoded UTF-8.',
      }),
    }),
    produces: 'image/jpeg',
    errors: ['DOCUMENT_VERSION_CHANGED'],
  },
} satisfies Endpoints;
