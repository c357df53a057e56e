import { expect, type Locator, type Page } from '@playwright/test';

import { tapButton } from './interactions';
import { chooseReviewMenuItem, openReview } from './reviewScreens';

/** Starts on Home. */
export async function openResults(page: Page, reviewTitle?: string): Promise<void> {
  await openReview(page, reviewTitle);
  await tapButton(page, 'Results');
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

export async function waitUntilLive(page: Page): Promise<void> {
  await expect(page.getByRole('note', { name: 'Live', exact: true })).toBeVisible();
}

/** Starts on Home. */
export async function openActions(page: Page, reviewTitle?: string): Promise<void> {
  await openReview(page, reviewTitle);
  await chooseReviewMenuItem(page, 'Actions');
}
