import {
  answerDialog,
  closeSheet,
  createTeam,
  expect,
  holdRoute,
  tapButton,
  test,
} from './support';
import { getResultRow, openResults, openRiskSheet } from './support/resultsScreens';
import { submitForTeam } from './support/teamRatings';

test('someone alone gets a matrix by closing the round', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  await team.submitAnswers(team.owner, [[4, 5]]);
  const page = await openApp(team.owner);
  await openResults(page);

  await tapButton(page, /^Close the round now/);
  await answerDialog(page, 'Close round');

  await expect(page.getByRole('button', { name: 'Dot 1, Budget overrun, Extreme' })).toBeVisible();
});

test('closing a risk that was opened from a stack returns to the stack', async ({ openApp }) => {
  const team = await createTeam();
  await submitForTeam(
    team,
    Array(3).fill([
      [3, 3],
      [3, 3],
    ]),
  );
  const page = await openApp(team.owner);
  await openResults(page);
  await tapButton(page, 'Stack of 2 risks, from rank 1');

  await closeSheet(await openRiskSheet(page, 'Key person leaves'));

  await expect(page.getByRole('heading', { name: '2 risks here' })).toBeVisible();
});

test('a tap on a dot’s edge opens that dot, although its neighbour’s target overlaps it', async ({
  openApp,
}) => {
  const team = await createTeam({ memberCount: 2 });
  await submitForTeam(team, [
    [
      [4, 3],
      [3, 3],
    ],
    [
      [3, 3],
      [3, 3],
    ],
  ]);
  const page = await openApp(team.owner);
  await openResults(page);

  await page.getByRole('button', { name: 'Dot 1' }).tap({ position: { x: 11, y: 22 } });

  await expect(page.getByRole('dialog', { name: 'Budget overrun' })).toBeVisible();
});

test('1,000 cached results open without the network, as a few dots and rows', async ({
  openApp,
}) => {
  const risks = Array.from({ length: 1000 }, (_, index) => ({ title: `Risk ${1000 + index}` }));
  const team = await createTeam({ memberCount: 2, risks });
  await submitForTeam(team, Array(2).fill(Array(1000).fill([3, 3])));
  const page = await openApp(team.owner);
  await openResults(page);
  await expect(getResultRow(page, 'Risk 1000')).toBeVisible();
  await tapButton(page, 'Back');
  await holdRoute(page, 'GET /rounds/{round_id}/results');
  await holdRoute(page, 'GET /rounds/{round_id}/stream');

  await tapButton(page, 'Results');

  await expect(page.getByRole('button', { name: 'Stack of 1000 risks' })).toBeVisible();
  await expect(getResultRow(page, 'Risk 1000')).toBeVisible();
  await expect(getResultRow(page, 'Risk 1050')).toHaveCount(0);
});
