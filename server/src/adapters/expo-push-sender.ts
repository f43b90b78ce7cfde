import { PUSH_CHANNELS } from '@vos/domain/notifications/channels';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@vos/domain/values/duration';
import { str } from 'envalid';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';
import type { PushMessage, PushResult, PushSender } from '../ports/push-sender';
import { httpUrl } from '../setting-validators';
import { parseEnvironment, type Environment } from '../settings';
import { ProviderError } from './provider-error';

export const EXPO_SETTING_SPECS = {
  EXPO_ACCESS_TOKEN: str(),
  EXPO_PUSH_BASE_URL: httpUrl({ default: 'https://exp.host' }),
};

const TIMEOUT_MS = 8 * SECOND_MS;
const TEMPORARY_ERROR_CODES = ['MessageRateExceeded', 'ExpoError', 'ProviderError'];
const INVALID_CONTENT_STATUSES = [400, 413];

const DELIVERY_OPTIONS = {
  normal: { channelId: PUSH_CHANNELS.standard, ttl: DAY_MS / SECOND_MS },
  high: { channelId: PUSH_CHANNELS.urgent, ttl: HOUR_MS / SECOND_MS },
};

interface SdkError {
  statusCode?: number;
  code?: string;
}

/** The SDK has no option for a timeout or for the service's address, but takes a dispatcher. */
function createDispatcher(baseUrl: string): Dispatcher {
  const { origin } = new URL(baseUrl);
  return new Agent({ headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS }).compose(
    (dispatch) => (options, handler) => dispatch({ ...options, origin }, handler),
  );
}

/** Replaces the SDK's message, which quotes push tokens and would be stored with the failed job. */
function throwProviderError(error: unknown): never {
  const { statusCode, code } = error as SdkError;
  if (statusCode === undefined) throw error;
  throw new ProviderError(`Expo HTTP ${statusCode}${code ? `, ${code}` : ''}`);
}

function toExpoMessage(message: PushMessage): ExpoPushMessage {
  return {
    ...message,
    data: { ...message.data },
    ...DELIVERY_OPTIONS[message.priority],
    sound: 'default',
  };
}

function toFailure({ details }: ExpoPushErrorReceipt): PushResult {
  const code = details?.error ?? 'Unknown';
  if (code === 'DeviceNotRegistered') return { status: 'device-not-registered' };
  return { status: TEMPORARY_ERROR_CODES.includes(code) ? 'deferred' : 'refused', code };
}

async function sendBatch(expo: Expo, messages: PushMessage[]): Promise<PushResult[]> {
  try {
    const tickets = await expo.sendPushNotificationsAsync(messages.map(toExpoMessage));
    return tickets.map((ticket) =>
      ticket.status === 'ok' ? { status: 'accepted', ticketId: ticket.id } : toFailure(ticket),
    );
  } catch (error) {
    const { statusCode = 0, code = 'Unknown' } = error as SdkError;
    if (!INVALID_CONTENT_STATUSES.includes(statusCode)) throwProviderError(error);
    return messages.length === 1 ? [{ status: 'refused', code }] : sendInHalves(expo, messages);
  }
}

/** Isolates a message for which Expo refuses the whole call, such as one to another project's token. */
async function sendInHalves(expo: Expo, messages: PushMessage[]): Promise<PushResult[]> {
  const middleIndex = Math.ceil(messages.length / 2);
  const results: PushResult[] = [];
  for (const half of [messages.slice(0, middleIndex), messages.slice(middleIndex)]) {
    // A rejection would have the other half sent twice, or never.
    const deferHalf = () => half.map(() => ({ status: 'deferred', code: 'CallFailed' }) as const);
    results.push(...(await sendBatch(expo, half).catch(deferHalf)));
  }
  return results;
}

export function createExpoPushSender(environment: Environment): PushSender {
  const settings = parseEnvironment(environment, EXPO_SETTING_SPECS);
  const expo = new Expo({
    accessToken: settings.EXPO_ACCESS_TOKEN,
    httpAgent: createDispatcher(settings.EXPO_PUSH_BASE_URL),
  });

  return {
    sendMessages: (messages) => sendBatch(expo, messages),

    async fetchReceipts(ticketIds) {
      const receipts = await expo
        .getPushNotificationReceiptsAsync(ticketIds)
        .catch(throwProviderError);
      return new Map(
        Object.entries(receipts).map(([ticketId, receipt]) => [
          ticketId,
          receipt.status === 'ok' ? { status: 'accepted', ticketId } : toFailure(receipt),
        ]),
      );
    },
  };
}
