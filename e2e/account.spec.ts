import {
  answerDialog,
  createEmailAddress,
  createTeam,
  createUser,
  expect,
  goOffline,
  restartApp,
  tapButton,
  test,
} from './support';
import { requestSignInCode, signInWithEmail } from './support/accountScreens';
import { getTopCard } from './support/assessmentScreens';

test('a sign-in survives a restart', async ({ openApp }) => {
  const page = await openApp();
  await signInWithEmail(page, createEmailAddress());
  await page.getByText('No reviews yet').waitFor();

  await restartApp(page);

  await expect(page.getByText('No reviews yet')).toBeVisible();
});

test('a wrong code shows "Code not valid" and offers a resend', async ({ openApp }) => {
  const page = await openApp();
  const code = await requestSignInCode(page, createEmailAddress());

  await page
    .getByRole('textbox', { name: 'Sign-in code' })
    .fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByText('Code not valid')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('colleagues see a changed display name', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  const page = await openApp(team.participant);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Display name/);

  await page.getByRole('textbox', { name: 'Name' }).fill('Dr Nair');
  await tapButton(page, 'Save');

  await expect
    .poll(async () => (await team.getReview()).members.map(({ displayName }) => displayName))
    .toEqual(['Alex Morgan', 'Dr Nair']);
});

test('signing out leaves nothing of the account on the phone', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await tapButton(page, 'Settings');

  await tapButton(page, 'Sign out');
  await answerDialog(page, 'Sign out');

  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('signing out with unsent answers warns first', async ({ openApp }) => {
  const page = await openApp((await createTeam()).owner);
  await tapButton(page, /^Q3 Project/);
  await tapButton(page, 'Start swiping');
  await getTopCard(page).waitFor();
  await goOffline(page);
  await tapButton(page, 'Not relevant');
  await page.getByText('1 answer saved on this phone').last().waitFor();
  await restartApp(page);

  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign out');

  await expect(page.getByText('Some answers have not been sent')).toBeVisible();
});

test('deleting an account archives the reviews that it owns', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await tapButton(page, 'Settings');

  await tapButton(page, 'Delete account');
  await answerDialog(page, 'Delete account');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  const { data: reviews } = await team.participant.api.GET('/reviews');
  expect(reviews).toMatchObject([{ status: 'archived' }]);
});
