import {
  answerDialog,
  chooseMenuItem,
  createTeam,
  createUser,
  expect,
  getVisibleText,
  tapButton,
  test,
} from './support';
import {
  chooseReviewMenuItem,
  getMemberRow,
  getReviewCard,
  openReview,
  readJoinCode,
} from './support/reviewScreens';

test('an edited title, cadence and description show on Review detail', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  const page = await openApp(team.owner);
  await openReview(page);
  await chooseReviewMenuItem(page, 'Edit review');

  await page.getByRole('textbox', { name: 'Title' }).fill('Q4 Project');
  await page.getByRole('radio', { name: 'Quarterly' }).tap();
  await page.getByRole('textbox', { name: 'Description' }).fill('Think of the launch.');
  await tapButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Q4 Project' })).toBeVisible();
  await expect(getVisibleText(page, 'Project · Quarterly · 3 risks')).toBeVisible();
  await expect(getVisibleText(page, 'Think of the launch.')).toBeVisible();
});

test('an owner who only facilitates is left out of "n of m"', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  const page = await openApp(team.owner);
  await openReview(page);
  await chooseReviewMenuItem(page, 'Edit review');

  await page.getByRole('checkbox', { name: 'I’m only facilitating' }).tap();
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, '0 of 1 submitted')).toBeVisible();
  await expect(getMemberRow(page, 'Alex Morgan (you)')).toContainText('Facilitating');
});

test('resetting the join code replaces the old one', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  const page = await openApp(team.owner);
  await openReview(page);

  await chooseReviewMenuItem(page, 'Reset join code');
  await answerDialog(page, 'Reset code');

  expect(await readJoinCode(page)).toBe((await team.getReview()).joinCode);
  await expect(team.addMember(await createUser())).rejects.toThrow('No review found');
});

test('a retired risk is left out of the next round', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  const page = await openApp(team.owner);
  await openReview(page);
  await chooseReviewMenuItem(page, 'Risks');

  await tapButton(page, 'Retire Key person leaves');
  await expect(page.getByText('Retired from round 2')).toBeVisible();
  await team.closeRound();
  await team.startNextRound();

  await expect(page.getByRole('heading', { name: '2 risks in round 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Restore Key person leaves' })).toBeVisible();
});

test('a removed member’s open screen loses access', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  const participantPage = await openApp(team.participant);
  await openReview(participantPage);
  const page = await openApp(team.owner);
  await openReview(page);

  await chooseMenuItem(page, 'Options for Priya Nair', 'Remove from review');
  await answerDialog(page, 'Remove');

  await expect(getVisibleText(page, '1 member')).toBeVisible();
  await expect(participantPage.getByText('No longer available')).toBeVisible();
  await tapButton(participantPage, 'Go to your reviews');
  await expect(participantPage.getByText('No reviews yet')).toBeVisible();
});

test('a participant who leaves returns to a Home without the review', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 2 });
  const page = await openApp(team.participant);
  await openReview(page);

  await chooseReviewMenuItem(page, 'Leave review');
  await answerDialog(page, 'Leave');

  await expect(page.getByText('No reviews yet')).toBeVisible();
  expect((await team.getReview()).members).toHaveLength(1);
});

test('an archived review stays on Home, marked as archived', async ({ openApp }) => {
  const team = await createTeam({ memberCount: 1 });
  const page = await openApp(team.owner);
  await openReview(page);

  await chooseReviewMenuItem(page, 'Archive review');
  await answerDialog(page, 'Archive');

  await expect(page.getByText('This review is archived')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getReviewCard(page)).toContainText('Archived');
});
