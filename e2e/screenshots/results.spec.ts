import {
  captureScreen,
  createTeam,
  expect,
  failRoute,
  goOffline,
  holdRoute,
  test,
} from '../support';
import { addActions, createTeamInThirdRound, submitRatings, TOP_RISK_TITLE } from './resultsData';
import { openSummary, tapButton } from '../support/assessmentScreens';
import { closeSheet, openResults, openRiskSheet, waitUntilLive } from '../support/resultsScreens';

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

  await tapButton(page, 'Share');
  await captureScreen(page, 'results-share');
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
  await page.getByRole('checkbox', { name: 'Schedule' }).tap();
  await captureScreen(page, 'results-filters');
  await tapButton(page, /^Show/);
  await page.getByRole('heading', { name: 'Not scored' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'results-filtered-groups');
});

test('results for someone alone', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1, builtInKey: 'projects' });
  await submitRatings(team, 1);
  const page = await openApp(team.owner);
  await openResults(page);
  await captureScreen(page, 'results-alone');

  await tapButton(page, 'See your own matrix');
  await captureScreen(page, 'results-mine');

  await openRiskSheet(page, TOP_RISK_TITLE);
  await captureScreen(page, 'results-mine-risk-sheet');

  await team.closeRound();
  await expect(page.getByText('Breakdown hidden')).toBeVisible();
  await captureScreen(page, 'results-risk-withheld');
});

test('results while loading, failed, polling and empty', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.participant);
  await failRoute(page, 'GET /rounds/{round_id}/stream');
  const restoreResults = await failRoute(page, 'GET /rounds/{round_id}/results');
  const releaseResults = await holdRoute(page, 'GET /rounds/{round_id}/results');
  await openResults(page);
  await captureScreen(page, 'results-loading');

  releaseResults();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'results-error');

  restoreResults();
  await expect(page.getByText('No submissions yet')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'results-empty');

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
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await goOffline(page);
  await openSummary(page);
  await tapButton(page, 'Submit');
  await tapButton(page, 'Done');
  await openResults(page);
  await captureScreen(page, 'results-offline');
});

test('an archived review with 30 long-named risks in one cell', async ({ openApp }) => {
  const risks = Array.from({ length: 30 }, (_, index) => ({
    title: `Subsidiary ${index + 10} cannot demonstrate compliance with cross-border data protection standards before the regulator’s deadline`,
    description: 'Records are incomplete, so an audit would take months to answer. '
      .repeat(8)
      .slice(0, 500),
    category: 'International regulatory compliance and corporate governance',
  }));
  const team = await createTeam({ risks });
  for (const member of team.members) await team.submitAnswers(member, Array(30).fill([5, 5]));
  await team.archiveReview();
  const page = await openApp(team.owner);
  await openResults(page);
  await captureScreen(page, 'results-one-cell');

  await tapButton(page, /^Stack of 30/);
  await captureScreen(page, 'results-stack');

  await openRiskSheet(page, risks[0]!.title);
  await captureScreen(page, 'results-risk-long-text');
});

test('a score over 100 rounds, with gaps', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  for (let roundNumber = 1; roundNumber < 100; roundNumber += 1) {
    const likelihood = Math.round(3 + 2 * Math.sin(roundNumber / 9));
    const impact = Math.round(4 + Math.sin(roundNumber / 4));
    if (roundNumber % 30 < 25) await team.submitAnswers(team.owner, [[likelihood, impact]]);
    await team.closeRound();
    await team.startNextRound();
  }
  const page = await openApp(team.owner);
  await openResults(page);
  await tapButton(page, 'Previous round');
  await openRiskSheet(page, 'Budget overrun');
  await captureScreen(page, 'results-risk-100-rounds');
});
