import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { getPreviewUrl } from './environment';

/** Like killing the app and opening it again: only what it persisted survives. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto(getPreviewUrl());
}

/** Moves only the phone's clock, which is what the age of a round is measured with. */
export async function restartAfterDays(page: Page, dayCount: number): Promise<void> {
  await page.clock.setSystemTime(addDays(Date.now(), dayCount));
  await restartApp(page);
}

/** Keeps only the session, as after signing in on a new phone. */
export async function restartWithoutCache(page: Page): Promise<void> {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (!key.includes('session')) localStorage.removeItem(key);
    }
  });
  await restartApp(page);
}
