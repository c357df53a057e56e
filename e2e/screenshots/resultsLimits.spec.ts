import { captureScreen, createTeam, tapButton, test, type Answer } from '../support';
import { LONG_RISKS } from './resultsData';
import { openResults, openRiskSheet } from '../support/resultsScreens';

test('an archived review with 30 long-named risks in one cell', async ({ openApp }) => {
  const team = await createTeam({ risks: LONG_RISKS });
  for (const member of team.members) await team.submitAnswers(member, Array(30).fill([5, 5]));
  await team.archiveReview();
  const page = await openApp(team.owner);
  await openResults(page);
  await captureScreen(page, 'results-one-cell');

  await tapButton(page, /^Stack of 30/);
  await captureScreen(page, 'results-stack');

  await openRiskSheet(page, LONG_RISKS[0]!.title);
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

test('1,000 risks all over the matrix', async ({ openApp }) => {
  const risks = Array.from({ length: 1000 }, (_, index) => ({ title: `Site ${index + 1} floods` }));
  const team = await createTeam({ risks });
  for (const [memberIndex, member] of team.members.entries()) {
    // Over the three members, this yields every mean from 1 to 5 in steps of a third.
    const getRating = (step: number) => 1 + Math.floor(((step % 13) + memberIndex) / 3);
    const answers = risks.map((_, index): Answer => [
      getRating(index),
      getRating(Math.floor(index / 13)),
    ]);
    await team.submitAnswers(member, answers);
  }
  const page = await openApp(team.owner);
  await openResults(page);
  await captureScreen(page, 'results-1000-risks');
});

test('200 raters and assignees', async ({ openApp }) => {
  test.slow();
  const team = await createTeam({ memberCount: 200 });
  for (const [index, member] of team.members.entries()) {
    await team.submitAnswers(member, [[3 + (index % 2), Math.min(5, 1 + (index % 12))]]);
  }
  const page = await openApp(team.owner);
  await openResults(page);
  await captureScreen(page, 'results-200-members');

  await openRiskSheet(page, 'Budget overrun');
  await captureScreen(page, 'results-risk-200-raters');

  await tapButton(page, 'Add action');
  await tapButton(page, /^Assignee/);
  await captureScreen(page, 'actions-assignee-200');

  await page.getByRole('textbox', { name: 'Search members' }).fill('Zed');
  await captureScreen(page, 'actions-assignee-no-matches');
});
