import { noop, useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount, useDataLayer } from './dataLayer';
import { useFormMutation, type FormMutation, type Mutation } from './mutation';
import {
  deleteCurrentUser,
  requestSignInCode,
  revokeSession,
  updateCurrentUser,
  verifySignInCode,
} from '../api/accounts';
import type { SignInInput, User, UserUpdate } from '../api/types';

export function useCurrentUser(): User | null {
  return useStore(useDataLayer().sessionStore, ({ session }) => session?.user ?? null);
}

export function useRequestSignInCode(): FormMutation<{ email: string }> {
  const { client } = useAccount();
  return useFormMutation({ mutationFn: ({ email }) => requestSignInCode(client, email) });
}

export function useSignIn(): FormMutation<SignInInput> {
  const { sessionStore } = useDataLayer();
  const { client } = useAccount();
  return useFormMutation({
    mutationFn: async (input) => sessionStore.signIn(await verifySignInCode(client, input)),
  });
}

export function useUpdateUser(): FormMutation<UserUpdate, User> {
  const { sessionStore } = useDataLayer();
  const { client } = useAccount();
  return useFormMutation({
    mutationFn: (update) => updateCurrentUser(client, update),
    onSuccess: sessionStore.updateUser,
  });
}

/** Works offline, and discards unsent writes: check `useHasPendingWrites` and confirm first. */
export function useSignOut(): Mutation {
  const { sessionStore } = useDataLayer();
  const account = useAccount();
  return useMutation({
    mutationFn() {
      // The phone deletes its only copy of the token, so a failed revocation leaves it unusable.
      revokeSession(account.client).catch(noop);
      return sessionStore.signOut(account);
    },
  });
}

export function useDeleteAccount(): Mutation {
  const { sessionStore } = useDataLayer();
  const account = useAccount();
  return useMutation({
    async mutationFn() {
      await deleteCurrentUser(account.client);
      await sessionStore.signOut(account);
      account.notices.showInfo('Your account has been deleted.');
    },
  });
}
