import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from './dataLayer';
import { useFormMutation, type FormMutation, type Mutation } from './mutation';
import { useReviewResultHandler } from './reviews';
import { fetchRoundMembers, joinReview, leaveReview, removeMember } from '../api/members';
import type { Member, Review } from '../api/types';
import { getReviewQuery } from '../stores/cache/offlineQueries';
import { getKeyPrefix, queryKeys } from '../stores/cache/queryKeys';
import { invalidateKeys, removeListItem } from '../stores/cache/queryUpdates';

function selectMembers(review: Review): Member[] {
  return review.members;
}

/** The members with their status in one round. The current round's come with the review. */
export function useRoundMembers(review: Review, roundId: string): UseQueryResult<Member[]> {
  const account = useAccount();
  const isCurrentRound = roundId === review.currentRound.id;
  const currentQuery = useQuery({ ...getReviewQuery(account, review.id), select: selectMembers });
  const pastQuery = useQuery({
    queryKey: queryKeys.members(roundId),
    queryFn: () => fetchRoundMembers(account.client, roundId),
    enabled: !isCurrentRound,
  });
  return isCurrentRound ? currentQuery : pastQuery;
}

export function useJoinReview(): FormMutation<{ code: string }, Review> {
  const { client } = useAccount();
  return useFormMutation({
    mutationFn: ({ code }) => joinReview(client, code),
    onSuccess: useReviewResultHandler(),
  });
}

/** Return to Home in `onSuccess`: the review is no longer readable. */
export function useLeaveReview(reviewId: string): Mutation {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => leaveReview(client, reviewId),
    onSuccess: () => removeListItem(queryClient, queryKeys.reviews(), reviewId),
  });
}

/** Removes a member, or withdraws an invitation. */
export function useRemoveMember(reviewId: string, memberId: string): Mutation<void, Review> {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => removeMember(client, reviewId, memberId),
    onSuccess: useReviewResultHandler(),
    // The returned review holds only the current round's members.
    onSettled: () => invalidateKeys(queryClient, [getKeyPrefix('members')]),
  });
}
