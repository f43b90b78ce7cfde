import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_RETURN = '    return super.application(application, didFinishLaunchingWithOptions:';

// Runs at every launch, because file operations can reset the attribute.
const EXCLUSION_CODE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupValues)

`;

export function insertBackupExclusion(appDelegate: string): string {
  if (appDelegate.includes(EXCLUSION_CODE)) return appDelegate;
  if (!appDelegate.includes(LAUNCH_RETURN))
    throw new Error('AppDelegate.swift has no return statement for didFinishLaunchingWithOptions');
  return appDelegate.replace(LAUNCH_RETURN, EXCLUSION_CODE + LAUNCH_RETURN);
}

/** Keeps the cache and queued photos out of iOS backups, for which expo-file-system has no option. */
export const withICloudBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = insertBackupExclusion(delegateConfig.modResults.contents);
    return delegateConfig;
  });
