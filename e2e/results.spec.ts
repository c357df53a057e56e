import type { Page } from '@playwright/test';

import { createTeam, expect, goOffline, restartApp, tapButton, test, type Team } from './support';
import { getResultRow, openResults, openRiskSheet } from './support/resultsScreens';
import { submitForTeam } from './support/teamRatings';

let team: Team;
let page: Page;

test.beforeEach(async ({ openApp }) => {
  team = await createTeam({ memberCount: 6 });
  await submitForTeam(team);
  page = await openApp(team.owner);
  await openResults(page);
});

test('acceptance check 6: ratings are aggregated over those who marked the risk relevant', async () => {
  await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(
    'Budget overrun, rank 2, score 12, High, 67% relevant · 2 raters · spread 7, likelihood 3, impact 4, Low consensus',
  );

  const sheet = await openRiskSheet(page, 'Budget overrun');
  await expect(sheet.getByRole('heading', { name: 'Likelihood' })).toContainText('3.00');
  await expect(sheet.getByRole('heading', { name: 'Impact' })).toContainText('4.00');
});

test('acceptance check 7: a risk with two raters shows no distribution', async () => {
  const sheet = await openRiskSheet(page, 'Budget overrun');

  await expect(sheet.getByText('Breakdown hidden')).toBeVisible();
  await expect(sheet.getByRole('img', { name: 'ratings' })).toHaveCount(0);
});

test('the dot of a risk with three raters opens its distribution', async () => {
  await tapButton(page, 'Dot 1, Key person leaves, Extreme');

  await expect(page.getByRole('img', { name: 'Likelihood ratings: 3 chose 5' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Impact ratings: 3 chose 4' })).toBeVisible();
});

test('a fourth submission is reported as not yet included, and one tap explains why', async () => {
  await team.submitAnswers(team.members[3]!, [[5, 5]]);

  await tapButton(page, 'Includes 3 of 4 submissions Next update after 2 more submissions.');

  await expect(page.getByRole('heading', { name: 'Why results update in batches' })).toBeVisible();
});

test('cached results are tagged "Offline" after a restart without a network', async () => {
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('meanImpact');
  await goOffline(page);
  await restartApp(page);

  await openResults(page);

  await expect(page.getByRole('note', { name: 'Offline' })).toHaveText('Offline');
  await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/score 12, High/);
});

for (const [filterName, expectedTitle] of [
  ['Extreme', 'Key person leaves'],
  ['Suppliers', 'Supplier fails'],
  ['Low consensus', 'Budget overrun'],
] as const) {
  test(`the filter "${filterName}" narrows the list until it is cleared`, async () => {
    const rows = page.getByRole('button', { name: /, rank \d/ });
    await tapButton(page, 'Filter');
    await page.getByRole('checkbox', { name: filterName }).tap();
    await tapButton(page, 'Show 1 risk');
    await expect(rows).toHaveText([new RegExp(expectedTitle)]);

    await tapButton(page, 'Clear filters');
    await expect(rows).toHaveCount(3);
  });
}

test.describe('in a second round', () => {
  test.beforeEach(async () => {
    await team.closeRound();
    await team.startNextRound();
    const answers = [
      [4, 4],
      [3, 3],
    ];
    await submitForTeam(team, Array(3).fill(answers));
    await tapButton(page, 'Next round');
  });

  test('each row shows how its score has changed', async () => {
    await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/up 4\.0$/);
    await expect(getResultRow(page, 'Key person leaves')).toHaveAccessibleName(/down 11\.0$/);
  });

  test('the risk sheet charts both scores', async () => {
    await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/score 16/);

    const sheet = await openRiskSheet(page, 'Budget overrun');

    await expect(sheet.getByRole('img', { name: 'Round 1: 12, Round 2: 16' })).toBeVisible();
  });

  test('the round selector returns to the first round’s figures', async () => {
    await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/score 16/);

    await tapButton(page, 'Previous round');

    await expect(getResultRow(page, 'Budget overrun')).toHaveAccessibleName(/score 12/);
  });
});

test('a risk that the owner retires is left out of the next round', async () => {
  await openRiskSheet(page, 'Budget overrun');
  await tapButton(page, 'Retire from later rounds');
  await expect(page.getByRole('button', { name: 'Restore to later rounds' })).toBeVisible();

  await team.closeRound();
  await team.startNextRound();

  expect(await team.getDeck()).toMatchObject([
    { title: 'Key person leaves' },
    { title: 'Supplier fails' },
  ]);
});
