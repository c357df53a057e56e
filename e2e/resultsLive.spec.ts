import {
  createTeam,
  expect,
  failRoute,
  getVisibleText,
  goOffline,
  goOnline,
  tapButton,
  test,
} from './support';
import { openSummary } from './support/assessmentScreens';
import { getResultRow, openResults, waitUntilLive } from './support/resultsScreens';
import { submitForTeam } from './support/teamRatings';

test('an open Results screen changes without a refresh', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openResults(page);
  await waitUntilLive(page);
  // With this route failing, the figures can only arrive by stream.
  await failRoute(page, 'GET /rounds/{round_id}/results');

  await submitForTeam(team);

  await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/score 12, High/);
});

test('results arrive by polling when the stream fails', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await failRoute(page, 'GET /rounds/{round_id}/stream');
  await openResults(page);
  await expect(page.getByText('Every 15 s')).toBeVisible();
  await expect(page.getByText('No submissions yet')).toBeVisible();

  await submitForTeam(team);

  await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/score 12, High/, {
    timeout: 30_000,
  });
});

test('a queued Submit shows on Results until it is sent', async ({ openApp }) => {
  const team = await createTeam();
  await team.saveAnswers(team.owner, [[4, 5], null, null]);
  const page = await openApp(team.owner);
  await openSummary(page);
  await expect(page.getByRole('button', { name: 'Submit' })).toBeVisible();
  await goOffline(page);
  await tapButton(page, 'Submit');
  await tapButton(page, 'Done');

  await openResults(page);
  await expect(getVisibleText(page, 'Will submit when online')).toBeVisible();

  await goOnline(page);
  await expect(page.getByText('Includes 0 of 1 submission')).toBeVisible();
  await expect(getVisibleText(page, 'Will submit when online')).toBeHidden();
});
