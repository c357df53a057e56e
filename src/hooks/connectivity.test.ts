import NetInfo from '@react-native-community/netinfo';

import { useAssessment, useAssessmentActions } from './assessment';
import { useIsOffline } from './connectivity';
import { useReviews } from './reviews';
import { advanceTime, setAppState, setNetworkConnected } from '../testing/device';
import { MockApi } from '../testing/mockApi';
import { renderHookWithProviders, renderHookWithReview } from '../testing/renderHookWithProviders';

function useDeckActions() {
  useAssessment('review-1', 'round-1');
  return useAssessmentActions('review-1', 'round-1');
}

function renderHomeWithServerDown() {
  const api = new MockApi();
  api.isReachable = false;
  return renderHookWithProviders(() => ({ isOffline: useIsOffline(), ...useReviews() }), { api });
}

test('airplane mode counts as offline without any request', async () => {
  const { api, result } = await renderHookWithProviders(useIsOffline);
  await setNetworkConnected(api, false);
  expect(result.current).toBe(true);
});

test('a network that is up while the server is not counts as offline', async () => {
  const { result } = await renderHomeWithServerDown();
  expect(result.current.isOffline).toBe(true);
});

test('a query with no cached data fails while offline', async () => {
  const { result, runAction } = await renderHomeWithServerDown();
  await runAction(({ refetch }) => refetch());
  expect(result.current).toMatchObject({
    fetchStatus: 'idle',
    error: { errorCode: 'no_connection' },
  });
});

test("the server's recovery is noticed, and failed queries are refetched", async () => {
  const { api, result } = await renderHomeWithServerDown();

  api.isReachable = true;
  await advanceTime(3000);

  expect(result.current).toMatchObject({ isOffline: false, data: [] });
});

test('the server is not probed in the background', async () => {
  const { api } = await renderHomeWithServerDown();
  await setAppState('background');

  api.isReachable = true;
  await advanceTime(60_000);

  expect(api.getRoutes()).toEqual([]);
});

test('NetInfo contacts no third party', async () => {
  await renderHookWithProviders(useIsOffline);
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('the queue is flushed at once on reconnecting', async () => {
  const { api, server, runAction } = await renderHookWithReview(useDeckActions);
  await setNetworkConnected(api, false);
  await runAction(({ submitResponses }) => submitResponses());

  await setNetworkConnected(api, true);

  expect(server.ownResponses.isSubmitted).toBe(true);
});

test('the queue is flushed at once on returning to the foreground', async () => {
  const { api, server, runAction } = await renderHookWithReview(useDeckActions);
  api.failNextRequest('PUT /rounds/round-1/responses', 500);
  await runAction(({ submitResponses }) => submitResponses());
  await setAppState('background');

  await setAppState('active');

  expect(server.ownResponses.isSubmitted).toBe(true);
});
