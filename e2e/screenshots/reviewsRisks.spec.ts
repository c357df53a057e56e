import { captureScreen, createTeam, expect, failRoute, holdRoute, test } from '../support';
import { chooseReviewMenuItem, getVisibleText, openReview } from '../support/reviewScreens';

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

  await team.updateReview({ cadence: 'none' });
  await expect(page.getByText('Planning another round?')).toBeVisible();
  await captureScreen(page, 'review-risks-one-off');

  await page.getByRole('button', { name: 'Search risks' }).tap();
  await page.getByRole('textbox', { name: 'Search risks' }).fill('flood');
  await captureScreen(page, 'review-risks-search-empty');
});

test('risks that are not cached', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  await team.closeRound();
  const page = await openApp(team.owner);
  await failRoute(page, 'GET /rounds/{round_id}/risks');
  const releaseRoute = await holdRoute(page, 'GET /rounds/{round_id}/risks');
  await openReview(page);
  await chooseReviewMenuItem(page, 'Risks');
  await captureScreen(page, 'review-risks-loading');

  releaseRoute();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'review-risks-error');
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
