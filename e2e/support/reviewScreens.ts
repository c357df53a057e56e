import type { Locator, Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { restartApp } from './network';

export function getReviewCard(page: Page, title = 'Q3 Project'): Locator {
  return page.getByRole('button', { name: `${title},` });
}

/** The screens below the top one stay in the page, hidden, and may hold the same text. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** The innermost element that holds both the member's name or address and a status badge. */
export function getMemberRow(page: Page, name: string): Locator {
  return page
    .locator('div', { has: page.getByText(name, { exact: true }) })
    .filter({ hasText: /Invited|Joined|Submitted|Facilitating/, visible: true })
    .last();
}

/** Starts on Home. */
export async function openReview(page: Page, title?: string): Promise<void> {
  await getReviewCard(page, title).tap();
}

/** Starts on Home. */
export async function openInvite(page: Page, title?: string): Promise<void> {
  await openReview(page, title);
  await page.getByRole('button', { name: 'Invite', exact: true }).tap();
}

/** Starts on Invite. */
export async function readJoinCode(page: Page): Promise<string> {
  return page.getByRole('heading', { name: /^Join code/ }).innerText();
}

/** Starts on Invite. */
export async function sendInvites(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Invite by email' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
}

/** Starts on Home. */
export async function joinWithCode(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Join with code' }).tap();
  await page.getByRole('textbox', { name: 'Join code' }).fill(text);
  await page.getByRole('button', { name: 'Join', exact: true }).tap();
}

/** Starts on Review detail. */
export async function chooseReviewMenuItem(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'Review options' }).tap();
  await page.getByRole('menuitem', { name: label }).tap();
}

/** `name` is a member's display name, or an invited address. */
export async function chooseMemberMenuItem(page: Page, name: string, label: string): Promise<void> {
  await page.getByRole('button', { name: `Options for ${name}` }).tap();
  await page.getByRole('menuitem', { name: label }).tap();
}

export async function answerDialog(page: Page, buttonLabel: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonLabel }).tap();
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
