import {
  captureScreen,
  createTeam,
  expect,
  goOffline,
  goOnline,
  holdRoute,
  tapButton,
  test,
  type Answer,
} from '../support';
import { openDeck, openSummary, saveRating } from '../support/assessmentScreens';

const RATINGS: Record<number, Answer> = { 0: [5, 4], 6: [2, 3], 14: [3, 4], 22: [2, 2] };
const ANSWERS = Array.from({ length: 30 }, (_, index) => RATINGS[index] ?? null);

test('a draft, up to an offline Submit', async ({ openApp }) => {
  const team = await createTeam({ builtInKey: 'projects' });
  await team.saveAnswers(team.owner, [...ANSWERS.slice(0, -1), 'unrated']);
  const page = await openApp(team.owner);
  await openSummary(page);
  await tapButton(page, 'Submit');
  await captureScreen(page, 'summary-blocked');

  await tapButton(page, /Needs a rating/);
  await saveRating(page, 4, 2);
  await captureScreen(page, 'summary');

  await goOffline(page);
  await tapButton(page, /Possible · Major/);
  await captureScreen(page, 'summary-edit');
  await saveRating(page, 4, 4);

  await tapButton(page, /^Not relevant/);
  await page
    .getByRole('button', { name: /Change$/ })
    .nth(2)
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-not-relevant');

  await tapButton(page, /^Not relevant/);
  await tapButton(page, 'Submit');
  await page.getByRole('heading', { name: '5 relevant risks' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-offline');
});

test('nothing swiped in a later round', async ({ openApp }) => {
  const team = await createTeam({ builtInKey: 'projects' });
  await team.submitAnswers(team.owner, ANSWERS);
  await team.closeRound();
  await team.startNextRound();
  const page = await openApp(team.owner);
  await openDeck(page);
  await tapButton(page, 'Summary');
  await captureScreen(page, 'summary-empty');

  await tapButton(page, 'Submit');
  await captureScreen(page, 'summary-unswiped-dialog');

  await holdRoute(page, 'POST /rounds/{round_id}/submit');
  await tapButton(page, 'Submit anyway');
  await captureScreen(page, 'summary-submitting');
});

test('a risk added after submitting', async ({ openApp }) => {
  const team = await createTeam();
  await team.submitAnswers(team.participant, [[4, 5]]);
  const page = await openApp(team.participant);
  await openSummary(page);
  await team.addRisk(team.owner, 'Office floods');
  await expect(page.getByRole('button', { name: '1 new card to swipe' })).toBeVisible();
  await captureScreen(page, 'summary-late-risk');
});

test('submitted, reopened, closed and archived', async ({ openApp }) => {
  const team = await createTeam({ builtInKey: 'projects' });
  await team.submitAnswers(team.participant, ANSWERS);
  const page = await openApp(team.participant);
  await openSummary(page);
  await captureScreen(page, 'summary-submitted');

  await team.reopenRound();
  await tapButton(page, /Possible · Major/);
  await saveRating(page, 4, 4);
  await captureScreen(page, 'summary-reopened');

  await goOffline(page);
  await team.closeRound();
  await tapButton(page, /Unlikely · Minor/);
  await saveRating(page, 3, 3);
  await goOnline(page);
  await expect(page.getByText('1 answer not counted')).toBeVisible();
  await captureScreen(page, 'summary-closed');

  await tapButton(page, 'Dismiss');
  await team.reopenRound();
  await expect(page.getByRole('button', { name: 'Restore 1 answer' })).toBeVisible();
  await captureScreen(page, 'summary-restore');

  await team.archiveReview();
  await expect(page.getByText('Review archived').last()).toBeVisible();
  await captureScreen(page, 'summary-archived');
});
