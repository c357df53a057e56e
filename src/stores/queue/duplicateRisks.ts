import { mergeResponses } from './merge';
import { getRiskId, getRoundPayloads, type PendingWrite } from './pendingWrites';
import type { QueueContext } from './queueContext';
import { fetchOwnResponses } from '../../api/responses';
import { fetchDeck } from '../../api/rounds';
import { queryKeys } from '../cache/queryKeys';
import { replaceQueryData } from '../cache/queryUpdates';

interface DuplicateRisk {
  roundId: string;
  riskId: string;
  existingRiskId: string;
}

function redirectWrite(
  write: PendingWrite,
  { riskId, existingRiskId }: DuplicateRisk,
): PendingWrite {
  const { payload } = write;
  if (getRiskId(payload) !== riskId) return write;

  switch (payload.type) {
    case 'saveResponse': {
      const response = { ...payload.response, riskId: existingRiskId };
      return { ...write, payload: { ...payload, response } };
    }
    case 'deleteResponse':
      return { ...write, payload: { ...payload, riskId: existingRiskId } };
    default:
      return write;
  }
}

/** Drops a queued risk, and moves its response to the existing risk unless that has one already. */
export async function resolveDuplicateRisk(
  { client, queryClient, persister, queue }: QueueContext,
  duplicate: DuplicateRisk,
): Promise<void> {
  const { roundId, riskId, existingRiskId } = duplicate;
  // The cache lacked the existing risk, or the phone's own duplicate check would have found it.
  const deck = await fetchDeck(client, roundId);
  const savedResponses = await fetchOwnResponses(client, roundId);
  await replaceQueryData(queryClient, queryKeys.responses(roundId), savedResponses);
  await replaceQueryData(queryClient, queryKeys.deck(roundId), deck);

  let { writes } = queue.getState();
  const { responses } = mergeResponses(savedResponses, getRoundPayloads(writes, roundId));
  if (!responses.some((response) => response.riskId === existingRiskId)) {
    writes = writes.map((write) => redirectWrite(write, duplicate));
    queue.movedRiskIds.set(riskId, existingRiskId);
  }
  queue.setState({ writes: writes.filter(({ payload }) => getRiskId(payload) !== riskId) });
  await persister.save();
}
