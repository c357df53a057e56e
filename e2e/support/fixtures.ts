import { test as baseTest, expect, type Page } from '@playwright/test';

import { getApiUrl, getPreviewUrl } from './environment';
import { emulatePhone, STANDARD_PHONE } from './phones';
import { createSignedInStorageState } from './session';
import type { TestUser } from './users';

interface Fixtures {
  /**
   * Opens the app on a phone of its own, signed in as `user` or signed out.
   * `path` is a deep link, such as `/#/join/ABC234`.
   */
  openApp: (user?: TestUser, path?: string) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];

    await provideFixture(async (user, path = '/') => {
      const context = await browser.newContext({
        storageState: user && createSignedInStorageState(user),
      });
      context.on('weberror', (event) =>
        uncaughtErrors.push(event.error().stack || event.error().message),
      );
      await context.addInitScript(`globalThis.RISKDECK_API_URL = ${JSON.stringify(getApiUrl())}`);
      // With PREVIEW_URL, these sockets would reload the app whenever a source file is saved.
      await context.routeWebSocket(/\/(hot|message)\b/, () => {});

      const page = await context.newPage();
      pages.push(page);
      await emulatePhone(page, STANDARD_PHONE);
      await page.goto(`${getPreviewUrl()}${path}`);
      return page;
    });

    // Asserting before the pages close lets Playwright attach their screenshots to a failure.
    expect.soft(uncaughtErrors, 'Uncaught errors in the app').toEqual([]);
    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
  },
});
