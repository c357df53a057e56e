import { advanceTime, createSession } from './device';
import { createUser } from './factories';
import { MockApi } from './mockApi';
import { mockReview, type MockReviewOptions } from './mockReview';
import { fetchReviews } from '../api/reviews';
import { createAccount, type Account, type ServerOptions } from '../stores/account';
import { queryKeys } from '../stores/cache/queryKeys';
import { createNoticeStore } from '../stores/notices';

/** Starts the stores without React, from whatever the phone's storage holds. */
export async function startAccount(server: ServerOptions, user = createUser()) {
  const account = createAccount({
    server,
    notices: createNoticeStore(),
    session: createSession(user),
  });
  await account.start();

  const { actions, getAssessment } = account.getAssessmentStore({
    id: 'round-1',
    reviewId: 'review-1',
  });
  return {
    ...account,
    actions,
    getAssessment,
    getRemainingIds: () => getAssessment()?.remainingRisks.map(({ id }) => id),
    getQueuedTypes: () => account.queue.getState().writes.map(({ payload }) => payload.type),
    getRefusalMessages: () => account.queue.getState().refusalNotices.map(({ message }) => message),
    getNoticeMessage: () => account.notices.getState().notice?.message,
    swipeLeft: (riskId: string) => actions.saveResponse({ riskId, relevant: false }),
    rateRisk: (riskId: string, likelihood: number, impact: number) =>
      actions.saveResponse({ riskId, relevant: true, likelihood, impact }),
  };
}

/** Fetches the review list, and waits until the prefetched data is in storage. */
export async function loadHome({ client, queryClient }: Account) {
  await queryClient.query({
    queryKey: queryKeys.reviews(),
    queryFn: () => fetchReviews(client),
    staleTime: 0,
  });
  await advanceTime(1000);
}

/** Starts an account that has loaded Home with one review. The API's history is then empty. */
export async function startAccountWithReview(options?: MockReviewOptions) {
  const api = new MockApi();
  const server = mockReview(api, options);
  const account = await startAccount(api.serverOptions);
  await loadHome(account);
  api.resetHistory();

  function restartApp() {
    account.stop();
    return startAccount(api.serverOptions);
  }

  return { api, server, account, restartApp };
}
