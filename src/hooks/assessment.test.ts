import { useAssessment, useAssessmentActions } from './assessment';
import { useCurrentNotice, useNotices } from './notices';
import { useIsSubmitQueued, usePendingResponseCount } from './pendingWrites';
import { useReviews } from './reviews';
import { advanceTime, setNetworkConnected } from '../testing/device';
import {
  createOwnResponse,
  createReview,
  createRound,
  createSubmittedResponses,
} from '../testing/factories';
import { MockApi } from '../testing/mockApi';
import { mockReview, mockRound } from '../testing/mockReview';
import { renderHookWithProviders, renderHookWithReview } from '../testing/renderHookWithProviders';

function useDeckHooks(roundId = 'round-1') {
  return {
    ...useAssessment('review-1', roundId),
    ...useCurrentNotice(),
    ...useNotices(),
    actions: useAssessmentActions('review-1', roundId),
    pendingCount: usePendingResponseCount(),
    isSubmitQueued: useIsSubmitQueued(roundId),
  };
}

test('a swipe shows the next card without waiting for the server', async () => {
  const { api, result, runAction } = await renderHookWithReview(useDeckHooks);
  api.holdNextReply('PUT /rounds/round-1/responses');

  await runAction(({ actions }) => actions.saveResponse({ riskId: 'risk-1', relevant: false }));

  expect(result.current.data?.remainingRisks[0]?.title).toBe('Key person leaves');
});

test('the actions keep their identity across swipes', async () => {
  const { result, runAction } = await renderHookWithReview(useDeckHooks);
  const { saveResponse } = result.current.actions;

  await runAction(() => saveResponse({ riskId: 'risk-1', relevant: false }));

  expect(result.current.actions.saveResponse).toBe(saveResponse);
});

test('the pending count takes each card once', async () => {
  const { api, result, runAction } = await renderHookWithReview(useDeckHooks);
  await setNetworkConnected(api, false);

  await runAction(({ actions }) => {
    actions.saveResponse({ riskId: 'risk-1', relevant: true });
    actions.saveResponse({ riskId: 'risk-1', relevant: true, likelihood: 2, impact: 2 });
  });

  expect(result.current.pendingCount).toBe(1);
});

test('the pending count leaves out an undone card', async () => {
  const { api, result, runAction } = await renderHookWithReview(useDeckHooks);
  await setNetworkConnected(api, false);

  await runAction(({ actions }) => {
    actions.saveResponse({ riskId: 'risk-1', relevant: false });
    actions.saveResponse({ riskId: 'risk-2', relevant: false });
    actions.undoResponse('risk-2');
  });

  expect(result.current.pendingCount).toBe(1);
});

test('Submit stays queued while offline', async () => {
  const { api, result, runAction } = await renderHookWithReview(useDeckHooks);
  await setNetworkConnected(api, false);
  await runAction(({ actions }) => actions.submitResponses());
  expect(result.current.isSubmitQueued).toBe(true);
});

test('a deck that was never loaded gives an error while offline', async () => {
  const api = new MockApi();
  api.isReachable = false;
  const { result } = await renderHookWithProviders(useDeckHooks, { api });
  expect(result.current).toMatchObject({ data: undefined, error: { errorCode: 'no_connection' } });
});

test('last answers fill only the unanswered cards of this deck, offline after a restart', async () => {
  const api = new MockApi();
  const firstRound = createRound({ status: 'closed' });
  mockReview(api, {
    review: createReview({ rounds: [firstRound, createRound({ id: 'round-2', number: 2 })] }),
  });
  const responses = ['risk-1', 'risk-2', 'retired'].map((riskId) => createOwnResponse({ riskId }));
  mockRound(api, firstRound, { ownResponses: createSubmittedResponses(responses) });
  const { services, unmount } = await renderHookWithProviders(useReviews, { api });
  await advanceTime(1000);
  unmount();
  api.isReachable = false;
  const { result, runAction } = await renderHookWithProviders(() => useDeckHooks('round-2'), {
    api,
    services,
  });

  await runAction(({ actions }) => {
    actions.saveResponse({ riskId: 'risk-1', relevant: false });
    actions.copyPreviousResponses();
  });

  expect([...result.current.data!.responses.values()]).toMatchObject([
    { riskId: 'risk-1', relevant: false },
    { riskId: 'risk-2', likelihood: 3, impact: 4, isEditable: true },
  ]);
});

describe('after the server refuses a swipe with "Round closed"', () => {
  async function swipeAfterClose() {
    const view = await renderHookWithReview(useDeckHooks);
    view.server.round = createRound({ status: 'closed' });
    await view.runAction(({ actions }) =>
      actions.saveResponse({ riskId: 'risk-1', relevant: false }),
    );
    return view;
  }

  test('the deck shows the round as closed', async () => {
    const { result } = await swipeAfterClose();
    expect(result.current.data).toMatchObject({ isLocked: true, round: { status: 'closed' } });
  });

  test('the refusal outlasts a later notice', async () => {
    const { result, runAction } = await swipeAfterClose();

    await runAction(({ showNotice }) => showNotice('Code copied'));
    expect(result.current.notice?.message).toBe('Code copied');
    await runAction(({ dismissNotice }) => dismissNotice());

    expect(result.current.notice?.kind).toBe('refusal');
  });

  test('the refusal can be dismissed', async () => {
    const { result, runAction } = await swipeAfterClose();
    await runAction(({ dismissNotice }) => dismissNotice());
    expect(result.current.notice).toBeUndefined();
  });
});
