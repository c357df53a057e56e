import { expect, type Locator, type Page } from '@playwright/test';

import { chooseReviewMenuItem, openReview } from './reviewScreens';

/** Starts on Home. */
export async function openResults(page: Page, reviewTitle?: string): Promise<void> {
  await openReview(page, reviewTitle);
  await page.getByRole('button', { name: 'Results', exact: true }).tap();
  await expect(page.getByRole('tab', { name: 'Team' })).toBeVisible();
}

/** Its accessible name is like "Budget overrun, rank 1, score 12, High, 67% relevant · 2 raters". */
export function getResultRow(page: Page, riskTitle: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${riskTitle}(,|$)`) });
}

export async function openRiskSheet(page: Page, riskTitle: string): Promise<Locator> {
  await getResultRow(page, riskTitle).tap();
  return page.getByRole('dialog', { name: riskTitle });
}

/** Taps the backdrop above the sheet. */
export async function closeSheet(sheet: Locator): Promise<void> {
  await sheet
    .getByRole('button', { name: 'Close', exact: true })
    .tap({ position: { x: 20, y: 20 } });
  await expect(sheet).toBeHidden();
}

export async function waitUntilLive(page: Page): Promise<void> {
  await expect(page.getByRole('note', { name: 'Live', exact: true })).toBeVisible();
}

/** Starts on Home. */
export async function openActions(page: Page, reviewTitle?: string): Promise<void> {
  await openReview(page, reviewTitle);
  await chooseReviewMenuItem(page, 'Actions');
}
