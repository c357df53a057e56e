import {
  captureScreen,
  createEmailAddress,
  createUser,
  expect,
  goOffline,
  tapButton,
  test,
} from '../support';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  const emailInput = page.getByRole('textbox', { name: 'Email' });
  await expect(emailInput).toBeVisible();
  await captureScreen(page, 'sign-in');

  await emailInput.fill('alex@example');
  await tapButton(page, 'Send me a code');
  await captureScreen(page, 'sign-in-invalid');

  await emailInput.fill(createEmailAddress('alex'));
  await tapButton(page, 'Send me a code');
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
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings');

  await tapButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'How scores work');
  await captureScreen(page, 'settings-scores-help');
  await tapButton(page, 'Back');

  await tapButton(page, 'Privacy');
  await captureScreen(page, 'settings-privacy');
});

test('settings with the longest name', async ({ openApp }) => {
  const displayName = 'Maximiliane Theodora Featherstonehaugh-Cholmondeley de Souza';
  const page = await openApp(await createUser(displayName));
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings-long-name');

  await tapButton(page, /^Display name/);
  await page.getByRole('textbox', { name: 'Name' }).fill(`${displayName} III`);
  await tapButton(page, 'Save');
  await captureScreen(page, 'settings-display-name-invalid');
});
