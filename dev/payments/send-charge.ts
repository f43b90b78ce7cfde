import { addTimeout } from '@vos/mobile/src/lib/add-timeout';
import type { ChargeRequest, ChargeResult } from '@vos/mobile/src/ports/payment-provider';

const TIMEOUT_MS = 10_000;

/** Charges a card at the fake provider. Rejects when it gives no definite answer. */
export async function sendCharge(
  serviceUrl: string,
  request: ChargeRequest,
  cardNumber: string,
): Promise<ChargeResult> {
  const { ok, status } = await addTimeout(
    fetch(`${serviceUrl}/charges`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...request, cardNumber }),
    }),
    TIMEOUT_MS,
  );
  if (ok) return { status: 'SUCCEEDED' };
  if (status === 402) return { status: 'DECLINED' };
  throw new Error(`POST /charges returned HTTP ${status}`);
}
