import { useRoundMembers } from './members';
import { useResults } from './results';
import { useReview, useReviews } from './reviews';
import { useCloseRound, useStartNextRound } from './rounds';
import {
  createMember,
  createResults,
  createReview,
  createRound,
  createSubmittedResponses,
} from '../testing/factories';
import { MockApi } from '../testing/mockApi';
import { mockReview } from '../testing/mockReview';
import { renderHookWithProviders, renderHookWithReview } from '../testing/renderHookWithProviders';

const CLOSED_ROUND = createRound({ status: 'closed' });
const SECOND_ROUND = createRound({ id: 'round-2', number: 2 });

function useRoundHooks() {
  return {
    summary: useReviews().data?.[0],
    review: useReview('review-1').data,
    results: useResults('round-1').data,
    close: useCloseRound('round-1'),
    startNext: useStartNextRound(createRound()),
  };
}

async function renderRound() {
  const view = await renderHookWithReview(useRoundHooks, {
    ownResponses: createSubmittedResponses([]),
  });
  view.api.onPost('/rounds/round-1/close').reply(200, CLOSED_ROUND);
  view.api.onPost('/reviews/review-1/rounds').reply(200, SECOND_ROUND);
  view.api.holdNextReply('GET /reviews/review-1');
  return view;
}

test('closing a round fetches its final results', async () => {
  const { server, result, runAction } = await renderRound();
  server.results = createResults({ publishedSubmissionCount: 1 });
  await runAction(({ close }) => close.mutate());
  expect(result.current.results?.publishedSubmissionCount).toBe(1);
});

test('starting the next round closes the open one first', async () => {
  const { result, runAction } = await renderRound();
  await runAction(({ startNext }) => startNext.mutate());
  expect(result.current.review?.rounds).toMatchObject([
    { number: 1, status: 'closed' },
    { number: 2, status: 'open' },
  ]);
});

test('the list shows a new round as not yet submitted', async () => {
  const { result, runAction } = await renderRound();
  await runAction(({ startNext }) => startNext.mutate());
  expect(result.current.summary).toMatchObject({ isSubmitted: false, currentRound: { number: 2 } });
});

test.each([
  ['round-1', 'Priya Nair'],
  ['round-2', 'Alex Morgan'],
])('%s has its own members', async (roundId, expectedName) => {
  const api = new MockApi();
  const review = createReview({ rounds: [CLOSED_ROUND, SECOND_ROUND] });
  mockReview(api, { review });
  api.onGet('/rounds/round-1/members').reply(200, [createMember()]);

  const { result } = await renderHookWithProviders(() => useRoundMembers(review, roundId).data, {
    api,
  });

  expect(result.current).toMatchObject([{ displayName: expectedName }]);
});
