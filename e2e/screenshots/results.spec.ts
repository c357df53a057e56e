import {
  captureLoadingAndError,
  captureScreen,
  closeSheet,
  createTeam,
  expect,
  failRoute,
  goOffline,
  holdRoute,
  tapButton,
  test,
} from '../support';
import {
  addActions,
  createTeamInThirdRound,
  DISPUTED_RISK_TITLE,
  submitRatings,
  TOP_RISK_TITLE,
} from './resultsData';
import { openSummary } from '../support/assessmentScreens';
import { openResults, openRiskSheet, waitUntilLive } from '../support/resultsScreens';

test('results of a recurring review', async ({ openApp }) => {
  const team = await createTeamInThirdRound();
  await submitRatings(team, 9);
  await addActions(team);
  const page = await openApp(team.owner);
  await openResults(page);
  await waitUntilLive(page);
  await captureScreen(page, 'results');

  const sheet = await openRiskSheet(page, TOP_RISK_TITLE);
  await captureScreen(page, 'results-risk-sheet');
  await tapButton(page, 'Retire from later rounds');
  await captureScreen(page, 'results-risk-retired');
  await closeSheet(sheet);

  const disputedRiskSheet = await openRiskSheet(page, DISPUTED_RISK_TITLE);
  await captureScreen(page, 'results-risk-low-consensus');
  await closeSheet(disputedRiskSheet);

  await tapButton(page, 'Share');
  await captureScreen(page, 'results-share');
  await holdRoute(page, 'GET /rounds/{round_id}/report.pdf');
  await tapButton(page, /^PDF report/);
  await captureScreen(page, 'results-share-preparing');
});

test('results between updates, and filters', async ({ openApp }) => {
  const team = await createTeamInThirdRound();
  await submitRatings(team, 8);
  const page = await openApp(team.owner);
  await openResults(page);
  await captureScreen(page, 'results-unpublished');

  await tapButton(page, /^Includes 6 of 8/);
  await captureScreen(page, 'results-explanation');
  await tapButton(page, 'Got it');

  await tapButton(page, 'Previous round');
  await tapButton(page, 'Filter');
  await captureScreen(page, 'results-filters');
  await page.getByRole('checkbox', { name: 'Schedule' }).tap();
  await tapButton(page, /^Show/);
  await page.getByRole('heading', { name: 'Not scored' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'results-filtered-groups');

  await tapButton(page, 'Filter (1)');
  await page.getByRole('checkbox', { name: 'Extreme' }).tap();
  await tapButton(page, /^Show/);
  await captureScreen(page, 'results-no-matches', () =>
    page.getByText('Change or clear').scrollIntoViewIfNeeded(),
  );
});

test('results for someone alone', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1, builtInKey: 'projects' });
  await submitRatings(team, 1);
  const page = await openApp(team.owner);
  await openResults(page);
  await captureScreen(page, 'results-alone');

  await tapButton(page, /^See your own matrix/);
  await captureScreen(page, 'results-mine');

  const sheet = await openRiskSheet(page, TOP_RISK_TITLE);
  await captureScreen(page, 'results-mine-risk-sheet');

  await team.closeRound();
  await expect(page.getByText('Breakdown hidden')).toBeVisible();
  await captureScreen(page, 'results-risk-withheld');

  await closeSheet(sheet);
  await page.getByRole('tab', { name: 'Team' }).tap();
  await captureScreen(page, 'results-closed');
});

test('results while loading, failed, polling and empty', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.participant);
  await failRoute(page, 'GET /rounds/{round_id}/stream');
  const restoreResults = await captureLoadingAndError(page, 'results', {
    apiRoute: 'GET /rounds/{round_id}/results',
    openScreen: () => openResults(page),
  });

  restoreResults();
  await expect(page.getByText('No submissions yet')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'results-empty');

  await failRoute(page, 'GET /reviews/{review_id}/actions');
  const sheet = await openRiskSheet(page, 'Budget overrun');
  await captureScreen(page, 'results-risk-unscored');
  await closeSheet(sheet);

  await page.getByRole('tab', { name: 'Mine' }).tap();
  await captureScreen(page, 'results-mine-empty');
});

test('results offline, with Submit queued', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 5, builtInKey: 'projects' });
  await submitRatings(team, 3);
  await team.saveAnswers(team.members[4]!, Array(30).fill(null));
  const page = await openApp(team.members[4]);
  await openResults(page);
  await waitUntilLive(page);
  await captureScreen(page, 'results-not-submitted');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await goOffline(page);
  await openSummary(page);
  await tapButton(page, 'Submit');
  await tapButton(page, 'Done');
  await openResults(page);
  await captureScreen(page, 'results-offline');
});
