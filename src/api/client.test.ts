import { onlineManager } from '@tanstack/react-query';

import { createApiClient } from './client';
import { getErrorMessage } from './errors';
import { createErrorBody } from '../testing/factories';
import { MockApi } from '../testing/mockApi';

function setUpClient() {
  const api = new MockApi();
  const onUnauthorized = jest.fn();
  const client = createApiClient({ ...api.serverOptions, token: 'token-1', onUnauthorized });
  return {
    api,
    onUnauthorized,
    sendRequest: () => client.request('GET', '/me').catch((error) => error),
  };
}

test('a request carries the bearer token', async () => {
  const { api, sendRequest } = setUpClient();
  await sendRequest();
  expect(api.history[0]?.headers?.Authorization).toBe('Bearer token-1');
});

test.each([
  [true, 15_000],
  [false, 4_000],
])('with isOnline %s, the timeout is %i ms', async (isOnline, expectedTimeout) => {
  const { api, sendRequest } = setUpClient();
  onlineManager.setOnline(isOnline);
  await sendRequest();
  expect(api.history[0]?.timeout).toBe(expectedTimeout);
});

test("an ApiError has the server's code, message, field and status", async () => {
  const { api, sendRequest } = setUpClient();
  api.onGet('/me').reply(422, createErrorBody('invalid_input', 'Too long', { field: 'title' }));
  expect(await sendRequest()).toMatchObject({
    errorCode: 'invalid_input',
    message: 'Too long',
    field: 'title',
    status: 422,
  });
});

test('a timeout reads as no connection', async () => {
  const { api, sendRequest } = setUpClient();
  api.onGet('/me').timeout();
  expect(getErrorMessage(await sendRequest())).toBe(
    'No connection. Check your signal and try again.',
  );
});

test("a programming error's text is not shown to users", () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

test.each([
  ['a gateway error', 502, 'Bad Gateway', 'text/html', false],
  ['a Wi-Fi portal page', 200, '<html></html>', 'text/html; charset=utf-8', false],
  [
    'a database outage',
    503,
    { errorCode: 'service_unavailable', detail: '' },
    'application/json',
    false,
  ],
  ['a failed email', 502, createErrorBody('email_not_sent', ''), 'application/json', true],
  ['a server bug', 500, 'Internal Server Error', 'text/plain', true],
])('%s decides the online state', async (_name, status, body, contentType, expectedIsOnline) => {
  const { api, sendRequest } = setUpClient();
  onlineManager.setOnline(!expectedIsOnline);
  api.onGet('/me').reply(status, body, { 'content-type': contentType });
  await sendRequest();
  expect(onlineManager.isOnline()).toBe(expectedIsOnline);
});

test.each([
  ['unauthorized', 1],
  ['code_not_valid', 0],
] as const)('a 401 with %s calls onUnauthorized %i times', async (errorCode, expectedCount) => {
  const { api, sendRequest, onUnauthorized } = setUpClient();
  api.onGet('/me').reply(401, createErrorBody(errorCode, ''));
  await sendRequest();
  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
});
