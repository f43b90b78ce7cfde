import { REUPLOAD_PROMPTS } from '@vos/domain/documents/reupload-prompts';
import type { Home } from '@vos/domain/home/contract';
import type { Language } from '@vos/domain/values/language';
import { useLanguage } from '../../i18n/use-strings';
import { isForDocument, isWaiting, type Upload } from './queue/upload-queue';
import { documentStrings } from './strings';
import { useUploadQueueState } from './upload-queue-provider';

type Booking = Home['bookings'][number];

interface DocumentProgress {
  isComplete: boolean;
  /** The customer has something to upload. */
  needsAction: boolean;
  /** What happens next and who acts, such as "Re-upload your PAN card". */
  summary: string | undefined;
}

export function getDocumentProgress(
  { id: bookingId, stage, documents }: Booking,
  uploads: Upload[],
  language: Language,
): DocumentProgress {
  const t = documentStrings[language];
  const isComplete = documents.every(({ status }) => status === 'APPROVED');
  const askCustomer = (summary: string) => ({ isComplete, needsAction: true, summary });
  const informCustomer = (summary?: string) => ({ isComplete, needsAction: false, summary });

  const waiting = uploads.filter(isWaiting);
  const unqueued = documents.filter(
    ({ type }) => !waiting.some(isForDocument({ bookingId, type })),
  );
  const rejected = unqueued.find(({ status }) => status === 'REJECTED');
  const missingCount = unqueued.filter(({ status }) => status === 'MISSING').length;
  const queuedCount = documents.length - unqueued.length;

  if (isComplete) return informCustomer(t('summary.approved'));
  if (stage === 'CANCELLED') return informCustomer();
  if (rejected) return askCustomer(REUPLOAD_PROMPTS[rejected.type][language]);
  // A car can be delivered on papers that the dealer took by hand.
  if (stage === 'DELIVERED') return informCustomer();
  if (missingCount > 0) return askCustomer(t('summary.missing', { count: missingCount }));
  if (queuedCount > 0) return informCustomer(t('summary.queued', { count: queuedCount }));
  return informCustomer(t('summary.inReview'));
}

export function useDocumentProgress(booking: Booking): DocumentProgress {
  const uploads = useUploadQueueState((state) => state.uploads);
  return getDocumentProgress(booking, uploads, useLanguage());
}
