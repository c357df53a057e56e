import {
  answerDialog,
  createEmailAddress,
  createTeam,
  createUser,
  expect,
  getVisibleText,
  tapButton,
  test,
  waitForEmail,
} from './support';
import { getMemberRow, openInvite, sendInvites } from './support/reviewScreens';

test('a participant’s invite emails the join code', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  const email = createEmailAddress();
  const page = await openApp(team.participant);
  await openInvite(page);

  await sendInvites(page, email);

  await expect(getMemberRow(page, email)).toContainText('Invited');
  expect((await waitForEmail(email, /^Priya Nair invited you/)).text).toContain(team.joinCode);
});

test('a pasted list invites its addresses and names its bad entries', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  const emails = ['mei', 'omar', 'noor'].map(createEmailAddress);
  const page = await openApp(team.owner);
  await openInvite(page);

  await sendInvites(page, `Chen, Mei <${emails[0]}>; ${emails[1]}\n${emails[2]}, tom@example`);

  await expect(page.getByRole('alert')).toContainText('Not a valid email address: “tom@example”');
  await expect(getVisibleText(page, '3 invitations')).toBeVisible();
  for (const email of emails) await waitForEmail(email, /Q3 Project/);
});

test('an invite that the mail server refuses can be retried from its row', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  const page = await openApp(team.owner);
  await openInvite(page);
  await sendInvites(page, `jonas@refused.example.com, ${createEmailAddress()}`);

  await tapButton(page, 'jonas@refused.example.com Email not sent Retry');

  await expect(page.getByRole('status')).toContainText('Email not sent, try again');
});

test('Invite shows a colleague go from invited to joined to submitted', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  const invitee = await createUser('Priya Nair');
  await team.sendInvites([invitee.email]);
  const page = await openApp(team.owner);
  await openInvite(page);
  await expect(getMemberRow(page, invitee.email)).toContainText('Invited');

  await team.addMember(invitee);
  await expect(getMemberRow(page, 'Priya Nair')).toContainText('Joined');

  await team.submitAnswers(invitee, []);
  await expect(getMemberRow(page, 'Priya Nair')).toContainText('Submitted');
});

test.describe('an invitation on Home', () => {
  async function createInvitation() {
    const team = await createTeam({ memberCount: 1 });
    const invitee = await createUser('Priya Nair');
    await team.sendInvites([invitee.email]);
    return { team, invitee };
  }

  test('Accept joins the review and opens it', async ({ openApp }) => {
    const { invitee } = await createInvitation();
    const page = await openApp(invitee);

    await tapButton(page, 'Accept');

    await expect(getMemberRow(page, 'Priya Nair (you)')).toContainText('Joined');
  });

  test('Decline removes it from Home and from the review', async ({ openApp }) => {
    const { team, invitee } = await createInvitation();
    const page = await openApp(invitee);

    await tapButton(page, 'Decline');
    await answerDialog(page, 'Decline');

    await expect(page.getByText('No reviews yet')).toBeVisible();
    expect((await team.getReview()).members).toHaveLength(1);
  });
});
