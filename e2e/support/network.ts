import type { Disposable, Page, Route } from '@playwright/test';

import { getApiUrl, getPreviewUrl } from './environment';

const offlineScripts = new WeakMap<Page, Disposable>();

/** Flight mode. The app's own files still load, as they do on a phone. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${getPreviewUrl()}/**`, fetchOutsideBrowser);
  // After a reload, Chromium still blocks requests but reports `navigator.onLine` as true.
  const offlineScript = await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
  });
  offlineScripts.set(page, offlineScript);
  await page.context().setOffline(true);
  await abortOpenRequests(page);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await offlineScripts.get(page)?.dispose();
  await page.evaluate(() => {
    Reflect.deleteProperty(navigator, 'onLine');
    // NetInfo listens to this event in Chromium.
    Reflect.get(navigator, 'connection').dispatchEvent(new Event('change'));
  });
}

/** The network stays up, but this page cannot reach the API. */
export async function disconnectServer(page: Page): Promise<void> {
  await page.route(`${getApiUrl()}/**`, refuseConnection);
  await abortOpenRequests(page);
}

export async function reconnectServer(page: Page): Promise<void> {
  await page.unroute(`${getApiUrl()}/**`, refuseConnection);
}

async function fetchOutsideBrowser(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

async function refuseConnection(route: Route): Promise<void> {
  await route.abort('connectionrefused');
}

/** Offline emulation and routes affect only new requests, so the event stream would stay open. */
async function abortOpenRequests(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    window.stop();
  });
}
