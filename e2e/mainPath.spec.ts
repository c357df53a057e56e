import type { Page } from '@playwright/test';

import { answerDialog, createEmailAddress, expect, tapButton, test, type Answer } from './support';
import { signInWithEmail } from './support/accountScreens';
import { answerCards, submitFromDeck } from './support/assessmentScreens';
import { waitUntilLive } from './support/resultsScreens';
import { joinWithCode, readJoinCode } from './support/reviewScreens';

/** Starts on Review detail or Invite, and ends on Results. Unswiped cards become not relevant. */
async function swipeAndSubmit(page: Page, answers: Answer[]): Promise<void> {
  await tapButton(page, 'Start swiping');
  await answerCards(page, answers);
  await submitFromDeck(page);
  await answerDialog(page, 'Submit');
  await waitUntilLive(page);
}

test('three people sign in, join, swipe and submit, and the first one’s Results changes live', async ({
  openApp,
}) => {
  test.slow();

  async function signInOnNewPhone(): Promise<Page> {
    const page = await openApp();
    await signInWithEmail(page, createEmailAddress());
    return page;
  }

  const ownerPage = await signInOnNewPhone();
  await tapButton(ownerPage, 'New review');
  await ownerPage.getByRole('textbox', { name: 'Title' }).fill('Q3 Project');
  await tapButton(ownerPage, 'Save');
  const joinCode = await readJoinCode(ownerPage);
  await swipeAndSubmit(ownerPage, [[4, 5], null]);
  const progressLabel = ownerPage.getByText(/of \d submitted/).filter({ visible: true });
  const topRankedRow = ownerPage.getByRole('button', { name: ', rank 1,' });

  const secondPage = await signInOnNewPhone();
  await joinWithCode(secondPage, joinCode);
  const thirdPage = await signInOnNewPhone();
  await joinWithCode(thirdPage, joinCode);
  await expect(progressLabel).toContainText('1 of 3');

  await swipeAndSubmit(secondPage, [[2, 3], null]);
  await expect(progressLabel).toContainText('2 of 3');
  await expect(topRankedRow).toBeHidden();

  await swipeAndSubmit(thirdPage, [null, null]);
  await expect(topRankedRow).toHaveAccessibleName(/score 12, High, 67% relevant/);
});
