import { screen } from '@testing-library/react-native';

import { createErrorBody } from '../../testing/factories';
import { fillInput, pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

test('the address is trimmed and lower-cased', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.onPost('/auth/code').reply(204);

  await fillInput('Email', ' Alex@Example.com ');
  await pressButton('Send me a code');

  expect(api.getBodies('POST /auth/code')).toEqual([{ email: 'alex@example.com' }]);
});

test('an incomplete address gets a message and stays in the field', async () => {
  await renderApp({ isSignedIn: false });

  await fillInput('Email', 'alex@');
  await pressButton('Send me a code');

  expect(screen.getByText('Enter your email address, such as name@company.com.')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@');
});

test('a code email that fails is reported by the field', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api
    .onPost('/auth/code')
    .reply(502, createErrorBody('email_not_sent', 'Email not sent, try again'));

  await fillInput('Email', 'alex@example.com');
  await pressButton('Send me a code');

  expect(screen.getByText('Email not sent, try again')).toBeVisible();
});
