import type { SenderTables } from '../services';

/** The senders that `SMS_SENDER` and `PUSH_SENDER` can name. */
export const senders: SenderTables = { sms: {}, push: {} };
