import {
  captureScreen,
  createTeam,
  expect,
  failRoute,
  goOffline,
  holdRoute,
  test,
} from '../support';
import { openDeck, tapButton } from '../support/assessmentScreens';
import { openReview, restartWithoutCache } from '../support/reviewScreens';

for (const screenName of ['deck', 'summary']) {
  test(`a ${screenName} that does not load`, async ({ openApp }) => {
    const team = await createTeam();
    if (screenName === 'summary') await team.closeRound();
    const page = await openApp(team.owner);
    await failRoute(page, 'GET /rounds/{round_id}/risks');
    const releaseRoute = await holdRoute(page, 'GET /rounds/{round_id}/risks');
    await restartWithoutCache(page);
    await openReview(page);
    await tapButton(page, screenName === 'deck' ? 'Start swiping' : 'Your ratings');
    await captureScreen(page, `${screenName}-loading`);

    releaseRoute();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, `${screenName}-error`);

    await goOffline(page);
    await captureScreen(page, `${screenName}-offline-unloaded`);
  });
}

test('a deck whose member has left the review', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.participant);
  await openDeck(page);

  await team.leaveReview(team.participant);

  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await captureScreen(page, 'deck-no-access');
});
