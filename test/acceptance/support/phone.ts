import { expect } from '@playwright/test';
import { PUSH_TAP_CHANNEL } from '../../../dev/stand-ins/push-tap-channel';
import { authStrings } from '../../../mobile/src/features/auth/strings';
import { commonStrings } from '../../../mobile/src/i18n/common-strings';
import { readLatestCode } from '../../support/customers';
import { BROWSER_EXPORT_DIRECTORY } from '../../support/export-browser-app';
import { waitUntil } from '../../support/wait-until';
import { auditScreen } from './audit-screen';

/** The app in a phone-sized page. Its locators match only what the customer can see. */
export class Phone {
  uncaughtErrors = [];

  constructor(page, backend, desk, language) {
    Object.assign(this, { page, backend, desk, language });
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
  }

  getText(text, options = { exact: true }) {
    return this.page
      .getByText(text, options)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  getButton(name) {
    return this.page.getByRole('button', { name });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name });
  }

  getTab(name) {
    return this.page.getByRole('tab', { name });
  }

  /** What the app last handed to the dialler, the share sheet or another app. */
  getSystemToast() {
    return this.page.locator('body > output').last();
  }

  goBack() {
    return this.page
      .getByRole('button', { name: commonStrings[this.language]('back'), exact: true })
      .click();
  }

  /** A cold start, optionally by a tap on a push with this `data`. */
  launch(pushData = {}) {
    return this.page.goto(`${this.desk.url}/app?${new URLSearchParams(pushData)}`);
  }

  async requestCode(number) {
    const t = authStrings[this.language];
    await this.getField(t('phoneLabel')).fill(number);
    await this.getButton(t('sendCode')).click();
  }

  /** Signs in from the Sign-in screen that is showing. */
  async completeSignIn({ phone }) {
    const codeField = this.getField(authStrings[this.language]('codeLabel'));
    await this.backend.admin.query('DELETE FROM one_time_codes WHERE recipient = $1', [phone]);
    await this.requestCode(phone);
    await codeField.waitFor();
    await codeField.fill(readLatestCode(this.backend, phone));
    await expect(codeField).toBeHidden();
  }

  async signIn(customer) {
    await this.launch();
    await this.completeSignIn(customer);
  }

  /** Airplane mode. The app's own files still load, as an installed app's do. */
  async goOffline() {
    await this.page.route(/\/(app\?|_expo\/|assets\/)/, (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({
        path: BROWSER_EXPORT_DIRECTORY + (pathname === '/app' ? '/index.html' : pathname),
      });
    });
    await this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** The app's stored files by path. A binary file is given as its length. */
  readStoredFiles() {
    return this.page.evaluate(async () => {
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const store = (await getResult(indexedDB.open('keyval-store')))
        .transaction('keyval')
        .objectStore('keyval');
      const [paths, contents] = await Promise.all([
        getResult(store.getAllKeys()),
        getResult(store.getAll()),
      ]);
      return Object.fromEntries(
        paths.map((path, index) => [path, contents[index].byteLength ?? contents[index]]),
      );
    });
  }

  waitUntilStored(text) {
    return waitUntil(async () =>
      Object.values(await this.readStoredFiles())
        .join()
        .includes(text),
    );
  }

  /** Resolves once the app has registered for pushes, with a function that lists them, newest first. */
  async waitForPushRegistration() {
    const token = await waitUntil(() =>
      this.page.evaluate(() => localStorage.getItem('push-token')),
    );
    await waitUntil(
      async () =>
        (await this.backend.admin.query('SELECT FROM users WHERE push_token = $1', [token]))
          .rowCount,
    );
    return () => this.backend.push.messages.filter(({ to }) => to === token);
  }

  tapPush({ data }) {
    return this.page.evaluate(
      ([channel, message]) => new BroadcastChannel(channel).postMessage(message),
      [PUSH_TAP_CHANNEL, data],
    );
  }

  auditScreen(name) {
    return auditScreen(this.page, `${name}.${this.language}`);
  }
}
