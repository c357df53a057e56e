import { useState } from 'react';

import { useAssessmentActions } from './assessment';
import { useCurrentNotice } from './notices';
import { useHasPendingWrites } from './pendingWrites';
import { useCurrentUser, useDeleteAccount, useSignIn, useSignOut, useUpdateUser } from './session';
import type { User } from '../api/types';
import { advanceTime, createMockServices, createSession } from '../testing/device';
import { deviceStorage } from '../testing/deviceStorage';
import { createErrorBody, createUser } from '../testing/factories';
import { MockApi } from '../testing/mockApi';
import { renderHookWithProviders } from '../testing/renderHookWithProviders';
import { startAccountWithReview } from '../testing/startAccount';
import type { TestOptions } from '../testing/testOptions';

const PUT_RESPONSES = 'PUT /rounds/round-1/responses';
const ALEX = createUser();
const PRIYA = createUser({ id: 'user-2', email: 'priya@example.com', displayName: 'Priya Nair' });

function useSessionHooks() {
  return {
    mountId: useState(Math.random)[0],
    user: useCurrentUser(),
    signIn: useSignIn(),
    signOut: useSignOut(),
    updateUser: useUpdateUser(),
    deleteAccount: useDeleteAccount(),
    hasPendingWrites: useHasPendingWrites(),
    actions: useAssessmentActions('review-1', 'round-1'),
    notice: useCurrentNotice().notice,
  };
}

async function renderSession(options?: TestOptions) {
  const view = await renderHookWithProviders(useSessionHooks, options);
  function signInAs(user: User) {
    view.api.onPost('/auth/verify').reply(200, createSession(user));
    return view.runAction(({ signIn }) => signIn.mutate({ email: user.email, code: '123456' }));
  }
  return { ...view, signInAs };
}

async function renderSessionWithCachedReview() {
  const { api, server, account } = await startAccountWithReview();
  account.stop();
  return { ...(await renderSession({ api })), server };
}

test('a start with no signal is signed in', async () => {
  const { api, services, signInAs, unmount } = await renderSession({ isSignedIn: false });
  await signInAs(PRIYA);
  unmount();
  api.isReachable = false;

  const { result } = await renderSession({ api, services });

  expect(result.current.user?.displayName).toBe('Priya Nair');
});

test('unreadable secure storage starts the app signed out', async () => {
  const services = createMockServices(ALEX);
  services.secureStorage.getItem.mockRejectedValue(new Error('Could not decrypt'));
  const { result } = await renderSession({ services });
  expect(result.current.user).toBeNull();
});

test("signing in and out does not remount the provider's children", async () => {
  const { result, runAction, signInAs } = await renderSession({ isSignedIn: false });
  const { mountId } = result.current;

  await signInAs(ALEX);
  await runAction(({ signOut }) => signOut.mutate());

  expect(result.current.mountId).toBe(mountId);
});

test('a wrong code is left to the form, with no notice', async () => {
  const { api, result, runAction } = await renderSession({ isSignedIn: false });
  api.onPost('/auth/verify').reply(401, createErrorBody('code_not_valid', 'Code not valid'));

  await runAction(({ signIn }) => signIn.mutate({ email: ALEX.email, code: '000000' }));

  expect(result.current.signIn.error?.message).toBe('Code not valid');
  expect(result.current.notice).toBeUndefined();
});

test('a new display name shows at once', async () => {
  const { api, result, runAction } = await renderSession();
  api.onPatch('/me').reply(200, createUser({ displayName: 'Alexandra' }));
  await runAction(({ updateUser }) => updateUser.mutate({ displayName: 'Alexandra' }));
  expect(result.current.user?.displayName).toBe('Alexandra');
});

test('a start picks up a display name changed on another device', async () => {
  const { result } = await renderSession({
    api: new MockApi(createUser({ displayName: 'Alexandra' })),
  });
  expect(result.current.user?.displayName).toBe('Alexandra');
});

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    const { api, runAction } = await renderSession();
    await runAction(({ signOut }) => signOut.mutate());
    expect(api.getRequests('POST /auth/sign-out')).toMatchObject([
      { headers: { Authorization: 'Bearer token-user-1' }, signal: { aborted: false } },
    ]);
  });

  test('clears the token, queue and cache, even offline', async () => {
    const { api, services, result, runAction } = await renderSessionWithCachedReview();
    api.isReachable = false;
    await runAction(({ actions }) => actions.submitResponses());
    expect(result.current.hasPendingWrites).toBe(true);

    await runAction(({ signOut }) => signOut.mutate());

    expect(result.current).toMatchObject({ user: null, hasPendingWrites: false });
    expect(deviceStorage.getKeys()).toEqual([]);
    expect(await services.secureStorage.getItem('riskdeck.session.v1')).toBeNull();
  });

  test('deletes exported and imported files', async () => {
    const { services, runAction } = await renderSession();
    await runAction(({ signOut }) => signOut.mutate());
    expect(services.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('succeeds even if a file cannot be deleted', async () => {
    const { services, result, runAction } = await renderSession();
    services.deleteTemporaryFiles.mockRejectedValue(new Error('Unable to delete'));
    await runAction(({ signOut }) => signOut.mutate());
    expect(result.current.user).toBeNull();
  });

  test('during a flush sends and stores nothing more, also under the next account', async () => {
    const { api, runAction, signInAs } = await renderSessionWithCachedReview();
    const releaseReply = api.holdNextReply(PUT_RESPONSES);
    await runAction(({ actions }) => actions.submitResponses());

    await runAction(({ signOut }) => signOut.mutate());
    await signInAs(PRIYA);
    releaseReply();
    await advanceTime(60_000);

    expect(api.getRequests('POST /rounds/round-1/submit')).toEqual([]);
    expect(deviceStorage.getKeys()).toEqual([]);
  });

  test("does not let the old session's late 401 sign the next account out", async () => {
    const { api, result, runAction, signInAs } = await renderSession();
    api.onPost('/auth/sign-out').reply(401, createErrorBody('unauthorized', 'Sign in'));
    const releaseReply = api.holdNextReply('POST /auth/sign-out');
    await runAction(({ signOut }) => signOut.mutate());
    await signInAs(PRIYA);

    await runAction(releaseReply);

    expect(result.current.user?.id).toBe('user-2');
  });
});

test('deleting the account clears the phone', async () => {
  const { api, result, runAction } = await renderSessionWithCachedReview();
  api.onDelete('/me').reply(204);

  await runAction(({ deleteAccount }) => deleteAccount.mutate());

  expect(result.current.user).toBeNull();
  expect(deviceStorage.getKeys()).toEqual([]);
});

describe('a 401 during a flush', () => {
  async function expireDuringFlush() {
    const view = await renderSessionWithCachedReview();
    view.api.failNextRequest(PUT_RESPONSES, 401, createErrorBody('unauthorized', 'Sign in'));
    await view.runAction(({ actions }) => actions.submitResponses());
    return view;
  }

  test('signs the user out and says so', async () => {
    const { result } = await expireDuringFlush();
    expect(result.current.user).toBeNull();
    expect(result.current.notice?.message).toBe(
      'You have been signed out. Sign in again to carry on.',
    );
  });

  test('neither sends nor shows the queue to a different account', async () => {
    const { api, result, signInAs } = await expireDuringFlush();

    await signInAs(PRIYA);
    await advanceTime(60_000);

    expect(api.getRequests(PUT_RESPONSES)).toHaveLength(1);
    expect(result.current.hasPendingWrites).toBe(false);
  });

  test('keeps the queue until its own account signs in again', async () => {
    const { server, runAction, signInAs } = await expireDuringFlush();
    await signInAs(PRIYA);
    await runAction(({ signOut }) => signOut.mutate());

    await signInAs(ALEX);

    expect(server.ownResponses.responses).toHaveLength(3);
    expect(server.ownResponses.isSubmitted).toBe(true);
  });
});
