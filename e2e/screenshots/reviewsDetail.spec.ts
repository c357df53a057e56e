import {
  answerDialog,
  captureLoadingAndError,
  captureScreen,
  chooseMenuItem,
  createTeam,
  createUser,
  expect,
  failRoute,
  getVisibleText,
  goOffline,
  restartAfterDays,
  tapButton,
  test,
} from '../support';
import { chooseReviewMenuItem, openReview } from '../support/reviewScreens';

async function createTeamInSecondRound() {
  const team = await createTeam({ builtInKey: 'projects', memberCount: 9 });
  await team.closeRound();
  await team.startNextRound();
  for (const member of team.members.slice(4)) await team.submitAnswers(member, [[3, 4]]);
  await team.saveAnswers(team.owner, Array(8).fill(null));
  return team;
}

test('review detail for its owner', async ({ openApp }) => {
  const team = await createTeamInSecondRound();
  const page = await openApp(team.owner);
  await openReview(page);
  await expect(page.getByText('Your answers')).toBeVisible();
  await captureScreen(page, 'review');

  const restoreRoute = await failRoute(page, 'GET /rounds/{round_id}/members');
  await tapButton(page, 'Previous round');
  await expect(page.getByText('Tap to try again.')).toBeVisible();
  await captureScreen(page, 'review-past-round-error');

  restoreRoute();
  await page.getByText('Tap to try again.').tap();
  await expect(page.getByText('9 members')).toBeVisible();
  await captureScreen(page, 'review-past-round');
  await tapButton(page, 'Next round');

  for (const member of team.members.slice(0, 4)) await team.submitAnswers(member, [[3, 4]]);
  await expect(getVisibleText(page, 'You’ve submitted')).toBeVisible();
  await captureScreen(page, 'review-complete');

  await team.closeRound();
  await expect(page.getByRole('button', { name: 'Reopen round' })).toBeVisible();
  await captureScreen(page, 'review-closed');

  await team.archiveReview();
  await expect(page.getByText('This review is archived')).toBeVisible();
  await captureScreen(page, 'review-archived');
});

test('the owner’s confirmations', async ({ openApp }) => {
  const team = await createTeam();
  await team.submitAnswers(team.owner, []);
  const page = await openApp(team.owner);
  await openReview(page);

  const dialogOpeners = {
    close: () => tapButton(page, 'Close round'),
    'next-round': () => tapButton(page, 'Start next round'),
    remind: () => tapButton(page, 'Remind 2'),
    reopen: () => chooseReviewMenuItem(page, 'Reopen round'),
    'reset-code': () => chooseReviewMenuItem(page, 'Reset join code'),
    archive: () => chooseReviewMenuItem(page, 'Archive review'),
    remove: () => chooseMenuItem(page, 'Options for Priya Nair', 'Remove from review'),
  };
  for (const [name, openDialog] of Object.entries(dialogOpeners)) {
    await openDialog();
    await captureScreen(page, `review-dialog-${name}`);
    await answerDialog(page, 'Cancel');
  }
});

test('review detail with an overdue round', async ({ openApp }) => {
  const team = await createTeam({ cadence: 'monthly', builtInKey: 'projects' });
  await team.submitAnswers(team.owner, [[3, 4]]);
  const page = await openApp(team.owner);
  await restartAfterDays(page, 33);
  await openReview(page);
  await expect(page.getByText('Your answers')).toBeVisible();
  await captureScreen(page, 'review-overdue');

  await goOffline(page);
  await captureScreen(page, 'review-offline');

  await captureScreen(page, 'review-menu', () => tapButton(page, 'Review options'));
});

test('review detail with the longest text', async ({ openApp }) => {
  const title = 'Northern Europe warehouse consolidation and logistics transformation programme 2';
  const description = 'Think about the October launch and what follows.  '.repeat(10);
  const owner = await createUser('Maximiliane Theodora Featherstonehaugh-Cholmondeley de Souza');
  const team = await createTeam({ owner, title, description, type: 'board', cadence: 'quarterly' });
  await team.updateReview({ isOwnerFacilitating: true });
  const page = await openApp(team.participant);
  await openReview(page, title);
  await expect(page.getByText('Your answers')).toBeVisible();
  await captureScreen(page, 'review-long-text');

  await chooseReviewMenuItem(page, 'Leave review');
  await captureScreen(page, 'review-dialog-leave');
  await answerDialog(page, 'Cancel');

  await team.leaveReview(team.participant);
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'review-no-access');
});

test('review detail that is not cached', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  await team.closeRound();
  const page = await openApp(team.owner);
  await captureLoadingAndError(page, 'review', {
    apiRoute: 'GET /reviews/{review_id}',
    openScreen: () => openReview(page),
  });
});
