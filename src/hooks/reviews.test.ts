import { useAcceptInvitation, useInvitations } from './invitations';
import { useJoinReview, useLeaveReview } from './members';
import { useCurrentNotice } from './notices';
import { useArchiveReview, useReviews, useUpdateReview } from './reviews';
import { setNetworkConnected } from '../testing/device';
import { createErrorBody, createInvitation, createReview, createRound } from '../testing/factories';
import { renderHookWithReview } from '../testing/renderHookWithProviders';

const BOARD_REVIEW = createReview({
  id: 'review-2',
  title: 'Board review',
  createdAt: '2020-01-01T00:00:00Z',
  currentRound: createRound({ id: 'round-2', reviewId: 'review-2' }),
});

function useHomeHooks() {
  const reviews = useReviews();
  const invitations = useInvitations();
  return {
    titles: reviews.data?.map(({ title }) => title),
    invitations: invitations.data,
    refetch: () => [reviews.refetch(), invitations.refetch()],
    join: useJoinReview(),
    accept: useAcceptInvitation('invitation-1'),
    update: useUpdateReview('review-1'),
    archive: useArchiveReview('review-1'),
    leave: useLeaveReview('review-1'),
    notice: useCurrentNotice().notice,
  };
}

async function renderHome() {
  const view = await renderHookWithReview(useHomeHooks);
  view.api.onPost('/reviews/join').reply(200, BOARD_REVIEW);
  return {
    ...view,
    joinBoardReview: () => view.runAction(({ join }) => join.mutate({ code: 'K7M2QX' })),
  };
}

test('a joined review takes its position in the list at once', async () => {
  const { result, joinBoardReview } = await renderHome();
  await joinBoardReview();
  expect(result.current.titles).toEqual(['Q3 Project', 'Board review']);
});

test("a joined review's deck is prefetched", async () => {
  const { api, joinBoardReview } = await renderHome();
  await joinBoardReview();
  expect(api.getRoutes()).toContain('GET /rounds/round-2/risks');
});

test('an archived review moves below the active ones', async () => {
  const { api, result, runAction, joinBoardReview } = await renderHome();
  await joinBoardReview();
  api.onPost('/reviews/review-1/archive').reply(200, createReview({ status: 'archived' }));

  await runAction(({ archive }) => archive.mutate());

  expect(result.current.titles).toEqual(['Board review', 'Q3 Project']);
});

test('a list request that started before an edit does not undo it', async () => {
  const { api, server, result, runAction } = await renderHome();
  const releaseOldReply = api.holdNextReply('GET /reviews');
  await runAction(({ refetch }) => refetch());
  server.review = createReview({ title: 'Q4 Project' });
  api.onPatch('/reviews/review-1').reply(200, server.review);
  await runAction(({ update }) => update.mutate({ title: 'Q4 Project' }));

  await runAction(releaseOldReply);

  expect(result.current.titles).toEqual(['Q4 Project']);
});

test('a review that the user left goes from the list at once', async () => {
  const { api, result, runAction } = await renderHome();
  api.onPost('/reviews/review-1/leave').reply(204);
  await runAction(({ leave }) => leave.mutate());
  expect(result.current.titles).toEqual([]);
});

test('an accepted invitation becomes a review', async () => {
  const { api, result, runAction } = await renderHome();
  api.onGet('/invitations').reply(200, [createInvitation()]);
  await runAction(({ refetch }) => refetch());
  api.onPost('/invitations/invitation-1/accept').reply(200, BOARD_REVIEW);

  await runAction(({ accept }) => accept.mutate());

  expect(result.current).toMatchObject({ invitations: [], titles: ['Q3 Project', 'Board review'] });
});

test('the list is refetched when its screen regains focus', async () => {
  const { server, result, setScreenFocused } = await renderHome();
  await setScreenFocused(false);
  server.review = createReview({ title: 'Q4 Project' });

  await setScreenFocused(true);

  expect(result.current.titles).toEqual(['Q4 Project']);
});

test("a refused mutation shows the server's message in a notice", async () => {
  const { api, result, runAction } = await renderHome();
  api.onPost('/reviews/review-1/archive').reply(403, createErrorBody('forbidden', 'Owners only'));
  await runAction(({ archive }) => archive.mutate());
  expect(result.current.notice).toMatchObject({ kind: 'error', message: 'Owners only' });
});

test('a mutation fails at once while offline', async () => {
  const { api, result, runAction } = await renderHome();
  await setNetworkConnected(api, false);
  await runAction(({ archive }) => archive.mutate());
  expect(result.current.notice?.message).toBe('No connection. Check your signal and try again.');
});
