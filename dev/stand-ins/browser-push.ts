import type { Push } from '@vos/mobile/src/ports/push';
import { PUSH_TAP_CHANNEL } from './push-tap-channel';

const TOKEN_KEY = 'push-token';

export const browserPush: Push = {
  requestPermission: () => Promise.resolve(),

  async getToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `browser-${crypto.randomUUID()}`;
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  /** `/app?screen=<name>&id=<id>` stands for a launch by a tap. */
  subscribeToTaps(listener) {
    const query = new URLSearchParams(location.search);
    if (query.has('screen')) listener({ screen: query.get('screen'), id: query.get('id') });

    const channel = new BroadcastChannel(PUSH_TAP_CHANNEL);
    channel.onmessage = ({ data }: MessageEvent<Record<string, unknown>>) => listener(data);
    return () => channel.close();
  },

  dismissNotifications: () => Promise.resolve(),
};
