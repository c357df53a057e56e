import { noop } from '@tanstack/react-query';

import { createThrottledHandler } from './throttle';
import { readRoundStream, type StreamOptions } from '../../api/roundStream';
import type { Results, Round } from '../../api/types';
import type { Clients } from '../cache/offlineQueries';
import { prefetchReview } from '../cache/prefetch';
import { queryKeys } from '../cache/queryKeys';
import { replaceQueryData } from '../cache/queryUpdates';
import {
  refreshReview,
  refreshReviewAndResults,
  storeRound,
  type RoundIds,
} from '../cache/reviewUpdates';
import { applyJitter, createSerialTask, getRetryDelayMs } from '../scheduling';

const POLL_INTERVAL_MS = 15_000;
// Every member's phone gets each event, so the delay before a refresh grows with the team:
// half a second for up to 10 members, 5–10 s for 200.
const MIN_REFRESH_DELAY_MS = 500;
const REFRESH_DELAY_PER_MEMBER_MS = 50;
// A large team can submit faster than a phone renders: with 200 members, it renders twice a second.
const UPDATE_INTERVAL_PER_MEMBER_MS = 2.5;

export type ConnectionStatus = 'connecting' | 'live' | 'polling';

export interface RoundConnectionOptions extends Clients {
  streamOptions: StreamOptions;
  round: RoundIds;
}

/** Keeps a round's cached data current, by stream or else by polling. Returns the stop function. */
export function startRoundConnection(
  { client, queryClient, streamOptions, round }: RoundConnectionOptions,
  onStatusChange: (status: ConnectionStatus) => void,
): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  let failureCount = 0;
  /** The open stream's last `progress` event. Undefined while no stream is delivering. */
  let streamedRound: Round | undefined;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  const runRefresh = createSerialTask(async () => {
    const roundAtStart = streamedRound;
    await refreshReview(queryClient, round);
    // An event that arrived meanwhile may be newer than the response that has just replaced it.
    if (streamedRound && streamedRound !== roundAtStart) storeRound(queryClient, streamedRound);
    // A changed or new deck that is not on screen is still needed if the signal drops.
    await prefetchReview({ client, queryClient }, round.reviewId).catch(noop);
  });

  function getMemberCount(): number {
    const review = queryClient.getQueryData(queryKeys.review(round.reviewId));
    return review?.currentRound.memberCount ?? 0;
  }

  const throttleOptions = {
    getIntervalMs: () => getMemberCount() * UPDATE_INTERVAL_PER_MEMBER_MS,
    signal,
  };
  const storeProgress = createThrottledHandler((updatedRound: Round) => {
    storeRound(queryClient, updatedRound);
  }, throttleOptions);
  const storeResults = createThrottledHandler((results: Results) => {
    void replaceQueryData(queryClient, queryKeys.results(round.id), results);
  }, throttleOptions);

  function scheduleRefresh(): void {
    const delayMs = Math.max(MIN_REFRESH_DELAY_MS, getMemberCount() * REFRESH_DELAY_PER_MEMBER_MS);
    refreshTimer ??= setTimeout(() => {
      refreshTimer = undefined;
      void runRefresh();
    }, applyJitter(delayMs));
  }

  function onProgress(updatedRound: Round): void {
    if (signal.aborted) return;
    failureCount = 0;
    streamedRound = updatedRound;
    onStatusChange('live');
    storeProgress(updatedRound);
    scheduleRefresh();
  }

  async function connect(): Promise<void> {
    // An ended stream and a failed one are handled alike.
    await readRoundStream(streamOptions, {
      roundId: round.id,
      signal,
      onProgress,
      onResults: storeResults,
    }).catch(noop);
    streamedRound = undefined;
    if (signal.aborted) return;

    failureCount += 1;
    onStatusChange('polling');
    // An ordinary request reveals the cause: no connection, lost access or an ended session.
    if (failureCount === 1) scheduleRefresh();
    reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
  }

  const pollTimer = setInterval(() => {
    if (!streamedRound) refreshReviewAndResults(queryClient, round);
  }, POLL_INTERVAL_MS);
  void connect();

  return () => {
    abortController.abort();
    clearInterval(pollTimer);
    clearTimeout(refreshTimer);
    clearTimeout(reconnectTimer);
  };
}
