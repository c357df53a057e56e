import {
  captureLoadingAndError,
  captureScreen,
  createTeam,
  expect,
  getVisibleText,
  tapButton,
  test,
} from '../support';
import { chooseReviewMenuItem, openReview } from '../support/reviewScreens';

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

  await tapButton(page, 'Search risks');
  await page.getByRole('textbox', { name: 'Search risks' }).fill('flood');
  await captureScreen(page, 'review-risks-search-empty');
});

test('risks that are not cached', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  await team.closeRound();
  const page = await openApp(team.owner);
  await captureLoadingAndError(page, 'review-risks', {
    apiRoute: 'GET /rounds/{round_id}/risks',
    async openScreen() {
      await openReview(page);
      await chooseReviewMenuItem(page, 'Risks');
    },
  });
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
