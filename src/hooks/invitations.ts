import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from './dataLayer';
import { useFormMutation, type FormMutation, type Mutation } from './mutation';
import { useReviewResultHandler } from './reviews';
import { hasErrorCode } from '../api/errors';
import {
  acceptInvitation,
  declineInvitation,
  fetchInvitations,
  sendInvites,
} from '../api/invitations';
import type { Invitation, Review } from '../api/types';
import { queryKeys } from '../stores/cache/queryKeys';
import { invalidateKeys, removeListItem } from '../stores/cache/queryUpdates';

/** The invitations to the user's address. Refetches whenever its screen gains focus. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: queryKeys.invitations(),
    queryFn: () => fetchInvitations(client),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useSendInvites(reviewId: string): FormMutation<{ emails: string[] }, Review> {
  const { client, queryClient } = useAccount();
  return useFormMutation({
    mutationFn: ({ emails }) => sendInvites(client, reviewId, emails),
    onSuccess: useReviewResultHandler(),
    onError(error) {
      // The invitation exists although its email failed, and its member row offers the retry.
      if (!hasErrorCode(error, 'email_not_sent')) return;
      void invalidateKeys(queryClient, [queryKeys.review(reviewId)]);
    },
  });
}

export function useResendInvite(reviewId: string, email: string): Mutation<void, Review> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: () => sendInvites(client, reviewId, [email]),
    onSuccess: useReviewResultHandler(),
  });
}

export function useAcceptInvitation(invitationId: string): Mutation<void, Review> {
  const { client, queryClient } = useAccount();
  const handleReviewResult = useReviewResultHandler();
  return useMutation({
    mutationFn: () => acceptInvitation(client, invitationId),
    async onSuccess(review) {
      await handleReviewResult(review);
      await removeListItem(queryClient, queryKeys.invitations(), invitationId);
    },
    // The invitation may have been withdrawn.
    onError: () => void invalidateKeys(queryClient, [queryKeys.invitations()]),
  });
}

export function useDeclineInvitation(invitationId: string): Mutation {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => declineInvitation(client, invitationId),
    onSuccess: () => removeListItem(queryClient, queryKeys.invitations(), invitationId),
    onError: () => void invalidateKeys(queryClient, [queryKeys.invitations()]),
  });
}
