import { test as baseTest, expect } from '@playwright/test';
import { createSession } from './api';
import { API_URL } from './environment';
import { captureScreen, emulatePhone, PHONES } from './screenshots';

/** Drives the browser preview. Screens under the current one stay mounted, so locators match only what is visible. */
class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Opens `path` as `session` (null for signed out), with the stand-ins set to `controls`. */
  async launchApp(path, { session = null, controls = {} } = {}) {
    await this.page.goto('/status');
    await this.page.evaluate(
      (state) => {
        localStorage.setItem('api-url', state.apiUrl);
        localStorage.setItem('session-token', state.session?.token ?? '');
        localStorage.setItem('session-user', JSON.stringify(state.session?.user ?? null));
        sessionStorage.setItem(
          'dev-controls',
          JSON.stringify({ isDevUiHidden: true, ...state.controls }),
        );
      },
      { apiUrl: API_URL, session, controls },
    );
    await this.page.goto(path);
  }

  /** Opens `path` signed in to a new account, or to the seeded one with `account.email`. */
  async launchSignedIn(path, { controls, ...account } = {}) {
    const session = await createSession(account);
    await this.launchApp(path, { session, controls });
    return session;
  }

  setControls(controls) {
    return this.page.evaluate((values) => window.setDevControls(values), controls);
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Where a sheet repeats a label of the screen beneath it, the sheet's button is last. */
  pressButton(name) {
    return this.getByRole('button', name).last().click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  fillField(label, text) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  /** Leaves matching API requests pending, for a loading state. Undo with `restoreRequests`. */
  stallRequests(pathPattern) {
    return this.page.route(`${API_URL}${pathPattern}`, () => {});
  }

  failRequests(pathPattern, { status = 500, code = 'internal_error' } = {}) {
    return this.page.route(`${API_URL}${pathPattern}`, (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );
  }

  /** Responds to matching API requests with `json`, for a state that only an operator can cause. */
  stubRequests(pathPattern, json) {
    return this.page.route(`${API_URL}${pathPattern}`, (route) => route.fulfill({ json }));
  }

  restoreRequests() {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  captureScreen(name) {
    return captureScreen(this.page, name);
  }

  /** Captures what is below the fold, whose height differs on each phone. */
  captureScreenEnd(name) {
    return captureScreen(this.page, name, { isScrolledToEnd: true });
  }
}

export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await emulatePhone(page, PHONES.light);
    await provideFixture(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
