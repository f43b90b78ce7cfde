import type { DocumentType } from '@vos/domain/documents/requirements';
import { and, eq } from 'drizzle-orm';
import { documentRequirements } from './tables';

/** The condition that selects the requirement named by a route's parameters. */
export function matchDocument({ id, type }: { id: string; type: DocumentType }) {
  return and(eq(documentRequirements.bookingId, id), eq(documentRequirements.type, type));
}
