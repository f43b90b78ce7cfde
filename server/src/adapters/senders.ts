import type { SenderTables } from '../services';
import { createExpoPushSender } from './expo-push-sender';
import { createMsg91SmsSender } from './msg91-sms-sender';
import { createTwilioSmsSender } from './twilio-sms-sender';

/** The senders that `SMS_SENDER` and `PUSH_SENDER` can name. */
export const senders: SenderTables = {
  sms: { msg91: createMsg91SmsSender, twilio: createTwilioSmsSender },
  push: { expo: createExpoPushSender },
};
