import { resolveDuplicateRisk } from './duplicateRisks';
import { mergeDeck, mergeResponses } from './merge';
import { getFinalResponses, getRoundPayloads, type Batch } from './pendingWrites';
import type { QueueContext } from './queueContext';
import { ApiError } from '../../api/errors';
import { deleteResponse, saveResponses, submitResponses } from '../../api/responses';
import { addRisk } from '../../api/rounds';
import type { Risk } from '../../api/types';
import { queryKeys } from '../cache/queryKeys';
import { applyServerChange, invalidateKeys } from '../cache/queryUpdates';
import { patchReviewSummary, refreshReviewAndResults, storeRound } from '../cache/reviewUpdates';

/** The batch leaves the queue only once the stored cache holds it, so no card can reappear. */
async function acknowledgeBatch(
  { queryClient, persister, queue }: QueueContext,
  batch: Batch,
): Promise<void> {
  const { type, roundId } = batch[0].payload;
  const payloads = getRoundPayloads(batch, roundId);
  const responsesKey = queryKeys.responses(roundId);

  if (type === 'addRisk') {
    await applyServerChange(queryClient, queryKeys.deck(roundId), (deck) =>
      mergeDeck(deck, payloads),
    );
  } else {
    await applyServerChange(queryClient, responsesKey, (saved) => mergeResponses(saved, payloads));
  }
  await persister.save();
  queue.dequeue(batch);

  // Only the server holds the submitted copy, and so knows which responses differ from it.
  if (queryClient.getQueryData(responsesKey)?.hasUnsubmittedChanges) {
    void invalidateKeys(queryClient, [responsesKey]);
  }
}

async function sendRisk(context: QueueContext, batch: Batch, risk: Risk): Promise<void> {
  const { roundId } = batch[0].payload;
  try {
    await addRisk(context.client, roundId, risk);
  } catch (error) {
    if (!(error instanceof ApiError) || !error.existingRiskId) throw error;
    const { existingRiskId } = error;
    await resolveDuplicateRisk(context, { roundId, riskId: risk.id, existingRiskId });
    context.notices.showInfo(`“${risk.title}” was already in this review, so it appears once.`);
    return;
  }
  await acknowledgeBatch(context, batch);
}

async function sendSubmit(context: QueueContext, batch: Batch): Promise<void> {
  const { client, queryClient } = context;
  const round = await submitResponses(client, batch[0].payload.roundId);
  storeRound(queryClient, round);
  patchReviewSummary(queryClient, round.reviewId, (summary) => ({ ...summary, isSubmitted: true }));
  await acknowledgeBatch(context, batch);
  refreshReviewAndResults(queryClient, round);
  void invalidateKeys(queryClient, [queryKeys.reviews()]);
}

/** Sends one batch and moves it from the queue to the cache. On failure it stays in the queue. */
export async function sendBatch(context: QueueContext, batch: Batch): Promise<void> {
  const [{ payload }] = batch;
  const { roundId } = payload;

  switch (payload.type) {
    case 'saveResponse': {
      const responses = getFinalResponses(getRoundPayloads(batch, roundId));
      await saveResponses(context.client, roundId, responses);
      return acknowledgeBatch(context, batch);
    }
    case 'deleteResponse':
      await deleteResponse(context.client, roundId, payload.riskId);
      return acknowledgeBatch(context, batch);
    case 'addRisk':
      return sendRisk(context, batch, payload.risk);
    case 'submit':
      return sendSubmit(context, batch);
  }
}
