import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { EXPO_CLI, EXPO_OFFLINE_ENVIRONMENT } from '../../../dev/server/start-metro';
import { checkRelease } from '../../../mobile/config/check-release';
import { insertBackupExclusion } from '../../../mobile/config/with-icloud-backup-exclusion';

const API_URL = 'https://api.maker.example';

function introspectConfig(environment) {
  const args = [EXPO_CLI, 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...environment };
  return JSON.parse(execFileSync(process.execPath, args, { cwd: 'mobile', env, stdio: 'pipe' }));
}

describe('the native configuration', () => {
  let config;
  let manifest;

  beforeAll(() => {
    config = introspectConfig({ API_URL });
    ({ manifest } = config._internal.modResults.android.manifest);
  });

  const listUsageKeys = () =>
    Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  test('declares only the Android permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('declares only the iOS permissions that the app uses', () => {
    expect(listUsageKeys().sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('explains each iOS permission in Hindi', () => {
    for (const key of listUsageKeys()) expect(config.locales.hi.ios[key]).toMatch(/^\p{sc=Deva}/u);
  });

  test('keeps files out of Android backups and transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('registers the link scheme on both platforms', () => {
    expect(JSON.stringify(manifest.application)).toContain(`"android:scheme":"${config.scheme}"`);
    expect(config.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(config.scheme);
  });

  test('names only images that exist', () => {
    const paths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);

    expect(paths.filter((path) => !existsSync(`mobile/${path}`))).toEqual([]);
  });

  test('has an icon that the App Store accepts', async () => {
    expect(await sharp(`mobile/${config.icon}`).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

describe('a release', () => {
  const identity = { helpline: '18000000001', appId: 'example.maker.owner' };

  test('with a plain HTTP address cannot be configured', () => {
    expect(() => introspectConfig({ API_URL: 'http://api.maker.example' })).toThrow('API_URL must');
  });

  test('with no address is refused', () => {
    expect(() => checkRelease({}, identity)).toThrow('API_URL');
  });

  test('with no helpline is refused', () => {
    expect(() => checkRelease({ API_URL }, { ...identity, helpline: '' })).toThrow('helpline');
  });

  test.each([{ helpline: '18000000000' }, { appId: 'com.example.tarang' }])(
    'for the stores with the sample %j is refused',
    (sample) => {
      const environment = { API_URL, EAS_BUILD_PROFILE: 'production' };

      expect(() => checkRelease(environment, { ...identity, ...sample })).toThrow('the sample');
    },
  );
});

describe('the iOS backup exclusion', () => {
  const readTemplate = () =>
    execFileSync('tar', [
      '-xzOf',
      'node_modules/expo/template.tgz',
      'package/ios/HelloWorld/AppDelegate.swift',
    ]).toString();

  test("goes into the launch method of Expo's template", () => {
    expect(insertBackupExclusion(readTemplate())).toMatch(
      /setResourceValues\(backupValues\)\s+return super.application\(application, didFinish/,
    );
  });

  test('is inserted once however often it is applied', () => {
    const appDelegate = insertBackupExclusion(readTemplate());

    expect(insertBackupExclusion(appDelegate)).toBe(appDelegate);
  });

  test('fails the build if the template has no place for it', () => {
    expect(() => insertBackupExclusion('class AppDelegate {}')).toThrow('AppDelegate.swift');
  });
});
