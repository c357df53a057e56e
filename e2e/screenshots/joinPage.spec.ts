import { captureScreen, getApiUrl, test } from '../support';

test('join page', async ({ page }) => {
  await page.goto(`${getApiUrl()}/join/K7M4QX`);
  await captureScreen(page, 'join-page');
});

test('join page with a truncated code', async ({ page }) => {
  await page.goto(`${getApiUrl()}/join/K7M`);
  await captureScreen(page, 'join-page-incomplete');
});
