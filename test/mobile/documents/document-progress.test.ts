import { DOCUMENT_TYPES } from '@vos/domain/documents/requirements';
import { getDocumentProgress } from '../../../mobile/src/features/documents/use-document-progress';

test.each([
  ['BOOKED', 'MISSING', false, 'Upload 1 document', true],
  ['BOOKED', 'REJECTED', false, 'Re-upload your PAN card', true],
  ['BOOKED', 'REJECTED', true, '1 photo is still to be sent', false],
  ['BOOKED', 'UPLOADED', false, 'Your dealer is checking your documents', false],
  ['BOOKED', 'APPROVED', false, 'All documents are approved', false],
  ['DELIVERED', 'MISSING', false, undefined, false],
  ['CANCELLED', 'REJECTED', false, undefined, false],
])(
  'at %s, a %s PAN card (queued: %s) reads: %s',
  (stage, status, isQueued, summary, needsAction) => {
    const documents = DOCUMENT_TYPES.map((type) => ({
      type,
      status: type === 'PAN' ? status : 'APPROVED',
    }));
    const uploads = [{ bookingId: isQueued ? 'booking' : 'other', type: 'PAN' }];

    const progress = getDocumentProgress({ id: 'booking', stage, documents }, uploads, 'en');

    expect(progress).toMatchObject({ summary, needsAction });
  },
);
