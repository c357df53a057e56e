import {
  captureScreen,
  createTeam,
  createUser,
  expect,
  failRoute,
  goOffline,
  holdRoute,
  test,
} from '../support';
import {
  answerDialog,
  chooseReviewMenuItem,
  getVisibleText,
  openReview,
  restartAfterDays,
} from '../support/reviewScreens';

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

  await page.getByRole('button', { name: 'Start next round' }).tap();
  await captureScreen(page, 'review-next-round');
  await answerDialog(page, 'Cancel');

  await team.closeRound();
  await expect(page.getByRole('button', { name: 'Reopen round' })).toBeVisible();
  await captureScreen(page, 'review-closed');

  await team.archiveReview();
  await expect(page.getByText('This review is archived')).toBeVisible();
  await captureScreen(page, 'review-archived');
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

  await page.getByRole('button', { name: 'Review options' }).tap();
  await captureScreen(page, 'review-menu');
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

  await team.leaveReview(team.participant);
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'review-no-access');
});

test('review detail that is not cached', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  await team.closeRound();
  const page = await openApp(team.owner);
  await failRoute(page, 'GET /reviews/{review_id}');
  const releaseRoute = await holdRoute(page, 'GET /reviews/{review_id}');
  await openReview(page);
  await captureScreen(page, 'review-loading');

  releaseRoute();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'review-error');
});

test('risks of a review', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  await team.retireRisk('Supplier fails');
  await team.closeRound();
  await team.startNextRound();
  await team.retireRisk('Key person leaves');
  const page = await openApp(team.owner);
  await openReview(page);
  await chooseReviewMenuItem(page, 'Risks');
  await expect(page.getByText('Retired earlier')).toBeVisible();
  await captureScreen(page, 'review-risks');

  await page.getByRole('button', { name: 'Search risks' }).tap();
  await page.getByRole('textbox', { name: 'Search risks' }).fill('flood');
  await captureScreen(page, 'review-risks-search-empty');
});

test('1,000 risks for a participant', async ({ openApp }) => {
  const risks = Array.from({ length: 1000 }, (_, index) => `Power fails at site ${index + 1}`);
  const team = await createTeam({ memberCount: 2, risks });
  const page = await openApp(team.participant);
  await openReview(page);
  await chooseReviewMenuItem(page, 'Risks');
  await expect(getVisibleText(page, '1,000 risks in round 1')).toBeVisible();
  await captureScreen(page, 'review-risks-1000');
});
