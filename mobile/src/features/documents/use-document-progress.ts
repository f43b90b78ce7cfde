import type { Home } from '@vos/domain/home/contract';

interface DocumentProgress {
  isComplete: boolean;
  /** The customer has something to upload. */
  needsAction: boolean;
  /** What happens next and who acts, such as "Re-upload your PAN card". */
  summary: string | undefined;
}

export function useDocumentProgress(_booking: Home['bookings'][number]): DocumentProgress {
  return { isComplete: false, needsAction: false, summary: undefined };
}
