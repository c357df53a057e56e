import { screen } from '@testing-library/react-native';

import {
  createOwnResponse,
  createReview,
  createRound,
  createSubmittedResponses,
} from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { MockApi } from '../../testing/mockApi';
import { mockReview, mockRound } from '../../testing/mockReview';
import { renderApp } from '../../testing/renderApp';

async function renderSecondRound(previouslyAnsweredRiskIds: string[]) {
  const api = new MockApi();
  const firstRound = createRound({ status: 'closed' });
  const review = createReview({ rounds: [firstRound, createRound({ id: 'round-2', number: 2 })] });
  const server = mockReview(api, { review });
  const responses = previouslyAnsweredRiskIds.map((riskId) => createOwnResponse({ riskId }));
  mockRound(api, firstRound, { ownResponses: createSubmittedResponses(responses) });
  await renderApp({
    api,
    initialRoute: 'Deck',
    params: { reviewId: 'review-1', roundId: 'round-2' },
  });
  return server;
}

test('a member with no earlier answers is not offered them', async () => {
  await renderSecondRound([]);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(screen.queryByText('Start from my last answers')).toBeNull();
});

test('copying an answer for every card opens Summary', async () => {
  await renderSecondRound(['risk-1', 'risk-2', 'risk-3']);

  await pressButton('Start from my last answers');

  expect(screen.getByText('3 relevant risks')).toBeOnTheScreen();
});

test('copying leaves only the new cards to swipe', async () => {
  await renderSecondRound(['risk-1', 'risk-2']);

  await pressButton('Start from my last answers');

  expect(screen.getByText('New since your last answers')).toBeOnTheScreen();
  expect(screen.getByTestId('top-card')).toHaveTextContent(/Supplier fails/);
});

test('copying from Summary keeps the answers given in this round', async () => {
  const server = await renderSecondRound(['risk-1', 'risk-2']);
  await pressButton('Not relevant');
  await pressButton('Summary');

  await pressButton(/Start from my last answers/);

  expect(server.ownResponses.responses).toMatchObject([
    { riskId: 'risk-1', relevant: false },
    { riskId: 'risk-2', likelihood: 3, impact: 4 },
  ]);
});

test('a member who missed a round starts from their last submission', async () => {
  const api = new MockApi();
  const firstRound = createRound({ status: 'closed' });
  const rounds = [
    firstRound,
    createRound({ id: 'round-2', number: 2, status: 'closed' }),
    createRound({ id: 'round-3', number: 3 }),
  ];
  const server = mockReview(api, {
    review: createReview({ rounds, lastSubmittedRoundId: 'round-1' }),
  });
  mockRound(api, firstRound, { ownResponses: createSubmittedResponses([createOwnResponse()]) });
  await renderApp({
    api,
    initialRoute: 'Deck',
    params: { reviewId: 'review-1', roundId: 'round-3' },
  });

  await pressButton('Start from my last answers');

  expect(server.ownResponses.responses).toMatchObject([
    { riskId: 'risk-1', likelihood: 3, impact: 4 },
  ]);
});
