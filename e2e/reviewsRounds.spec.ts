import {
  answerDialog,
  createTeam,
  expect,
  getVisibleText,
  listEmails,
  tapButton,
  test,
  waitForEmail,
} from './support';
import { getMemberRow, openReview } from './support/reviewScreens';

test('a submission changes the progress and the member’s status without a refresh', async ({
  openApp,
}) => {
  const team = await createTeam({ memberCount: 2 });
  const page = await openApp(team.owner);
  await openReview(page);
  await expect(getVisibleText(page, '0 of 2 submitted')).toBeVisible();

  await team.submitAnswers(team.participant, []);

  await expect(getVisibleText(page, '1 of 2 submitted')).toBeVisible();
  await expect(getMemberRow(page, 'Priya Nair')).toContainText('Submitted');
});

test('"Close round" closes the round', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  const page = await openApp(team.owner);
  await openReview(page);

  await tapButton(page, 'Close round');
  await answerDialog(page, 'Close round');

  await expect(getVisibleText(page, 'Closed')).toBeVisible();
  expect((await team.getReview()).currentRound.status).toBe('closed');
});

test('"Reopen round" unlocks a member who had submitted', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  await team.submitAnswers(team.participant, [[3, 4]]);
  await team.closeRound();
  const page = await openApp(team.owner);
  await openReview(page);

  await tapButton(page, 'Reopen round');
  await answerDialog(page, 'Reopen round');

  await expect(getVisibleText(page, 'Open')).toBeVisible();
  expect((await team.getResponses(team.participant)).isEditable).toBe(true);
});

test('"Start next round" on an open round moves everyone to round 2', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  const participantPage = await openApp(team.participant);
  await openReview(participantPage);
  const page = await openApp(team.owner);
  await openReview(page);

  await tapButton(page, 'Start next round');
  await answerDialog(page, 'Close and start round 2');

  await expect(getVisibleText(page, 'Round 2')).toBeVisible();
  await expect(getVisibleText(participantPage, 'Round 2')).toBeVisible();
  await waitForEmail(team.participant.email, /^Round 2 of “Q3 Project” is open$/);
});

test('the round selector shows a past round’s progress and member statuses', async ({
  openApp,
}) => {
  const team = await createTeam({ memberCount: 2 });
  await team.submitAnswers(team.participant, []);
  await team.closeRound();
  await team.startNextRound();
  const page = await openApp(team.owner);
  await openReview(page);
  await expect(getMemberRow(page, 'Priya Nair')).toContainText('Joined');

  await tapButton(page, 'Previous round');

  await expect(getVisibleText(page, '1 of 2 submitted')).toBeVisible();
  await expect(getMemberRow(page, 'Priya Nair')).toContainText('Submitted');
});

test('"Remind" emails only the member who has not submitted', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  const pendingMember = await team.addMember();
  await team.submitAnswers(team.participant, []);
  const page = await openApp(team.owner);
  await openReview(page);

  await tapButton(page, 'Remind 1');
  await answerDialog(page, 'Send reminder');

  await expect(getVisibleText(page, 'Reminded')).toBeVisible();
  await waitForEmail(pendingMember.email, /^Reminder/);
  const submitterEmails = await listEmails(team.participant.email);
  expect(submitterEmails.filter(({ subject }) => subject.startsWith('Reminder'))).toEqual([]);
});
