import type { Locator, Page } from '@playwright/test';

import { chooseMenuItem, tapButton } from './interactions';

export function getReviewCard(page: Page, title = 'Q3 Project'): Locator {
  return page.getByRole('button', { name: `${title},` });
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
  await tapButton(page, 'Invite');
}

/** Starts on Invite. */
export async function readJoinCode(page: Page): Promise<string> {
  return page.getByRole('heading', { name: /^Join code/ }).innerText();
}

/** Starts on Invite. */
export async function sendInvites(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Invite by email' }).fill(text);
  await tapButton(page, 'Send');
}

/** Starts on Home. */
export async function joinWithCode(page: Page, text: string): Promise<void> {
  await tapButton(page, 'Join with code');
  await page.getByRole('textbox', { name: 'Join code' }).fill(text);
  await tapButton(page, 'Join');
}

/** Starts on Review detail. */
export async function chooseReviewMenuItem(page: Page, label: string): Promise<void> {
  await chooseMenuItem(page, 'Review options', label);
}
