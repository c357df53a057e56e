import { focusManager, onlineManager, type QueryKey } from '@tanstack/react-query';

import type { ApiError } from '../../api/errors';
import { queryKeys } from '../cache/queryKeys';
import { getCachedReviews } from '../cache/reviewUpdates';
import { getRetryDelayMs } from '../scheduling';
import { getNextBatch, type Batch } from './pendingWrites';
import type { QueueContext } from './queueContext';
import { applyRefusal, isRefusal, isRoundRefusal } from './refusals';
import { sendBatch } from './sendBatch';

/** Sends the queue in order, one request at a time. Returns the function that stops it. */
export function startFlusher(context: QueueContext): () => void {
  const { queue, queryClient } = context;
  let isRunning = true;
  let isFlushing = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // The writes of a refused batch are sent singly, to find the ones at fault.
  let unbatchedWriteIds = new Set<string>();

  function selectBatch(): Batch | undefined {
    const batch = getNextBatch(queue.getState().writes);
    return batch && unbatchedWriteIds.has(batch[0].id) ? [batch[0]] : batch;
  }

  function handleRefusal(batch: Batch, error: ApiError): void {
    if (batch.length > 1 && !isRoundRefusal(error)) {
      unbatchedWriteIds = new Set(batch.map(({ id }) => id));
      return;
    }

    const { roundId } = batch[0].payload;
    const review = getCachedReviews(queryClient).find(({ rounds }) =>
      rounds.some(({ id }) => id === roundId),
    );
    queue.setState((state) => applyRefusal(state, { batch, error, reviewTitle: review?.title }));

    // The phone accepted a write that the server did not, so its copy of the round is out of date.
    const outdatedKeys: QueryKey[] = [queryKeys.responses(roundId), queryKeys.reviews()];
    if (review) outdatedKeys.push(queryKeys.review(review.id));
    for (const queryKey of outdatedKeys) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }

  async function sendAllBatches(): Promise<void> {
    while (isRunning) {
      // With the queue saved before each request, a restart replays at most that one request.
      await queue.syncStorage();
      const batch = selectBatch();
      if (!batch || !isRunning) return;
      try {
        await sendBatch(context, batch);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        handleRefusal(batch, error);
      }
      failureCount = 0;
    }
  }

  async function flushQueue(): Promise<void> {
    if (isFlushing || !isRunning || queue.getState().writes.length === 0) return;
    clearTimeout(retryTimer);
    isFlushing = true;
    try {
      await sendAllBatches();
    } catch {
      failureCount += 1;
      if (isRunning) retryTimer = setTimeout(flushQueue, getRetryDelayMs(failureCount));
    }
    isFlushing = false;
    flushUnlessBackingOff();
  }

  function flushUnlessBackingOff(): void {
    if (failureCount === 0) void flushQueue();
  }

  function resumeIfAvailable(isAvailable: boolean): void {
    if (isAvailable) void flushQueue();
  }

  const unsubscribeFunctions = [
    queue.subscribe(flushUnlessBackingOff),
    onlineManager.subscribe(resumeIfAvailable),
    focusManager.subscribe(resumeIfAvailable),
  ];
  void flushQueue();

  return () => {
    isRunning = false;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
