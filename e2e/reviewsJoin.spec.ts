import {
  createEmailAddress,
  createTeam,
  createUser,
  expect,
  getVisibleText,
  tapButton,
  test,
} from './support';
import { signInWithEmail } from './support/accountScreens';
import {
  getMemberRow,
  getReviewCard,
  joinWithCode,
  openInvite,
  readJoinCode,
} from './support/reviewScreens';

test('acceptance check 3: a joined review is on Home, and its owner sees the member', async ({
  openApp,
}) => {
  const team = await createTeam({ memberCount: 1 });
  const ownerPage = await openApp(team.owner);
  await openInvite(ownerPage);
  const page = await openApp(await createUser('Priya Nair'));

  await joinWithCode(page, await readJoinCode(ownerPage));

  await expect(page.getByRole('heading', { name: 'Q3 Project' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getReviewCard(page)).toContainText('0 of 2 submitted');
  await expect(getMemberRow(ownerPage, 'Priya Nair')).toContainText('Joined');
});

test('a wrong code shows "No review found" and stays in the field', async ({ openApp }) => {
  const page = await openApp(await createUser());

  // No join code holds a 0.
  await joinWithCode(page, 'K7M2Q0');

  await expect(page.getByRole('alert')).toContainText('No review found');
  await expect(page.getByRole('textbox', { name: 'Join code' })).toHaveValue('K7M2Q0');
});

test('a join link opens the review for someone who has already joined', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  const page = await openApp(team.participant, `/#/join/${team.joinCode}`);

  await tapButton(page, 'Join');

  await expect(getVisibleText(page, '2 members')).toBeVisible();
});

test('a join link keeps its code across a first sign-in', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  const page = await openApp(undefined, `/#/join/${team.joinCode}`);

  await signInWithEmail(page, createEmailAddress());

  await expect(page.getByRole('textbox', { name: 'Join code' })).toHaveValue(team.joinCode);
  await tapButton(page, 'Join');
  await expect(page.getByRole('heading', { name: 'Q3 Project' })).toBeVisible();
});
