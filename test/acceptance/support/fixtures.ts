import { test as baseTest } from '@playwright/test';
import { startDesk } from '../../../dev/desk/start-desk';
import { signInCustomer } from '../../support/customers';
import { BROWSER_EXPORT_DIRECTORY } from '../../support/export-browser-app';
import { startTestBackend } from '../../support/start-test-backend';
import { Phone } from './phone';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  // Hindi runs on the narrowest phone in dark mode, so two runs of a test cover both of each.
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(`${language}-IN`),
  colorScheme: ({ language }, provide) => provide(language === 'hi' ? 'dark' : 'light'),
  viewport: ({ language }, provide) =>
    provide(language === 'hi' ? { width: 320, height: 640 } : { width: 390, height: 800 }),

  backend: [
    async ({}, provide) => {
      const backend = await startTestBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  desk: [
    async ({ backend }, provide) => {
      const desk = await startDesk(backend, 0, { exportDirectory: BROWSER_EXPORT_DIRECTORY });
      await provide(desk);
      await desk.stop();
    },
    { scope: 'worker' },
  ],

  /** A new customer, signed in over HTTP for arranging records. `phone.signIn` signs the app in. */
  customer: async ({ backend, language }, provide) =>
    provide(await signInCustomer(backend, { language })),

  phone: async ({ page, backend, desk, language }, provide) => {
    const phone = new Phone(page, backend, desk, language);
    await provide(phone);
    backend.resetStandIns();
    baseTest.expect(phone.uncaughtErrors).toEqual([]);
  },
});

/** Declares the tests of `defineTests(language)` once in English and once in Hindi. */
export function describeInBothLanguages(defineTests) {
  for (const language of ['en', 'hi']) {
    test.describe(language, () => {
      test.use({ language });
      defineTests(language);
    });
  }
}
