import { screen } from '@testing-library/react-native';

import { createDeck, createErrorBody, createReview, createRound } from '../../testing/factories';
import { fillInput, pressButton } from '../../testing/interactions';
import type { MockApi } from '../../testing/mockApi';
import { renderReviewScreen } from '../../testing/renderApp';
import { createParticipantReview } from '../../testing/reviewFactories';

/** "Supplier fails" was retired before round 2. */
function renderSecondRound(configureApi?: (api: MockApi) => void) {
  const rounds = [
    createRound({ status: 'closed' }),
    createRound({ id: 'round-2', number: 2, riskCount: 2 }),
  ];
  return renderReviewScreen('ReviewRisks', {
    review: createReview({ rounds, retiredRiskIds: ['risk-3'] }),
    configureApi(api) {
      api.onGet('/reviews/review-1/risks').reply(200, createDeck(3));
      configureApi?.(api);
    },
  });
}

test('a risk that was retired before this round can be restored', async () => {
  const { api, server } = await renderSecondRound();
  const restoredReview = { ...server.review, retiredRiskIds: [] };
  api.onPost('/reviews/review-1/risks/risk-3/restore').reply(200, restoredReview);

  await pressButton('Restore Supplier fails');

  expect(screen.getByText('Returns in round 3')).toBeOnTheScreen();
});

test('the risks retired earlier can be loaded again after a failure', async () => {
  await renderSecondRound((api) => api.failNextRequest('GET /reviews/review-1/risks', 500));

  await pressButton(/retired earlier didn’t load/);

  expect(screen.getByText('Supplier fails')).toBeOnTheScreen();
});

test('retiring the last risk shows the server’s refusal', async () => {
  const { api } = await renderReviewScreen('ReviewRisks', { deck: createDeck(1) });
  const errorBody = createErrorBody('last_risk', 'A review needs at least 1 risk');
  api.onPost('/reviews/review-1/risks/risk-1/retire').reply(409, errorBody);

  await pressButton('Retire Budget overrun');

  expect(screen.getByText('A review needs at least 1 risk')).toBeOnTheScreen();
});

test('a participant reads the risks but cannot retire them', async () => {
  await renderReviewScreen('ReviewRisks', { review: createParticipantReview() });

  expect(screen.getByText('3 risks in round 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Retire/ })).toBeNull();
});

test('the owner of a one-off review is led to choose a cadence', async () => {
  await renderReviewScreen('ReviewRisks', { review: createReview({ cadence: 'none' }) });

  await pressButton(/Planning another round/);

  expect(screen.getByRole('heading', { name: 'Edit review' })).toBeOnTheScreen();
});

test('search narrows the risks', async () => {
  await renderReviewScreen('ReviewRisks');
  await pressButton('Search risks');

  await fillInput('Search risks', 'supplier');

  expect(screen.getByText('Supplier fails')).toBeOnTheScreen();
  expect(screen.queryByText('Budget overrun')).toBeNull();
});
