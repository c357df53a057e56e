import { screen } from '@testing-library/react-native';

import { createErrorBody, createUser } from '../../testing/factories';
import { fillInput, pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

async function editDisplayName(displayName: string) {
  const { api } = await renderApp({ initialRoute: 'Settings' });
  await pressButton(/^Display name/);
  await fillInput('Name', displayName);
  return api;
}

test('a saved display name shows in Settings', async () => {
  const api = await editDisplayName('Alexandra');
  api.onPatch('/me').reply(200, createUser({ displayName: 'Alexandra' }));

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Display name/ })).toHaveTextContent(/Alexandra/);
});

test('a refused display name shows the reason by the field', async () => {
  const api = await editDisplayName('Alexandra');
  api
    .onPatch('/me')
    .reply(422, createErrorBody('invalid_input', 'Not allowed', { field: 'displayName' }));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not allowed/);
});

test('"Keep editing" keeps what was typed', async () => {
  await editDisplayName('Alexandra');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alexandra');
});

test('"Discard" leaves the form', async () => {
  await editDisplayName('Alexandra');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
