import type { Page } from '@playwright/test';

import {
  answerDialog,
  closeSheet,
  createTeam,
  expect,
  getVisibleText,
  readData,
  tapButton,
  test,
  type Answer,
  type Team,
} from './support';
import {
  addOwnRisk,
  answerCards,
  getTopCard,
  saveRating,
  submitFromDeck,
} from './support/assessmentScreens';
import { getResultRow, openRiskSheet } from './support/resultsScreens';
import { chooseReviewMenuItem, openReview } from './support/reviewScreens';

/** Starts on Results, and ends on Review detail. */
async function startRound(page: Page, roundNumber: number): Promise<void> {
  await tapButton(page, 'Back');
  await tapButton(page, 'Start next round');
  await answerDialog(page, `Close and start round ${roundNumber}`);
  await expect(getVisibleText(page, `Round ${roundNumber}`)).toBeVisible();
}

async function submitForParticipants(team: Team, answers: Answer[]): Promise<void> {
  for (const participant of team.members.slice(1)) {
    await team.submitAnswers(participant, answers);
  }
}

async function getRoundRecord(team: Team, roundNumber: number) {
  const round = (await team.getReview()).rounds.find(({ number }) => number === roundNumber)!;
  const options = { params: { path: { round_id: round.id } } };
  const results = await readData(team.owner.api.GET('/rounds/{round_id}/results', options));
  return { round, results };
}

test('a review runs through three rounds, and its earlier results never change', async ({
  openApp,
}) => {
  test.slow();
  const team = await createTeam({ risks: ['Budget overrun', 'Supplier fails'] });
  const page = await openApp(team.owner);
  await openReview(page);

  await test.step('round 1: the owner adds an action and retires a risk', async () => {
    await submitForParticipants(team, [
      [4, 4],
      [1, 2],
    ]);
    await tapButton(page, 'Start swiping');
    await answerCards(page, [[4, 4], null]);
    await submitFromDeck(page);
    await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/score 16, High/);

    const actionSheet = await openRiskSheet(page, 'Budget overrun');
    await tapButton(page, 'Add action');
    await page.getByRole('textbox', { name: 'Action' }).fill('Agree a spending cap');
    await tapButton(page, 'Save');
    await closeSheet(actionSheet);

    const retirementSheet = await openRiskSheet(page, 'Supplier fails');
    await tapButton(page, 'Retire from later rounds');
    await tapButton(page, 'Dismiss');
    await closeSheet(retirementSheet);
    await startRound(page, 2);
  });
  const firstRoundRecord = await getRoundRecord(team, 1);

  await test.step('round 2: the owner starts from the last answers and adds a late risk', async () => {
    await submitForParticipants(team, [[1, 4]]);
    await tapButton(page, 'Start swiping');
    await tapButton(page, 'Start from my last answers');
    await addOwnRisk(page, 'Office floods');
    await saveRating(page, 2, 5);
    await tapButton(page, 'Submit');

    await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/score 8, .*down 8/);
    await expect(getResultRow(page, 'Office floods')).toHaveAccessibleName(/1 rater/);
    await expect(getResultRow(page, 'Supplier fails')).toBeHidden();
    await startRound(page, 3);
  });
  const secondRoundRecord = await getRoundRecord(team, 2);

  await test.step('round 3: a member gets the late risk, and another leaves', async () => {
    const leaverPage = await openApp(team.members[2]);
    await openReview(leaverPage);
    await chooseReviewMenuItem(leaverPage, 'Leave review');
    await answerDialog(leaverPage, 'Leave');
    await expect(getVisibleText(page, '0 of 2 submitted')).toBeVisible();

    const participantPage = await openApp(team.participant);
    await openReview(participantPage);
    await tapButton(participantPage, 'Start swiping');
    await tapButton(participantPage, 'Start from my last answers');
    await expect(getTopCard(participantPage)).toContainText('Office floods');
    await answerCards(participantPage, [[4, 5]]);
    await submitFromDeck(participantPage);
    await team.submitAnswers(team.owner, [
      [1, 4],
      [4, 5],
    ]);

    await tapButton(page, 'Results');
    await expect(getResultRow(page, 'Office floods')).toHaveAccessibleName(/score 20, .*up 10/);
    const sheet = await openRiskSheet(page, 'Budget overrun');
    await expect(sheet.getByText('Agree a spending cap')).toBeVisible();
    await closeSheet(sheet);
  });

  await test.step('rounds 1 and 2 are as they were when they closed', async () => {
    await tapButton(page, 'Previous round');
    await tapButton(page, 'Previous round');
    await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/score 16, .*3 raters/);
    await expect(getResultRow(page, 'Supplier fails')).toHaveAccessibleName(/score 2, Low/);
    await expect(getResultRow(page, 'Office floods')).toBeHidden();
    expect(await getRoundRecord(team, 1)).toEqual(firstRoundRecord);
    expect(await getRoundRecord(team, 2)).toEqual(secondRoundRecord);
  });
});
