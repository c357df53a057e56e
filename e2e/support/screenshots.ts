import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { findSeriousViolations, findSmallTargets } from './accessibility';
import { failRoute, holdRoute, type ApiRoute } from './apiRoutes';
import { PROJECT_DIRECTORY } from './environment';
import { emulatePhone, SMALL_PHONE, STANDARD_PHONE } from './phones';

const CAPTURE_INTERVAL_MS = 200;
// A spinner never settles, so the last capture is kept.
const MAX_CAPTURE_COUNT = 6;

/**
 * Writes `screenshots/<size>/<name>.png` for both phones, and checks their accessibility.
 * `onResize` restores what a resize loses, such as an open menu or a scroll position.
 */
export async function captureScreen(
  page: Page,
  name: string,
  onResize?: () => Promise<void>,
): Promise<void> {
  for (const phone of [SMALL_PHONE, STANDARD_PHONE]) {
    const size = `${phone.viewport.width}x${phone.viewport.height}`;
    await emulatePhone(page, phone);
    await onResize?.();
    await saveSettledScreenshot(
      page,
      path.join(PROJECT_DIRECTORY, 'screenshots', size, `${name}.png`),
    );
    // A soft assertion fails the test but lets it capture its remaining screens.
    expect.soft(await findSeriousViolations(page), `axe findings on ${size}/${name}`).toEqual([]);
    expect.soft(await findSmallTargets(page), `small targets on ${size}/${name}`).toEqual([]);
  }
}

interface LoadingOptions {
  apiRoute: ApiRoute;
  /** Opens the screen that requests `apiRoute`. */
  openScreen: () => Promise<void>;
}

/** Captures `<name>-loading` and `<name>-error`. The route fails until the result is called. */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  { apiRoute, openScreen }: LoadingOptions,
): Promise<() => void> {
  const restoreRoute = await failRoute(page, apiRoute);
  const releaseRoute = await holdRoute(page, apiRoute);
  await openScreen();
  await expect(page.getByLabel('Still loading').filter({ visible: true })).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  releaseRoute();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, `${name}-error`);
  return restoreRoute;
}

/** Reanimated animates from JavaScript, so only two equal captures show that it has finished. */
async function saveSettledScreenshot(page: Page, filePath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await sleep(CAPTURE_INTERVAL_MS);
    const image = await page.screenshot({ path: filePath });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}
