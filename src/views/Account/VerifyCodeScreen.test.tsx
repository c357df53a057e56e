import { screen } from '@testing-library/react-native';

import { createSession } from '../../testing/device';
import { createErrorBody, createUser } from '../../testing/factories';
import { fillInput, pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const email = 'alex@example.com';

async function renderVerifyCode() {
  const { api } = await renderApp({
    isSignedIn: false,
    initialRoute: 'VerifyCode',
    params: { email },
  });
  api.onPost('/auth/code').reply(204);
  api.onPost('/auth/verify').reply(401, createErrorBody('code_not_valid', 'Code not valid'));
  return api;
}

test('the sixth digit signs in without a button', async () => {
  const api = await renderVerifyCode();
  api.onPost('/auth/verify').reply(200, createSession(createUser()));

  await fillInput('Sign-in code', '482913');

  expect(await screen.findByText('No reviews yet')).toBeVisible();
});

test('a pasted code may contain spaces', async () => {
  const api = await renderVerifyCode();

  await fillInput('Sign-in code', ' 482 913 ');

  expect(api.getBodies('POST /auth/verify')).toEqual([{ email, code: '482913' }]);
});

test('a pasted code replaces the digits typed so far', async () => {
  const api = await renderVerifyCode();
  await fillInput('Sign-in code', '48');

  await fillInput('Sign-in code', '48482913');

  expect(api.getBodies('POST /auth/verify')).toEqual([{ email, code: '482913' }]);
});

test('the code input keeps its caret, without which Android offers no Paste', async () => {
  await renderVerifyCode();

  expect(screen.getByLabelText('Sign-in code')).not.toHaveProp('caretHidden', true);
});

test('a wrong code shows "Code not valid"', async () => {
  await renderVerifyCode();

  await fillInput('Sign-in code', '000000');

  expect(screen.getByText('Code not valid')).toBeVisible();
});

test('typing after a wrong code starts a new one', async () => {
  await renderVerifyCode();
  await fillInput('Sign-in code', '000000');

  await fillInput('Sign-in code', '0000004');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('4');
});

test('"Resend code" requests a code for the same address', async () => {
  const api = await renderVerifyCode();

  await pressButton('Resend code');

  expect(api.getBodies('POST /auth/code')).toEqual([{ email }]);
});

test('a code that did not reach the server can be sent again without retyping', async () => {
  const api = await renderVerifyCode();
  api.isReachable = false;
  await fillInput('Sign-in code', '482913');
  api.isReachable = true;

  await pressButton('Try again');

  expect(api.getBodies('POST /auth/verify')).toEqual([{ email, code: '482913' }]);
});
