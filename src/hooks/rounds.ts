import { noop, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from './dataLayer';
import type { Mutation } from './mutation';
import { closeRound, remindMembers, reopenRound, startNextRound } from '../api/rounds';
import type { Risk, Round } from '../api/types';
import { getDeckQuery } from '../stores/cache/offlineQueries';
import { prefetchReview } from '../stores/cache/prefetch';
import { refreshReviewAndResults, storeRound } from '../stores/cache/reviewUpdates';

/** The round's risks as the server has them. `useAssessment` adds the user's queued ones. */
export function useDeck(roundId: string): UseQueryResult<Risk[]> {
  return useQuery(getDeckQuery(useAccount(), roundId));
}

function useRoundResultHandler(): (round: Round) => void {
  const account = useAccount();
  return (round) => {
    storeRound(account.queryClient, round);
    refreshReviewAndResults(account.queryClient, round);
    prefetchReview(account, round.reviewId).catch(noop);
  };
}

export function useCloseRound(roundId: string): Mutation<void, Round> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: () => closeRound(client, roundId),
    onSuccess: useRoundResultHandler(),
  });
}

export function useReopenRound(roundId: string): Mutation<void, Round> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: () => reopenRound(client, roundId),
    onSuccess: useRoundResultHandler(),
  });
}

export function useRemindMembers(roundId: string): Mutation<void, Round> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: () => remindMembers(client, roundId),
    onSuccess: useRoundResultHandler(),
  });
}

/** Closes `currentRound` first if it is open: confirm that with the user. */
export function useStartNextRound(currentRound: Round): Mutation<void, Round> {
  const { client, queryClient } = useAccount();
  return useMutation({
    async mutationFn() {
      if (currentRound.status === 'open') {
        storeRound(queryClient, await closeRound(client, currentRound.id));
      }
      return startNextRound(client, currentRound.reviewId);
    },
    onSuccess: useRoundResultHandler(),
  });
}
