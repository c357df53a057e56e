import type { Risk, RiskResponse } from '../../api/types';
import { MAX_RISK_COUNT } from '../../config/limits';

export type WritePayload = { roundId: string } & (
  | { type: 'saveResponse'; response: RiskResponse }
  | { type: 'deleteResponse'; riskId: string }
  | { type: 'addRisk'; risk: Risk }
  | { type: 'submit' }
);

export interface PendingWrite {
  id: string;
  payload: WritePayload;
  createdAt: string;
}

/** The writes of one request: neighbouring responses of one round, or any single write. */
export type Batch = [PendingWrite, ...PendingWrite[]];

export function getRiskId(payload: WritePayload): string | undefined {
  switch (payload.type) {
    case 'saveResponse':
      return payload.response.riskId;
    case 'deleteResponse':
      return payload.riskId;
    case 'addRisk':
      return payload.risk.id;
    case 'submit':
      return undefined;
  }
}

/** Identifies the card that `payload` is about. A risk keeps its id across rounds. */
export function getCardKey(payload: WritePayload): string {
  return `${payload.roundId}/${getRiskId(payload)}`;
}

export function isRoundSubmit({ payload }: PendingWrite, roundId: string): boolean {
  return payload.type === 'submit' && payload.roundId === roundId;
}

export function getRoundPayloads(writes: PendingWrite[], roundId: string): WritePayload[] {
  return writes.map(({ payload }) => payload).filter((payload) => payload.roundId === roundId);
}

export function getNextBatch(writes: PendingWrite[]): Batch | undefined {
  const [firstWrite, ...laterWrites] = writes.slice(0, MAX_RISK_COUNT);
  if (!firstWrite) return undefined;

  const batch: Batch = [firstWrite];
  if (firstWrite.payload.type !== 'saveResponse') return batch;
  for (const write of laterWrites) {
    const { type, roundId } = write.payload;
    if (type !== 'saveResponse' || roundId !== firstWrite.payload.roundId) break;
    batch.push(write);
  }
  return batch;
}

/** Returns the last response to each card, except those that were undone. */
export function getFinalResponses(payloads: WritePayload[]): RiskResponse[] {
  const responses = new Map<string, RiskResponse>();
  for (const payload of payloads) {
    if (payload.type === 'saveResponse') responses.set(getCardKey(payload), payload.response);
    if (payload.type === 'deleteResponse') responses.delete(getCardKey(payload));
  }
  return [...responses.values()];
}

// Every mounted screen asks for the count after every swipe.
const pendingResponseCounts = new WeakMap<PendingWrite[], number>();

export function countPendingResponses(writes: PendingWrite[]): number {
  const count =
    pendingResponseCounts.get(writes) ??
    getFinalResponses(writes.map(({ payload }) => payload)).length;
  pendingResponseCounts.set(writes, count);
  return count;
}
