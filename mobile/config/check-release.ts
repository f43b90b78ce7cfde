import type { maker } from '@vos/domain/maker';

export type BuildEnvironment = Record<string, string | undefined>;

const SAMPLE_HELPLINE = '18000000000';
const SAMPLE_APP_ID_PREFIX = 'com.example.';

/** Throws an error that names every value with which the app must not be released. */
export function checkRelease(
  { API_URL = '', EAS_BUILD_PROFILE }: BuildEnvironment,
  { helpline, appId }: Pick<typeof maker, 'helpline' | 'appId'>,
): void {
  const faults: string[] = [];
  if (!API_URL.startsWith('https://') || !URL.canParse(API_URL))
    faults.push(`API_URL must be the server's https:// address, received "${API_URL}"`);
  if (!/^\+?\d{8,15}$/.test(helpline))
    faults.push(`maker.helpline must be 8 to 15 digits, received "${helpline}"`);

  if (EAS_BUILD_PROFILE === 'production') {
    if (helpline === SAMPLE_HELPLINE) faults.push('maker.helpline is still the sample number');
    if (appId.startsWith(SAMPLE_APP_ID_PREFIX)) faults.push('maker.appId is still the sample id');
  }
  if (faults.length > 0) throw new Error(faults.join('\n'));
}
