import { noop } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { createAccount, type Account, type ServerOptions } from './account';
import type { NoticeStore } from './notices';
import { fetchCurrentUser } from '../api/accounts';
import type { SignInResult, User } from '../api/types';
import type { DeviceServices } from '../services/types';

// Secure storage keys allow only letters, digits, ".", "-" and "_".
export const SESSION_STORAGE_KEY = 'riskdeck.session.v1';

const SESSION_EXPIRED_MESSAGE = 'You have been signed out. Sign in again to carry on.';
const SESSION_STORAGE_MESSAGE = 'This phone could not save your sign-in details.';

/** `session` and `account` change together, so no screen sees one user with another's data. */
interface SessionState {
  isRestored: boolean;
  session: SignInResult | null;
  account: Account;
}

export interface SessionStore extends StoreApi<SessionState> {
  /** Restores the stored session without waiting for the network. Returns the stop function. */
  start: () => () => void;
  signIn: (session: SignInResult) => Promise<void>;
  /** Deletes the queue, cache and files of `account` from the phone, and ends its session there. */
  signOut: (account: Account) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
}

export function createSessionStore(
  { secureStorage, deleteTemporaryFiles }: DeviceServices,
  server: ServerOptions,
  notices: NoticeStore,
): SessionStore {
  const signedOutAccount = createAccount({ server, notices, session: null });
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    session: null,
    account: signedOutAccount,
  }));
  /** Set before the store's `account`, which changes only once restoring has finished. */
  let startedAccount: Account | undefined;

  async function readSession(): Promise<SignInResult | null> {
    try {
      return JSON.parse((await secureStorage.getItem(SESSION_STORAGE_KEY)) ?? 'null');
    } catch {
      // Signing in again replaces an unreadable entry, and finds the account's queue intact.
      return null;
    }
  }

  async function writeSession(session: SignInResult | null): Promise<void> {
    try {
      if (session) await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
      else await secureStorage.removeItem(SESSION_STORAGE_KEY);
    } catch {
      notices.showError(SESSION_STORAGE_MESSAGE);
    }
  }

  async function openSession(session: SignInResult): Promise<void> {
    startedAccount?.stop();
    const account = createAccount({ server, notices, session, onUnauthorized: expireSession });
    startedAccount = account;
    await account.start();
    if (startedAccount === account) store.setState({ isRestored: true, session, account });
  }

  async function closeSession(): Promise<void> {
    startedAccount?.stop();
    store.setState({ session: null, account: signedOutAccount });
    await writeSession(null);
  }

  /** The queue stays in storage, and resumes when the same account signs in again. */
  function expireSession(): void {
    notices.showError(SESSION_EXPIRED_MESSAGE);
    void closeSession();
  }

  async function updateUser(user: User): Promise<void> {
    const { session } = store.getState();
    if (session?.user.id !== user.id || shallow(session.user, user)) return;
    store.setState({ session: { ...session, user } });
    await writeSession({ ...session, user });
  }

  /** Picks up a display name that was changed on another device. */
  async function refreshUser(): Promise<void> {
    const { session, account } = store.getState();
    const user = await fetchCurrentUser(account.client);
    if (store.getState().session === session) await updateUser(user);
  }

  async function restoreSession(signal: AbortSignal): Promise<void> {
    const session = await readSession();
    if (signal.aborted) return;
    if (!session) return store.setState({ isRestored: true });
    await openSession(session);
    await refreshUser().catch(noop);
  }

  function start(): () => void {
    const abortController = new AbortController();
    void restoreSession(abortController.signal);
    return () => {
      abortController.abort();
      startedAccount?.stop();
    };
  }

  async function signIn(session: SignInResult): Promise<void> {
    await writeSession(session);
    await openSession(session);
  }

  async function signOut(account: Account): Promise<void> {
    account.stop();
    await Promise.all([account.queue.clear(), account.persister.clear()]);
    // A failure must not keep the user signed in. The system also purges these files.
    await deleteTemporaryFiles().catch(noop);
    if (store.getState().account === account) await closeSession();
  }

  return { ...store, start, signIn, signOut, updateUser };
}
