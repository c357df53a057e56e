import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createSession } from '../testing/device';
import { createUser } from '../testing/factories';
import { fillInput, openLink } from '../testing/interactions';
import { renderApp } from '../testing/renderApp';

test.each(['riskdeck://join/K7M2QX', 'exp://127.0.0.1:8081/--/join/k7m2qx'])(
  'a cold start from %s opens Join with the code',
  async (url) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

    await renderApp();

    expect(await screen.findByDisplayValue('K7M2QX')).toBeOnTheScreen();
  },
);

test('a link that arrives while the app runs opens Join', async () => {
  await renderApp();

  await openLink('riskdeck://join/K7M2QX');

  expect(await screen.findByDisplayValue('K7M2QX')).toBeOnTheScreen();
});

test('a link that arrives before sign-in opens Join afterwards', async () => {
  const params = { email: 'alex@example.com' };
  const { api } = await renderApp({ isSignedIn: false, initialRoute: 'VerifyCode', params });
  api.onPost('/auth/verify').reply(200, createSession(createUser()));
  await openLink('riskdeck://join/K7M2QX');

  await fillInput('Sign-in code', '482913');

  expect(await screen.findByDisplayValue('K7M2QX')).toBeOnTheScreen();
});

test('any other link leaves the app where it is', async () => {
  await renderApp();

  await openLink('riskdeck://reviews/K7M2QX');

  expect(screen.getByText('No reviews yet')).toBeVisible();
});
