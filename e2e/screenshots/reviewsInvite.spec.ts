import {
  answerDialog,
  captureScreen,
  createEmailAddress,
  createTeam,
  createUser,
  expect,
  getVisibleText,
  goOffline,
  tapButton,
  test,
} from '../support';
import { openInvite, openReview, sendInvites } from '../support/reviewScreens';

test('invite', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  await team.submitAnswers(team.owner, []);
  await team.sendInvites(['mei@example.com', 'jonas@refused.example.com']);
  const page = await openApp(team.owner);
  await openInvite(page);
  await expect(getVisibleText(page, 'Email not sent')).toBeVisible();
  await captureScreen(page, 'invite');

  await captureScreen(page, 'invite-menu', () => tapButton(page, 'Options for mei@example.com'));
  await page.getByRole('menuitem', { name: 'Withdraw invitation' }).tap();
  await captureScreen(page, 'invite-withdraw');
  await answerDialog(page, 'Cancel');

  await sendInvites(page, 'elena@example, omar.example.com');
  await captureScreen(page, 'invite-invalid');

  await goOffline(page);
  await sendInvites(page, 'elena@example.com');
  await captureScreen(page, 'invite-offline');

  await tapButton(page, 'Enlarge the QR code');
  await captureScreen(page, 'invite-qr-code');
});

test('invite with the longest names, for a participant', async ({ openApp }) => {
  const owner = await createUser('Maximiliane Theodora Featherstonehaugh-Cholmondeley de Souza');
  const team = await createTeam({ owner, memberCount: 2 });
  await team.sendInvites([createEmailAddress(), createEmailAddress()]);
  const page = await openApp(team.participant);
  await openInvite(page);
  await sendInvites(
    page,
    'jonas@refused.example.com, bartholomew.featherstonehaugh@logistics.northern-europe.example.com',
  );
  await expect(getVisibleText(page, 'Email not sent')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'invite-long-names', () =>
    getVisibleText(page, 'By other members').scrollIntoViewIfNeeded(),
  );

  await team.archiveReview();
  await expect(getVisibleText(page, 'Nobody else can join it.')).toBeVisible();
  await captureScreen(page, 'invite-archived');
});

test('200 members', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 200 });
  const page = await openApp(team.owner);
  await openReview(page);
  await expect(page.getByText('Your answers')).toBeVisible();
  await captureScreen(page, 'review-200-members');

  await tapButton(page, 'Invite');
  await expect(page.getByText('This review is full')).toBeVisible();
  await captureScreen(page, 'invite-200-members');
});
