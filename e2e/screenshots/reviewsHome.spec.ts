import {
  answerDialog,
  captureLoadingAndError,
  captureScreen,
  createTeam,
  createUser,
  expect,
  goOffline,
  restartAfterDays,
  restartApp,
  restartWithoutCache,
  tapButton,
  test,
  type TestUser,
} from '../support';
import { getReviewCard } from '../support/reviewScreens';

async function createClosedTopicReview(owner: TestUser) {
  const team = await createTeam({
    owner,
    title: 'Ransomware readiness',
    type: 'topic',
    cadence: 'none',
    builtInKey: 'cybersecurity',
    memberCount: 4,
  });
  for (const member of team.members)
    await team.submitAnswers(member, [
      [4, 5],
      [5, 4],
    ]);
  await team.closeRound();
  return team;
}

async function createMonthlyBoardReview(owner: TestUser) {
  const team = await createTeam({
    owner,
    title: 'Principal risks',
    type: 'board',
    cadence: 'monthly',
    builtInKey: 'general_business',
    memberCount: 7,
  });
  for (const member of team.members.slice(0, 6)) await team.submitAnswers(member, [[3, 4]]);
}

async function joinWeeklyProjectReview(user: TestUser) {
  const team = await createTeam({
    owner: await createUser('Noor Haddad'),
    builtInKey: 'projects',
    memberCount: 8,
  });
  await team.addMember(user);
  await team.closeRound();
  await team.startNextRound();
  for (const member of team.members.slice(0, 5)) await team.submitAnswers(member, [[3, 4]]);
  await team.saveAnswers(user, Array(8).fill(null));
  const [risk] = await team.getDeck();
  await team.addAction(risk!.title, {
    text: 'Agree the scope',
    assigneeId: await team.getMemberId(user),
  });
}

test('home without reviews', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await captureLoadingAndError(page, 'home', {
    apiRoute: 'GET /reviews',
    openScreen: () => restartWithoutCache(page),
  });
});

test('home with reviews', async ({ openApp }) => {
  const user = await createUser();
  await createClosedTopicReview(user);
  await createMonthlyBoardReview(user);
  await joinWeeklyProjectReview(user);
  const page = await openApp(user);
  await restartAfterDays(page, 33);
  await expect(page.getByText('22 cards to go')).toBeVisible();
  await captureScreen(page, 'home');

  await tapButton(page, 'Search reviews');
  await page.getByRole('textbox', { name: 'Search reviews' }).fill('ransom');
  await captureScreen(page, 'home-search');
  await page.getByRole('textbox', { name: 'Search reviews' }).fill('merger');
  await captureScreen(page, 'home-search-empty');
  await tapButton(page, 'Cancel');

  await goOffline(page);
  await restartApp(page);
  await expect(getReviewCard(page)).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('home with an invitation and an archived review', async ({ openApp }) => {
  const user = await createUser();
  await (await createClosedTopicReview(user)).archiveReview();
  const title = 'Northern Europe warehouse consolidation and logistics transformation programme 2';
  await createTeam({ owner: user, title, type: 'board', cadence: 'quarterly', memberCount: 1 });
  const invitingTeam = await createTeam({
    owner: await createUser('Priya Nair'),
    title: 'Office move',
    memberCount: 1,
  });
  await invitingTeam.sendInvites([user.email]);

  const page = await openApp(user);
  await expect(page.getByText('3 cards to go')).toBeVisible();
  await captureScreen(page, 'home-invitation');

  await tapButton(page, 'Decline');
  await captureScreen(page, 'home-decline');

  await answerDialog(page, 'Decline');
  await expect(page.getByText('Invitations')).toBeHidden();
  await captureScreen(page, 'home-archived');
});
