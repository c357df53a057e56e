import {
  createTeam,
  createUser,
  expect,
  getVisibleText,
  goOffline,
  restartApp,
  tapButton,
  test,
} from './support';
import { getTopCard } from './support/assessmentScreens';
import { getMemberRow, getReviewCard, openReview, readJoinCode } from './support/reviewScreens';

test('acceptance check 1: a new account sees "No reviews yet" and both buttons', async ({
  openApp,
}) => {
  const page = await openApp(await createUser());

  await expect(page.getByText('No reviews yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
});

test('acceptance check 2: a new review has an open round 1 and a 6-character code', async ({
  openApp,
}) => {
  const page = await openApp(await createUser());
  await tapButton(page, 'New review');
  await page.getByRole('textbox', { name: 'Title' }).fill('Q3 Project');
  await page.getByRole('radio', { name: 'Project' }).tap();
  await page.getByRole('radio', { name: 'Weekly' }).tap();
  await tapButton(page, /^Library/);
  await page.getByRole('radio', { name: /^Projects/ }).tap();

  await tapButton(page, 'Save');

  expect(await readJoinCode(page)).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  await tapButton(page, 'Done');
  await expect(getVisibleText(page, 'Project · Weekly · 30 risks')).toBeVisible();
  await expect(getVisibleText(page, 'Round 1')).toBeVisible();
  await expect(getVisibleText(page, 'Open')).toBeVisible();
});

test('from an empty Home, the first card is three taps and a title away', async ({ openApp }) => {
  const page = await openApp(await createUser());

  await tapButton(page, 'New review');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.insertText('Office move');
  await expect(page.getByRole('button', { name: /^Library: Projects/ })).toBeVisible();
  await tapButton(page, 'Save');
  await tapButton(page, 'Start swiping');

  await expect(getTopCard(page)).toBeVisible();
});

test('search narrows Home to the matching reviews', async ({ openApp }) => {
  const { owner } = await createTeam({ memberCount: 1 });
  await createTeam({ owner, memberCount: 1, title: 'Zürich office move' });
  const page = await openApp(owner);

  await tapButton(page, 'Search reviews');
  await page.getByRole('textbox', { name: 'Search reviews' }).fill('zurich');

  await expect(getReviewCard(page, 'Q3 Project')).toBeHidden();
  await expect(getReviewCard(page, 'Zürich office move')).toBeVisible();
});

test('without a signal, Home and Review detail open from the cache, tagged offline', async ({
  openApp,
}) => {
  const team = await createTeam({ memberCount: 2 });
  const page = await openApp(team.owner);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Priya Nair'));

  await goOffline(page);
  await restartApp(page);

  await expect(getReviewCard(page)).toContainText('0 of 2 submitted');
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await openReview(page);
  await expect(getMemberRow(page, 'Priya Nair')).toContainText('Joined');
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
});
