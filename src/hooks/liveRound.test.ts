import { useAssessment } from './assessment';
import { useLiveRound } from './liveRound';
import { useResults } from './results';
import { useReview } from './reviews';
import { advanceTime, setAppState, setNetworkConnected } from '../testing/device';
import {
  createDeck,
  createErrorBody,
  createMember,
  createResults,
  createRiskResult,
  createRound,
} from '../testing/factories';
import { renderHookWithReview } from '../testing/renderHookWithProviders';

function useLiveHooks() {
  return {
    status: useLiveRound('review-1', 'round-1'),
    review: useReview('review-1').data,
    results: useResults('round-1').data,
    assessment: useAssessment('review-1', 'round-1').data,
  };
}

async function renderLiveRound() {
  const view = await renderHookWithReview(useLiveHooks);
  view.api.streams.sendProgress(view.server.round);
  await advanceTime(600);
  view.api.resetHistory();
  return { ...view, streams: view.api.streams };
}

test('the status is live only once an event has arrived', async () => {
  const { api, server, result } = await renderHookWithReview(useLiveHooks);
  expect(result.current.status).toBe('connecting');

  api.streams.sendProgress(server.round);
  await advanceTime();

  expect(result.current.status).toBe('live');
});

test('two users of one round share a stream', async () => {
  const { api } = await renderHookWithReview(() => [useLiveHooks(), useLiveHooks()]);
  expect(api.streams.connectionAttemptCount).toBe(1);
});

test('a progress event updates the review without a request', async () => {
  const { api, streams, result } = await renderLiveRound();

  streams.sendProgress(createRound({ submittedCount: 1 }));
  await advanceTime();

  expect(result.current.review?.currentRound.submittedCount).toBe(1);
  expect(api.getRoutes()).toEqual([]);
});

test('a results event split inside a character arrives intact', async () => {
  const { streams, result } = await renderLiveRound();
  const results = createResults({ risks: [createRiskResult({ title: '风险' })] });

  for (const byte of Buffer.from(`event: results\ndata: ${JSON.stringify(results)}\n\n`)) {
    streams.sendBytes('round-1', Uint8Array.of(byte));
  }
  await advanceTime();

  expect(result.current.results?.risks[0]?.title).toBe('风险');
});

test('an older poll reply does not replace streamed results', async () => {
  const { api, result } = await renderHookWithReview(useLiveHooks);
  const releaseOldReply = api.holdNextReply('GET /rounds/round-1/results');
  await advanceTime(17_000);
  api.streams.sendResults(createResults({ publishedSubmissionCount: 6 }));
  await advanceTime();

  releaseOldReply();
  await advanceTime();

  expect(result.current.results?.publishedSubmissionCount).toBe(6);
});

test('a progress event refreshes the members', async () => {
  const { server, streams, result } = await renderLiveRound();
  server.review.members.push(createMember());

  streams.sendProgress(server.round);
  await advanceTime(600);

  expect(result.current.review?.members[1]?.displayName).toBe('Priya Nair');
});

test("a colleague's added risk reaches the deck", async () => {
  const { server, streams, result } = await renderLiveRound();
  server.deck = createDeck(4);

  streams.sendProgress(createRound({ riskCount: 4 }));
  await advanceTime();

  expect(result.current.assessment?.risks).toHaveLength(4);
});

test('a changed deck is fetched even when no screen shows it', async () => {
  const { api, server } = await renderHookWithReview(() => useLiveRound('review-1', 'round-1'));
  api.streams.sendProgress(server.round);
  await advanceTime(600);
  api.resetHistory();

  api.streams.sendProgress(createRound({ riskCount: 4 }));
  await advanceTime(600);

  expect(api.getRoutes()).toEqual(['GET /reviews/review-1', 'GET /rounds/round-1/risks']);
});

test('200 submissions in under 5 seconds cost each phone one request', async () => {
  const { api, streams } = await renderLiveRound();

  for (let submittedCount = 1; submittedCount <= 200; submittedCount += 1) {
    streams.sendProgress(createRound({ submittedCount, memberCount: 200 }));
    await advanceTime(20);
  }
  await advanceTime(10_000);

  expect(api.getRoutes()).toEqual(['GET /reviews/review-1']);
});

describe('a burst of progress in a team of 200', () => {
  async function sendBurst() {
    const view = await renderLiveRound();
    view.streams.sendProgress(createRound({ memberCount: 200 }));
    await advanceTime();
    for (const submittedCount of [1, 2, 3]) {
      view.streams.sendProgress(createRound({ submittedCount, memberCount: 200 }));
      await advanceTime();
    }
    return { ...view, getCount: () => view.result.current.review?.currentRound.submittedCount };
  }

  test('shows only its first event at once', async () => {
    const { getCount } = await sendBurst();
    expect(getCount()).toBe(1);
  });

  test('shows its last event within half a second', async () => {
    const { getCount } = await sendBurst();
    await advanceTime(500);
    expect(getCount()).toBe(3);
  });

  test('keeps its last event when the screen loses focus', async () => {
    const { getCount, setScreenFocused } = await sendBurst();
    await setScreenFocused(false);
    expect(getCount()).toBe(3);
  });
});

test('the stream is open only while its screen is focused', async () => {
  const { streams, setScreenFocused } = await renderLiveRound();
  await setScreenFocused(false);
  expect(streams.openCount).toBe(0);
  await setScreenFocused(true);
  expect(streams.openCount).toBe(1);
});

test('the stream is open only in the foreground', async () => {
  const { streams } = await renderLiveRound();
  await setAppState('background');
  expect(streams.openCount).toBe(0);
  await setAppState('active');
  expect(streams.openCount).toBe(1);
});

test('the stream stops while offline and resumes on reconnecting', async () => {
  const { api, streams, result } = await renderLiveRound();
  await setNetworkConnected(api, false);
  expect([result.current.status, streams.openCount]).toEqual(['offline', 0]);
  await setNetworkConnected(api, true);
  expect(streams.openCount).toBe(1);
});

test('a silent stream is replaced after 35 seconds', async () => {
  const { streams } = await renderLiveRound();
  await advanceTime(36_000);
  expect([streams.connectionAttemptCount, streams.openCount]).toEqual([2, 1]);
});

test('a ping keeps the stream open', async () => {
  const { streams } = await renderLiveRound();
  await advanceTime(30_000);
  streams.sendBytes('round-1', Buffer.from(': ping\n\n'));
  await advanceTime(30_000);
  expect(streams.connectionAttemptCount).toBe(1);
});

test('results are polled every 15 seconds while the stream fails', async () => {
  const { api, streams, result } = await renderLiveRound();
  streams.status = 502;

  streams.endAll();
  await advanceTime(45_000);

  expect(result.current.status).toBe('polling');
  expect(api.getRequests('GET /rounds/round-1/results')).toHaveLength(3);
});

test('a removed member stops seeing the review when the stream ends', async () => {
  const { api, streams, result } = await renderLiveRound();
  api.onGet('/reviews/review-1').reply(404, createErrorBody('not_found', 'Not found'));
  streams.status = 404;

  streams.endAll();
  await advanceTime(600);

  expect(result.current).toMatchObject({ review: undefined, assessment: undefined });
});
