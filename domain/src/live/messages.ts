import { SECOND_MS } from '../values/duration';

export const LIVE_PATH = '/live';
export const PING_INTERVAL_MS = 25 * SECOND_MS;
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

export type Topic =
  'profile' | 'booking' | 'vehicle' | 'appointment' | 'roadside' | 'warranty' | 'notification';

export type ClientMessage = { type: 'authenticate'; token: string } | { type: 'ping' };

/** Messages carry no data. The client refetches one topic on `change` and everything on `resync`. */
export type ServerMessage =
  { type: 'change'; topic: Topic; id: string } | { type: 'resync' } | { type: 'pong' };
