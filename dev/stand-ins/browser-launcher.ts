import type { Launcher } from '@vos/mobile/src/ports/launcher';
import { showSystemToast } from './show-system-toast';

export const browserLauncher: Launcher = {
  dialNumber: (number) => showSystemToast(`Dialling ${number}`),
  openUrl: (url) => showSystemToast(`Opening ${url}`),
  openSettings: () => showSystemToast("Opening the phone's settings"),
  shareText: (text) => showSystemToast(`Sharing: ${text}`),

  /** `/app?link=<url>` stands for a launch by deep link. */
  subscribeToLinks(listener) {
    const url = new URLSearchParams(location.search).get('link');
    if (url) listener(url);
    return () => undefined;
  },
};
