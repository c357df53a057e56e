import {
  captureLoadingAndError,
  captureScreen,
  createTeam,
  expect,
  goOffline,
  restartWithoutCache,
  tapButton,
  test,
} from '../support';
import { openDeck } from '../support/assessmentScreens';
import { openReview } from '../support/reviewScreens';

for (const screenName of ['deck', 'summary']) {
  test(`a ${screenName} that does not load`, async ({ openApp }) => {
    const team = await createTeam();
    if (screenName === 'summary') await team.closeRound();
    const page = await openApp(team.owner);
    await captureLoadingAndError(page, screenName, {
      apiRoute: 'GET /rounds/{round_id}/risks',
      async openScreen() {
        await restartWithoutCache(page);
        await openReview(page);
        await tapButton(page, screenName === 'deck' ? 'Start swiping' : 'Your ratings');
      },
    });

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
