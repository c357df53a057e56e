import type { Page } from '@playwright/test';

import {
  createTeam,
  disconnectServer,
  expect,
  getVisibleText,
  goOffline,
  goOnline,
  reconnectServer,
  restartApp,
  tapButton,
  test,
  type Team,
} from './support';
import {
  addOwnRisk,
  answerCards,
  openDeck,
  saveRating,
  submitFromDeck,
} from './support/assessmentScreens';
import { openReview } from './support/reviewScreens';

/** Waits until Home has stored the review, its open deck and the user's responses on the phone. */
async function waitForPrefetch(page: Page, team: Team): Promise<void> {
  const { id, currentRound, lastSubmittedRoundId } = await team.getReview();
  const queryKeys = [
    ['review', id],
    ['deck', currentRound.id],
    ['responses', currentRound.id],
    ...(lastSubmittedRoundId ? [['responses', lastSubmittedRoundId]] : []),
  ];
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(
      expect.arrayContaining(queryKeys.map((key) => expect.stringContaining(JSON.stringify(key)))),
    );
}

async function waitForSubmission(team: Team): Promise<void> {
  await expect.poll(() => team.getResponses(team.owner)).toMatchObject({ isSubmitted: true });
}

test('acceptance check 8: five offline swipes reach the server on reconnecting', async ({
  openApp,
}) => {
  const team = await createTeam({ risks: ['Fire', 'Flood', 'Fraud', 'Strike', 'Theft'] });
  const colleaguePage = await openApp(team.participant);
  await openReview(colleaguePage);
  const page = await openApp(team.owner);
  await openDeck(page);
  await goOffline(page);
  await answerCards(page, [[4, 5], null, null, [2, 3], null]);
  await submitFromDeck(page);
  await expect(getVisibleText(page, 'Offline · 5 answers saved on this phone')).toBeVisible();
  expect(await team.getAnswers(team.owner)).toEqual({});

  await goOnline(page);

  await expect(getVisibleText(colleaguePage, '1 of 3 submitted')).toBeVisible();
  expect(await team.getAnswers(team.owner)).toEqual({
    Fire: [4, 5],
    Flood: null,
    Fraud: null,
    Strike: [2, 3],
    Theft: null,
  });
});

test('a round done on a flight arrives after landing, though the app was killed', async ({
  openApp,
}) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await waitForPrefetch(page, team);
  await goOffline(page);
  await restartApp(page);

  await openDeck(page);
  await answerCards(page, [[4, 5], null]);
  await tapButton(page, 'Undo');
  await answerCards(page, [[2, 3], null]);
  await addOwnRisk(page, 'Office floods');
  await saveRating(page, 1, 4);
  await submitFromDeck(page);
  await expect(getVisibleText(page, 'Will submit when online')).toBeVisible();
  await restartApp(page);
  await goOnline(page);

  await waitForSubmission(team);
  expect(await team.getAnswers(team.owner)).toEqual({
    'Budget overrun': [4, 5],
    'Key person leaves': [2, 3],
    'Supplier fails': null,
    'Office floods': [1, 4],
  });
});

test('with the network up and the server down, Submit waits for the server', async ({
  openApp,
}) => {
  const team = await createTeam({ risks: ['Budget overrun'] });
  const page = await openApp(team.owner);
  await openDeck(page);
  await disconnectServer(page);
  await answerCards(page, [[3, 4]]);
  await submitFromDeck(page);
  await expect(getVisibleText(page, 'Will submit when online')).toBeVisible();

  await reconnectServer(page);

  await waitForSubmission(team);
  expect(await team.getAnswers(team.owner)).toEqual({ 'Budget overrun': [3, 4] });
});

test('with two devices, the last write to reach the server wins', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);
  await goOffline(page);
  await answerCards(page, [null]);
  await team.saveAnswers(team.owner, [
    [4, 5],
    [2, 3],
  ]);

  await goOnline(page);

  await expect
    .poll(() => team.getAnswers(team.owner))
    .toEqual({ 'Budget overrun': null, 'Key person leaves': [2, 3] });
});

/** The owner submitted in round 1, which is closed, and round 2 is open. */
async function createTeamInSecondRound() {
  const team = await createTeam({ builtInKey: 'projects' });
  await team.submitAnswers(team.owner, [[4, 5], null, [2, 3]]);
  const previousAnswers = await team.getAnswers(team.owner);
  await team.closeRound();
  await team.startNextRound();
  return { team, previousAnswers };
}

async function submitLastAnswersInFourTaps(page: Page): Promise<void> {
  await openReview(page);
  await tapButton(page, 'Start swiping');
  await tapButton(page, 'Start from my last answers');
  await tapButton(page, 'Submit');
}

test('an unchanged 30-risk round takes four taps from Home', async ({ openApp }) => {
  const { team, previousAnswers } = await createTeamInSecondRound();

  await submitLastAnswersInFourTaps(await openApp(team.owner));

  await waitForSubmission(team);
  expect(await team.getAnswers(team.owner)).toEqual(previousAnswers);
});

test('the same four taps work offline, after a missed round', async ({ openApp }) => {
  const { team, previousAnswers } = await createTeamInSecondRound();
  await team.closeRound();
  await team.startNextRound();
  const page = await openApp(team.owner);
  await waitForPrefetch(page, team);
  await goOffline(page);

  await submitLastAnswersInFourTaps(page);
  await goOnline(page);

  await waitForSubmission(team);
  expect(await team.getAnswers(team.owner)).toEqual(previousAnswers);
});
