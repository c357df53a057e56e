import { deviceStorage } from '../../testing/deviceStorage';
import {
  createDeck,
  createReview,
  createRound,
  createSubmittedResponses,
} from '../../testing/factories';
import { MockApi } from '../../testing/mockApi';
import { mockReview } from '../../testing/mockReview';
import { loadHome, startAccount, startAccountWithReview } from '../../testing/startAccount';

function mockOpenReviews(reviewCount: number) {
  const api = new MockApi();
  for (let number = 1; number <= reviewCount; number += 1) {
    const currentRound = createRound({ id: `round-${number}`, reviewId: `review-${number}` });
    mockReview(api, { review: createReview({ id: `review-${number}`, currentRound }) });
  }
  return api;
}

test("loading Home prefetches an open review, its deck, and this and the previous round's responses", async () => {
  const api = new MockApi();
  const rounds = [createRound({ status: 'closed' }), createRound({ id: 'round-2', number: 2 })];
  mockReview(api, { review: createReview({ rounds }) });

  await loadHome(await startAccount(api.serverOptions));

  expect(api.getRoutes()).toEqual([
    'GET /reviews',
    'GET /reviews/review-1',
    'GET /rounds/round-2/risks',
    'GET /rounds/round-2/responses',
    'GET /rounds/round-1/responses',
  ]);
});

test('a closed review is not prefetched', async () => {
  const api = new MockApi();
  mockReview(api, { review: createReview({ currentRound: createRound({ status: 'closed' }) }) });

  await loadHome(await startAccount(api.serverOptions));

  expect(api.getRoutes()).toEqual(['GET /reviews']);
});

test('100 unchanged reviews cost one request, also after a restart', async () => {
  const api = mockOpenReviews(100);
  const account = await startAccount(api.serverOptions);
  await loadHome(account);
  account.stop();
  api.resetHistory();

  await loadHome(await startAccount(api.serverOptions));

  expect(api.getRoutes()).toEqual(['GET /reviews']);
});

test('at most two prefetch requests run at once', async () => {
  const api = mockOpenReviews(5);
  api.holdNextReply('GET /reviews/review-1');
  api.holdNextReply('GET /reviews/review-2');

  await loadHome(await startAccount(api.serverOptions));

  expect(api.getRoutes()).toEqual([
    'GET /reviews',
    'GET /reviews/review-1',
    'GET /reviews/review-2',
  ]);
});

test("loading Home picks up a colleague's added risk", async () => {
  const { server, account } = await startAccountWithReview();
  server.deck = createDeck(4);
  server.round = { ...server.round, riskCount: 4 };

  await loadHome(account);

  expect(account.getRemainingIds()).toHaveLength(4);
});

test('loading Home unlocks the responses of a reopened round', async () => {
  const { server, account } = await startAccountWithReview({
    ownResponses: createSubmittedResponses([]),
  });
  server.round = { ...server.round, reopenedAt: '2027-01-08T10:00:00Z' };
  server.ownResponses = { ...server.ownResponses, isEditable: true };

  await loadHome(account);

  expect(account.getAssessment()?.isLocked).toBe(false);
});

test('loading Home picks up a Submit made on another device', async () => {
  const { server, account } = await startAccountWithReview();
  server.ownResponses = createSubmittedResponses([]);

  await loadHome(account);

  expect(account.getAssessment()?.submissionStatus).toBe('submitted');
});

test('a review that is no longer listed is removed from the phone', async () => {
  const { api, account } = await startAccountWithReview();
  api.onGet('/reviews').reply(200, []);

  await loadHome(account);

  expect(deviceStorage.getKeys()).toEqual(['riskdeck:cache:v1:user-1:["reviews"]#0']);
});
