import {
  answerDialog,
  captureLoadingAndError,
  captureScreen,
  createTeam,
  createUser,
  expect,
  goOffline,
  tapButton,
  test,
} from '../support';
import { addActions, LONG_RISKS } from './resultsData';
import { openActions, openRiskSheet } from '../support/resultsScreens';

test('actions and their editor', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 4, builtInKey: 'projects' });
  await addActions(team);
  const page = await openApp(team.owner);
  await openActions(page);
  await captureScreen(page, 'actions');

  await tapButton(page, /^Pair on the billing system/);
  await captureScreen(page, 'actions-editor');

  await tapButton(page, 'Delete action');
  await captureScreen(page, 'actions-delete');
  await answerDialog(page, 'Cancel');

  await tapButton(page, /^Assignee/);
  await captureScreen(page, 'actions-assignee');
});

test('actions of a participant, offline', async ({ openApp }) => {
  const team = await createTeam({ builtInKey: 'projects' });
  await addActions(team);
  const page = await openApp(team.participant);
  await openActions(page);
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'actions-read-only');
});

test('actions while loading, failed and empty, then a first one', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  const restoreActions = await captureLoadingAndError(page, 'actions', {
    apiRoute: 'GET /reviews/{review_id}/actions',
    openScreen: () => openActions(page),
  });

  restoreActions();
  await tapButton(page, 'Try again');
  await captureScreen(page, 'actions-empty');

  await tapButton(page, 'Choose a risk to act on');
  await openRiskSheet(page, 'Budget overrun');
  await tapButton(page, 'Add action');
  await tapButton(page, 'Save');
  await captureScreen(page, 'actions-editor-invalid');
});

test('the longest action, then in an archived review', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1, risks: LONG_RISKS });
  const assignee = await team.addMember(
    await createUser('Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre'),
  );
  await team.addAction(LONG_RISKS[0]!.title, {
    text: 'Ask the planning office what is missing and confirm it in writing. '.repeat(3),
    assigneeId: await team.getMemberId(assignee),
    dueDate: '2026-01-31',
  });
  const page = await openApp(team.owner);
  await openActions(page);
  await tapButton(page, /^Ask the planning office/);
  await captureScreen(page, 'actions-editor-long-text');

  await tapButton(page, 'Cancel');
  await team.archiveReview();
  await expect(page.getByText('its actions cannot be changed')).toBeVisible();
  await captureScreen(page, 'actions-archived');

  await page.getByRole('radio', { name: 'Assigned to me' }).tap();
  await captureScreen(page, 'actions-none-assigned');
});
