import { expect, type Locator, type Page } from '@playwright/test';

import { dragByTouch } from './gestures';
import { closeSheet, tapButton } from './interactions';
import { openReview } from './reviewScreens';
import type { Answer } from './Team';

/** More than a third of the screen's width. */
export const SWIPE_DISTANCE = 170;

export function getTopCard(page: Page): Locator {
  return page.getByTestId('top-card');
}

export function getRatingSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: /^Rate / });
}

/** Starts on Home. */
export async function openDeck(page: Page, reviewTitle?: string): Promise<void> {
  await openReview(page, reviewTitle);
  await tapButton(page, 'Start swiping');
  await expect(getTopCard(page)).toBeVisible();
}

/** Starts on Home, with no card left to swipe or with the round closed. */
export async function openSummary(page: Page, reviewTitle?: string): Promise<void> {
  await openReview(page, reviewTitle);
  await tapButton(page, 'Your ratings');
}

/** The top card's horizontal distance from its resting position, in whole points. */
export function getTopCardOffset(page: Page): Promise<number> {
  return getTopCard(page).evaluate(
    (card) => Math.round(new DOMMatrix(getComputedStyle(card).transform).m41) || 0,
  );
}

/** The first card moves right, then left, then back. */
export async function waitForHintAnimation(page: Page): Promise<void> {
  await expect.poll(() => getTopCardOffset(page), { intervals: [20] }).toBeLessThan(0);
  await expect.poll(() => getTopCardOffset(page)).toBe(0);
}

export function swipeCard(page: Page, direction: 'left' | 'right'): Promise<void> {
  const deltaX = direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  return dragByTouch(getTopCard(page), { deltaX });
}

function getRatingOption(page: Page, scale: 'Likelihood' | 'Impact', value: number): Locator {
  return page
    .getByRole('radiogroup', { name: scale })
    .getByRole('radio', { name: new RegExp(`^${value}`) });
}

export async function chooseRating(page: Page, likelihood: number, impact: number): Promise<void> {
  await getRatingOption(page, 'Likelihood', likelihood).tap();
  await getRatingOption(page, 'Impact', impact).tap();
}

/** Starts with the rating sheet open, and closes it. */
export async function saveRating(page: Page, likelihood: number, impact: number): Promise<void> {
  await chooseRating(page, likelihood, impact);
  await tapButton(page, 'Save');
  await expect(getRatingSheet(page)).toBeHidden();
}

/** Answers the next cards of the deck with real drags. */
export async function answerCards(page: Page, answers: Answer[]): Promise<void> {
  for (const answer of answers) {
    await swipeCard(page, answer === null ? 'left' : 'right');
    if (answer === 'unrated') await closeSheet(getRatingSheet(page));
    else if (answer) await saveRating(page, ...answer);
  }
}

/** Starts on the deck or Summary, and ends with the new risk's rating sheet open. */
export async function addOwnRisk(page: Page, title: string): Promise<void> {
  await tapButton(page, 'Add a risk of your own');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await tapButton(page, 'Add');
}

/** Starts on the deck. With cards remaining, it ends on the confirmation dialog. */
export async function submitFromDeck(page: Page): Promise<void> {
  await tapButton(page, 'Summary');
  await tapButton(page, 'Submit');
}
