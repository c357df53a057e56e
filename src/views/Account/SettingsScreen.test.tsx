import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

test('signing out returns to Sign-in', async () => {
  await renderApp({ initialRoute: 'Settings' });

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('a cancelled account deletion sends nothing', async () => {
  const { api } = await renderApp({ initialRoute: 'Settings' });

  await pressButton('Delete account');
  await pressButton('Cancel');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});
