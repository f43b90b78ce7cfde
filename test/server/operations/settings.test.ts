import { createServices } from '@vos/server/adapters/create-services';
import { EXPO_SETTING_SPECS } from '@vos/server/adapters/expo-push-sender';
import { MSG91_SETTING_SPECS } from '@vos/server/adapters/msg91-sms-sender';
import { senders } from '@vos/server/adapters/senders';
import { SMTP_SETTING_SPECS } from '@vos/server/adapters/smtp-mailer';
import { TWILIO_SETTING_SPECS } from '@vos/server/adapters/twilio-sms-sender';
import { readSettings, SETTING_SPECS } from '@vos/server/settings';
import { readFileSync } from 'node:fs';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/example',
  FILES_DIR: 'files',
  CODE_HASH_KEY: 'k'.repeat(32),
  SMS_SENDER: 'msg91',
};

const specs = Object.entries({
  ...SETTING_SPECS,
  ...MSG91_SETTING_SPECS,
  ...TWILIO_SETTING_SPECS,
  ...EXPO_SETTING_SPECS,
  ...SMTP_SETTING_SPECS,
});
const defaultsInCode = Object.fromEntries(
  specs.map(([name, spec]) => [name, String(spec.default ?? '')]),
);

function readDefaults(path, pattern) {
  const matches = [...readFileSync(path, 'utf8').matchAll(pattern)];
  return Object.fromEntries(matches.map(([, name, value = '']) => [name, value]));
}

test('docs/settings.md lists every setting with its default', () => {
  expect(readDefaults('docs/settings.md', /^\| `(\w+)` +\| (?:`(.+?)`)?/gm)).toEqual(
    defaultsInCode,
  );
});

test('.env.example lists every setting with its default', () => {
  expect(readDefaults('.env.example', /^#?(\w+)=(.*)$/gm)).toEqual(defaultsInCode);
});

test('no secret has a default', () => {
  const secrets = specs.filter(([name]) => /KEY|TOKEN|^(DATABASE|SMTP).*URL/.test(name));

  expect(secrets.length).toBeGreaterThan(0);
  expect(secrets.filter(([name]) => defaultsInCode[name])).toEqual([]);
});

test('every missing setting is named at once', () => {
  const lines = Object.keys(REQUIRED_SETTINGS).map((name) => `${name} is not set`);

  expect(() => readSettings({})).toThrow(lines.join('\n'));
});

test.each([
  ['PORT', '70000'],
  ['DATABASE_POOL_SIZE', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', '10.0.0.1, 0.0.0.0/0'],
  ['MINIMUM_APP_VERSION', '2'],
  ['HELPLINE', 'call us'],
  ['SMS_SENDER', 'capture'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => createServices({ ...REQUIRED_SETTINGS, [name]: value }, senders)).toThrow(
    `${name} is invalid`,
  );
});

test.each(['DATABASE_URL', 'SMTP_URL', 'CODE_HASH_KEY'])('an invalid %s is not printed', (name) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: 'hunter2' })).toThrow(
    /is invalid(?!.*hunter2)/,
  );
});

test("the chosen sender's own settings are required", () => {
  expect(() => createServices(REQUIRED_SETTINGS, senders)).toThrow('MSG91_AUTH_KEY is not set');
});
