/** On every response: the server's clock in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'server-time';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
