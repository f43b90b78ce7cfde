import type { BookingStage } from '../bookings/stages';

export const DOCUMENT_TYPES = ['ID_PROOF', 'ADDRESS_PROOF', 'PAN', 'PHOTO'] as const;
export const DOCUMENT_STATUSES = ['MISSING', 'UPLOADED', 'APPROVED', 'REJECTED'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];
type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

/** The error code that refuses an upload, or undefined when one is allowed. */
export function findUploadRefusal(stage: BookingStage, status: DocumentStatus) {
  if (stage === 'CANCELLED') return 'DOCUMENTS_READ_ONLY';
  if (status === 'UPLOADED') return 'DOCUMENT_IN_REVIEW';
  if (status === 'APPROVED') return 'DOCUMENT_ALREADY_APPROVED';
  return undefined;
}

export function acceptsAadhaar(type: DocumentType): boolean {
  return type === 'ID_PROOF' || type === 'ADDRESS_PROOF';
}
