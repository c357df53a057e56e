import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { advanceTime } from '../../testing/device';
import {
  createCurrentMember,
  createDeck,
  createErrorBody,
  createOwnResponse,
  createReview,
  createRound,
  createSubmittedResponses,
} from '../../testing/factories';
import { pressButton, pullToRefresh } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

function createSubmission(responseCount: number) {
  return createSubmittedResponses(
    createDeck(responseCount).map(({ id }) => createOwnResponse({ riskId: id })),
  );
}

function renderSecondRound() {
  const rounds = [
    createRound({ status: 'closed', submittedCount: 1 }),
    createRound({ id: 'round-2', number: 2 }),
  ];
  return renderReviewScreen('ReviewDetail', { review: createReview({ rounds }) });
}

test('"Start swiping" opens the deck', async () => {
  await renderReviewScreen('ReviewDetail');

  await pressButton('Start swiping');

  expect(screen.getByTestId('top-card')).toHaveTextContent(/Budget overrun/);
});

test('"Your ratings" replaces "Start swiping" when no card is left', async () => {
  await renderReviewScreen('ReviewDetail', { ownResponses: createSubmission(3) });

  expect(screen.getByRole('button', { name: 'Your ratings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start swiping' })).toBeNull();
});

test('a member who has submitted is led to a card that was added since', async () => {
  await renderReviewScreen('ReviewDetail', { ownResponses: createSubmission(2) });

  expect(screen.getByText('1 new card')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start swiping' })).toBeOnTheScreen();
});

test('the owner is reminded of a weekly round that has been open for 9 days', async () => {
  const currentRound = createRound({ openedAt: subDays(Date.now(), 9).toISOString() });

  await renderReviewScreen('ReviewDetail', { review: createReview({ currentRound }) });

  expect(screen.getByText('Open for 9 days')).toBeOnTheScreen();
});

test('the owner is told when every member has submitted', async () => {
  const currentRound = createRound({ memberCount: 2, submittedCount: 2 });

  await renderReviewScreen('ReviewDetail', { review: createReview({ currentRound }) });

  expect(screen.getByText('Close the round to make its results final.')).toBeOnTheScreen();
});

test('the only member is led to Invite', async () => {
  await renderReviewScreen('ReviewDetail');

  await pressButton(/Just you so far/);

  expect(screen.getByText('K7M2QX')).toBeOnTheScreen();
});

test('"Show more" expands a long description', async () => {
  const description = 'x'.repeat(500);
  await renderReviewScreen('ReviewDetail', { review: createReview({ description }) });
  expect(screen.getByText(description)).toHaveProp('numberOfLines', 2);

  await pressButton('Show more');

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});

test('"Results" opens the selected past round', async () => {
  const { api } = await renderSecondRound();
  await pressButton('Previous round');

  await pressButton('Results');

  expect(api.getRoutes()).toContain('GET /rounds/round-1/results');
});

test('a past round has none of the current round’s controls', async () => {
  await renderSecondRound();

  await pressButton('Previous round');

  expect(screen.getByText('1 of 1 submitted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Close|Reopen|Start|Invite)/ })).toBeNull();
});

test('a past round’s members can be loaded again after a failure', async () => {
  const { api } = await renderSecondRound();
  api.failNextRequest('GET /rounds/round-1/members', 500);
  await pressButton('Previous round');

  await pressButton(/members didn’t load/);

  expect(screen.getByText('Alex Morgan (you)')).toBeOnTheScreen();
});

test('pulling down refreshes the review', async () => {
  const { server } = await renderReviewScreen('ReviewDetail');
  server.review = { ...server.review, title: 'Q4 Project' };

  await pullToRefresh();

  expect(screen.getByRole('heading', { name: 'Q4 Project' })).toBeOnTheScreen();
});

test('a submission from the user’s other phone replaces their remaining cards', async () => {
  const { api, server } = await renderReviewScreen('ReviewDetail');
  server.ownResponses = createSubmission(3);
  server.review = createReview({ members: [createCurrentMember({ status: 'submitted' })] });

  api.streams.sendProgress(server.round);

  expect(await screen.findByText('You’ve submitted')).toBeOnTheScreen();
});

test('a removed member’s screen loses the review within a second of its stream ending', async () => {
  const { api } = await renderReviewScreen('ReviewDetail');
  api.onGet('/reviews/review-1').reply(404, createErrorBody('not_found', 'No review found'));

  api.streams.endAll();
  await advanceTime(1000);

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review options' })).toBeNull();
});
