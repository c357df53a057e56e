import { captureScreen, createEmailAddress, createUser, expect, goOffline, test } from '../support';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  const emailInput = page.getByRole('textbox', { name: 'Email' });
  await expect(emailInput).toBeVisible();
  await captureScreen(page, 'sign-in');

  await emailInput.fill('alex@example');
  await page.getByRole('button', { name: 'Send me a code' }).tap();
  await captureScreen(page, 'sign-in-invalid');

  await emailInput.fill(createEmailAddress('alex'));
  await page.getByRole('button', { name: 'Send me a code' }).tap();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('482');
  await captureScreen(page, 'sign-in-code');

  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('482913');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await goOffline(page);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('482914');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('settings', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.getByRole('button', { name: 'Settings' }).tap();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Delete account' }).tap();
  await captureScreen(page, 'settings-delete-account');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.getByRole('button', { name: 'How scores work' }).tap();
  await captureScreen(page, 'settings-scores-help');
  await page.getByRole('button', { name: 'Back' }).tap();

  await page.getByRole('button', { name: 'Privacy' }).tap();
  await captureScreen(page, 'settings-privacy');
});

test('settings with the longest name', async ({ openApp }) => {
  const displayName = 'Maximiliane Theodora Featherstonehaugh-Cholmondeley de Souza';
  const page = await openApp(await createUser(displayName));
  await page.getByRole('button', { name: 'Settings' }).tap();
  await captureScreen(page, 'settings-long-name');

  await page.getByRole('button', { name: /^Display name/ }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(`${displayName} III`);
  await page.getByRole('button', { name: 'Save' }).tap();
  await captureScreen(page, 'settings-display-name-invalid');
});
