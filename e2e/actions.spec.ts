import type { Page } from '@playwright/test';

import { answerDialog, createTeam, expect, readData, tapButton, test, type Team } from './support';
import { openActions, openResults, openRiskSheet } from './support/resultsScreens';

function listActions(team: Team) {
  return readData(team.owner.api.GET('/reviews/{review_id}/actions', team.reviewOptions));
}

async function pickDueDate(page: Page, calendarDate: string): Promise<void> {
  await tapButton(page, /^Due date/);
  await page.getByLabel('Date', { exact: true }).fill(calendarDate);
  await tapButton(page, 'Set date');
}

test('an action is added, assigned, dated and completed', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.participant);
  await openResults(page);
  const sheet = await openRiskSheet(page, 'Budget overrun');

  await tapButton(page, 'Add action');
  await page.getByRole('textbox', { name: 'Action' }).fill('Agree a spending cap');
  await tapButton(page, /^Assignee/);
  await page.getByRole('radio', { name: 'Sam Okafor' }).tap();
  await pickDueDate(page, '2040-03-01');
  await tapButton(page, 'Save');
  await expect(sheet.getByText('Sam Okafor · due 1 Mar 2040')).toBeVisible();
  await sheet.getByRole('checkbox').tap();

  await expect(sheet.getByRole('checkbox')).toBeChecked();
  expect(await listActions(team)).toMatchObject([
    {
      riskTitle: 'Budget overrun',
      text: 'Agree a spending cap',
      assignee: { displayName: 'Sam Okafor' },
      dueDate: '2040-03-01',
      isCompleted: true,
    },
  ]);
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a due date is saved and shown as the day that was picked', async ({ openApp }) => {
      const team = await createTeam({ memberCount: 1 });
      await team.addAction('Budget overrun', { text: 'Agree a spending cap' });
      const page = await openApp(team.owner);
      await openActions(page);

      await tapButton(page, /^Agree a spending cap/);
      await pickDueDate(page, '2040-03-01');
      await tapButton(page, 'Save');

      await expect(page.getByText('Unassigned · due 1 Mar 2040')).toBeVisible();
      expect(await listActions(team)).toMatchObject([{ dueDate: '2040-03-01' }]);
    });
  });
}

test('a participant can complete only the action that is assigned to them', async ({ openApp }) => {
  const team = await createTeam();
  const assigneeId = await team.getMemberId(team.participant);
  await team.addAction('Budget overrun', { text: 'Agree a spending cap' });
  await team.addAction('Supplier fails', { text: 'Find a second supplier', assigneeId });
  const page = await openApp(team.participant);

  await openActions(page);

  await expect(page.getByText('Agree a spending cap')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Done: Find a second supplier');
});

test('a colleague’s new action appears without a refresh', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.participant);
  await openActions(page);
  await expect(page.getByText('No actions yet')).toBeVisible();

  await team.addAction('Budget overrun', { text: 'Agree a spending cap' });

  await expect(page.getByText('Agree a spending cap')).toBeVisible();
});

test('an action is deleted after a confirmation', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  await team.addAction('Budget overrun', { text: 'Agree a spending cap' });
  const page = await openApp(team.owner);
  await openActions(page);

  await tapButton(page, /^Agree a spending cap/);
  await tapButton(page, 'Delete action');
  await answerDialog(page, 'Delete');

  await expect(page.getByText('No actions yet')).toBeVisible();
  expect(await listActions(team)).toEqual([]);
});
