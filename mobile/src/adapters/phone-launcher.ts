import { Linking, Share } from 'react-native';
import { ignoreError } from '../lib/ignore-error';
import type { Launcher } from '../ports/launcher';

export const phoneLauncher: Launcher = {
  async dialNumber(number) {
    await Linking.openURL(`tel:${number.replace(/[^+\d]/g, '')}`);
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),

  async shareText(message) {
    await Share.share({ message });
  },

  subscribeToLinks(listener) {
    Linking.getInitialURL().then((url) => url && listener(url), ignoreError);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
