/** Accepts every message, with its token as the ticket id. */
export function acceptMessages({ text }) {
  return { body: { data: JSON.parse(text).map(({ to }) => ({ status: 'ok', id: to })) } };
}

export function buildErrorTicket(code) {
  return { status: 'error', message: 'ExponentPushToken[a] failed', details: { error: code } };
}

export function buildCallFailure(status, code) {
  return { status, body: { errors: [{ code, message: 'ExponentPushToken[a] failed' }] } };
}
