import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../testing/device';
import {
  createAction,
  createErrorBody,
  createInvitation,
  createReview,
  createReviewSummary,
  createRound,
} from '../../testing/factories';
import {
  fillInput,
  pressAndroidBack,
  pressButton,
  pullToRefresh,
  testOnAndroid,
} from '../../testing/interactions';
import { MockApi } from '../../testing/mockApi';
import { renderApp, renderReviewScreen } from '../../testing/renderApp';

function createApiWithInvitation() {
  const api = new MockApi();
  api.onGet('/invitations').reply(200, [createInvitation()]);
  return api;
}

test('a card’s name holds its title, type, round, status and progress', async () => {
  const currentRound = createRound({ number: 3, submittedCount: 5, memberCount: 9 });

  await renderReviewScreen('Home', { review: createReview({ currentRound }) });

  expect(screen.getByRole('button', { name: /^Q3 Project/ })).toHaveAccessibleName(
    'Q3 Project, Project · Weekly, Round 3, Open · 5 of 9 submitted, 3 cards to go',
  );
});

test('a card’s count of the user’s actions opens the list of actions', async () => {
  await renderReviewScreen('Home', {
    actions: [createAction()],
    configureApi: (api) =>
      api.onGet('/reviews').reply(200, [createReviewSummary({ assignedActionCount: 1 })]),
  });

  await pressButton('1 open action for you in Q3 Project');

  expect(await screen.findByText('Agree a spending cap')).toBeOnTheScreen();
});

test('"Try again" loads the reviews after a failure', async () => {
  await renderReviewScreen('Home', {
    configureApi: (api) => api.failNextRequest('GET /reviews', 500),
  });

  await pressButton('Try again');

  expect(screen.getByText('Q3 Project')).toBeOnTheScreen();
});

test('a gateway’s 404 leaves the cached reviews listed', async () => {
  const { api } = await renderReviewScreen('Home');
  api.onGet('/reviews').reply(404, '404 page not found');

  await pullToRefresh();

  expect(screen.getByText('Q3 Project')).toBeOnTheScreen();
});

test('pulling an empty Home down loads a new invitation', async () => {
  const { api } = await renderApp();
  api.onGet('/invitations').reply(200, [createInvitation()]);

  await pullToRefresh();

  expect(screen.getByText('Priya Nair invited you · today')).toBeOnTheScreen();
});

test('"No reviews yet" does not show while an invitation is loading', async () => {
  const api = createApiWithInvitation();
  const releaseReply = api.holdNextReply('GET /invitations');

  await renderApp({ api });

  expect(screen.queryByText('No reviews yet')).toBeNull();
  releaseReply();
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('accepting a withdrawn invitation says so and removes it', async () => {
  const { api } = await renderApp({ api: createApiWithInvitation() });
  const errorBody = createErrorBody('not_found', 'This invitation is no longer available');
  api.onPost('/invitations/invitation-1/accept').reply(404, errorBody);
  api.onGet('/invitations').reply(200, []);

  await pressButton('Accept');

  expect(screen.getByText('This invitation is no longer available')).toBeOnTheScreen();
  expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await renderReviewScreen('Home');
  await pressButton('Search reviews');

  await fillInput('Search reviews', 'merger');

  expect(screen.getByText('No reviews found')).toBeOnTheScreen();
});

testOnAndroid('Back ends a search', async () => {
  await renderReviewScreen('Home');
  await pressButton('Search reviews');
  await fillInput('Search reviews', 'merger');

  await pressAndroidBack();

  expect(screen.getByText('Q3 Project')).toBeOnTheScreen();
});
