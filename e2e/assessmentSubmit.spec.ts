import { createTeam, expect, getVisibleText, tapButton, test, type Answer } from './support';
import {
  addOwnRisk,
  answerCards,
  getTopCard,
  openDeck,
  openSummary,
  saveRating,
  submitFromDeck,
} from './support/assessmentScreens';

test('acceptance check 4: an unrated risk blocks Submit and is highlighted', async ({
  openApp,
}) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);
  await answerCards(page, ['unrated', null, null]);

  await submitFromDeck(page);

  await expect(page.getByRole('alert')).toContainText('Rate every relevant risk first.');
  await expect(page.getByRole('button', { name: 'Budget overrun' })).toContainText(
    'Needs a rating',
  );
  expect((await team.getResponses(team.owner)).isSubmitted).toBe(false);
});

test('a blocked Submit scrolls to the unrated risk', async ({ openApp }) => {
  const team = await createTeam({ builtInKey: 'projects' });
  await team.saveAnswers(team.owner, [...Array<Answer>(29).fill([3, 3]), 'unrated']);
  const page = await openApp(team.owner);
  await openSummary(page);
  const unratedRow = page.getByRole('button', { name: 'Needs a rating' });
  await unratedRow.hover();
  await page.mouse.wheel(0, 1500);
  await expect(unratedRow).not.toBeInViewport();

  await tapButton(page, 'Submit');

  await expect(unratedRow).toBeInViewport({ ratio: 1 });
});

test('a Summary of 1,000 ratings mounts only its first rows', async ({ openApp }) => {
  const risks = Array.from({ length: 1000 }, (_, index) => `Risk ${index + 1}`);
  const team = await createTeam({ risks });
  await team.saveAnswers(team.owner, Array<Answer>(1000).fill([3, 4]));
  const page = await openApp(team.owner);

  await openSummary(page);

  const rows = page.getByText('Possible · Major');
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(50);
});

test('Submit leads to Results, and Back from there to the review', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);
  await answerCards(page, [[4, 5], null, null]);

  await submitFromDeck(page);
  await expect(page.getByRole('heading', { name: 'Results', exact: true })).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getVisibleText(page, '1 of 3 submitted')).toBeVisible();
});

test('acceptance check 11: an edit in a closed round is rejected with "Round closed"', async ({
  openApp,
}) => {
  const team = await createTeam({ risks: ['Budget overrun'] });
  const page = await openApp(team.participant);
  await openDeck(page);
  await answerCards(page, [[2, 2]]);
  await expect.poll(() => team.getAnswers(team.participant)).toEqual({ 'Budget overrun': [2, 2] });
  await tapButton(page, 'Summary');
  await tapButton(page, /^Budget overrun/);
  await team.closeRound();

  await saveRating(page, 5, 5);

  await expect(page.getByRole('status')).toContainText('Round closed');
  expect(await team.getAnswers(team.participant)).toEqual({ 'Budget overrun': [2, 2] });
});

test('an added risk reaches a colleague’s open deck', async ({ openApp }) => {
  const team = await createTeam({ risks: ['Budget overrun'] });
  const colleaguePage = await openApp(team.participant);
  await openDeck(colleaguePage);
  await answerCards(colleaguePage, [null]);
  const authorPage = await openApp(team.owner);
  await openDeck(authorPage);

  await addOwnRisk(authorPage, 'Office floods');

  await expect(getTopCard(colleaguePage)).toContainText('Office floods');
});

test('a member who has submitted answers a late risk and submits again', async ({ openApp }) => {
  const team = await createTeam({ risks: ['Budget overrun'] });
  await team.submitAnswers(team.participant, [[2, 2]]);
  const page = await openApp(team.participant);
  await openSummary(page);

  await team.addRisk(team.owner, 'Office floods');
  await tapButton(page, /^1 new card to swipe/);
  await answerCards(page, [[1, 5]]);
  await submitFromDeck(page);

  await expect(page.getByRole('heading', { name: 'Results', exact: true })).toBeVisible();
  expect(await team.getAnswers(team.participant)).toEqual({
    'Budget overrun': [2, 2],
    'Office floods': [1, 5],
  });
  expect((await team.getResponses(team.participant)).hasUnsubmittedChanges).toBe(false);
});
