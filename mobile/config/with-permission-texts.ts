import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { PERMISSION_TEXTS } from './permissions';

/** Replaces the usage descriptions that libraries add by default with exactly the app's own. */
export const withPermissionTexts: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const otherEntries = Object.entries(plistConfig.modResults).filter(
      ([key]) => !key.endsWith('UsageDescription'),
    );
    plistConfig.modResults = { ...Object.fromEntries(otherEntries), ...PERMISSION_TEXTS.en };
    return plistConfig;
  });
