import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from './dataLayer';
import { useDeviceServices } from './deviceServices';
import type { Mutation } from './mutation';
import { downloadExport, type ExportRequest } from '../api/exports';
import { emailMatrix, fetchResults, fetchScoreHistory } from '../api/results';
import type { Results, ScoreHistoryEntry } from '../api/types';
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

export function useEmailMatrix(roundId: string): Mutation {
  const { client } = useAccount();
  return useMutation({ mutationFn: () => emailMatrix(client, roundId) });
}

/** Downloads the image, report or register, and opens the phone's share sheet with it. */
export function useShareExport(): Mutation<ExportRequest> {
  const { client } = useAccount();
  const { shareFile } = useDeviceServices();
  return useMutation({
    mutationFn: async (request) => shareFile(await downloadExport(client, request)),
  });
}
