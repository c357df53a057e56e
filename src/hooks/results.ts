import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from './dataLayer';
import type { Mutation } from './mutation';
import { useNotices } from './notices';
import { useCurrentUser } from './session';
import { downloadExport, type ExportRequest } from '../api/exports';
import { emailMatrix, fetchResults, fetchScoreHistory } from '../api/results';
import type { Results, ScoreHistoryEntry } from '../api/types';
import type { SharedFile } from '../services/types';
import { queryKeys } from '../stores/cache/queryKeys';

/** The published figures. `useLiveRound` keeps them current. */
export function useResults(roundId: string): UseQueryResult<Results> {
  const { client } = useAccount();
  return useQuery({
    queryKey: queryKeys.results(roundId),
    queryFn: () => fetchResults(client, roundId),
  });
}

export function useScoreHistory(
  reviewId: string,
  riskId: string,
): UseQueryResult<ScoreHistoryEntry[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: queryKeys.scoreHistory(reviewId, riskId),
    queryFn: () => fetchScoreHistory(client, reviewId, riskId),
  });
}

/** Confirms with a notice, also if the user has left the screen meanwhile. */
export function useEmailMatrix(roundId: string): Mutation {
  const { client } = useAccount();
  const user = useCurrentUser();
  const { showNotice } = useNotices();
  return useMutation({
    mutationFn: () => emailMatrix(client, roundId),
    onSuccess: () => showNotice(`Matrix sent to ${user?.email}`),
  });
}

export function useDownloadExport(): Mutation<ExportRequest, SharedFile> {
  const { client } = useAccount();
  return useMutation({ mutationFn: (request) => downloadExport(client, request) });
}
