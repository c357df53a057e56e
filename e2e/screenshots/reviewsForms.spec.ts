import {
  captureScreen,
  createTeam,
  createUser,
  expect,
  goOffline,
  tapButton,
  test,
} from '../support';
import { chooseReviewMenuItem, openReview } from '../support/reviewScreens';

test('new review', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await tapButton(page, 'New review');
  await expect(page.getByText('30 risks · about 5 minutes')).toBeVisible();
  await tapButton(page, 'Save');
  await captureScreen(page, 'new-review-invalid');

  await page.getByRole('textbox', { name: 'Title' }).fill('Q3 Project');
  await page.getByRole('radio', { name: 'Weekly' }).tap();
  await captureScreen(page, 'new-review');

  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await captureScreen(page, 'invite-new-review');

  await tapButton(page, 'Done');
  await captureScreen(page, 'review-alone');
});

test('new review while offline', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await goOffline(page);
  await tapButton(page, 'New review');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'new-review-offline');
});

test('edit review', async ({ openApp }) => {
  const description = 'Think about the October launch, and the two quarters after it.';
  const team = await createTeam({ memberCount: 1, description });
  const page = await openApp(team.owner);
  await openReview(page);
  await chooseReviewMenuItem(page, 'Edit review');
  await page.getByRole('checkbox', { name: /only facilitating/ }).tap();
  await captureScreen(page, 'edit-review');

  await page.getByRole('textbox', { name: 'Title' }).fill(description.repeat(2));
  await page.getByRole('textbox', { name: 'Description' }).fill(description.repeat(9));
  await tapButton(page, 'Save');
  await captureScreen(page, 'edit-review-invalid');

  await tapButton(page, 'Cancel');
  await captureScreen(page, 'edit-review-discard');
});

test('join with code', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await tapButton(page, 'Join with code');
  await page.getByRole('textbox', { name: 'Join code' }).pressSequentially('k7m');
  await captureScreen(page, 'join');

  await page.getByRole('textbox', { name: 'Join code' }).pressSequentially('-2qx');
  await tapButton(page, 'Join');
  await expect(page.getByText('No review found')).toBeVisible();
  await captureScreen(page, 'join-not-found');

  await goOffline(page);
  await tapButton(page, 'Join');
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await captureScreen(page, 'join-offline');
});
