import { ApiError, type ApiErrorCode } from '../../api/errors';
import { createNotice } from '../notices';
import { getCardKey, isRoundSubmit, type Batch, type PendingWrite } from './pendingWrites';
import type { QueueState } from './queueStore';

// Refused payloads share the queue's storage key, so their number is bounded too.
const MAX_REFUSED_PAYLOAD_COUNT = 2000;

const TEMPORARY_ERROR_CODES: ApiErrorCode[] = ['no_connection', 'unauthorized'];
const CLOSED_ERROR_CODES: ApiErrorCode[] = ['round_closed', 'review_archived'];

/** Whether the server gave a final answer, so that sending the write again is pointless. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || TEMPORARY_ERROR_CODES.includes(error.errorCode)) return false;
  return error.status !== null && error.status !== 429 && error.status < 500;
}

/** Whether `error` is about the round, and so applies to every response of a batch. */
export function isRoundRefusal({ errorCode }: ApiError): boolean {
  return errorCode === 'not_found' || CLOSED_ERROR_CODES.includes(errorCode);
}

function describeConsequence([{ payload }]: Batch, reviewName: string): string {
  switch (payload.type) {
    case 'addRisk':
      return `“${payload.risk.title}” was not added to ${reviewName}.`;
    case 'submit':
      return `Your answers in ${reviewName} were not submitted.`;
    default:
      return `Some of your answers in ${reviewName} were not saved.`;
  }
}

interface Refusal {
  batch: Batch;
  error: ApiError;
  reviewTitle: string | undefined;
}

/** Removes the batch, the writes that depend on it and its round's Submit, and adds a notice. */
export function applyRefusal(
  state: QueueState,
  { batch, error, reviewTitle }: Refusal,
): QueueState {
  const [{ payload }] = batch;
  const batchIds = new Set(batch.map(({ id }) => id));

  function isRefused(write: PendingWrite): boolean {
    if (payload.type === 'addRisk') return getCardKey(write.payload) === getCardKey(payload);
    return batchIds.has(write.id);
  }

  const otherWrites = state.writes.filter((write) => !isRefused(write));
  const writes = otherWrites.filter((write) => !isRoundSubmit(write, payload.roundId));
  const shouldRetainPayloads =
    CLOSED_ERROR_CODES.includes(error.errorCode) && payload.type !== 'submit';
  const retainedPayloads = shouldRetainPayloads
    ? state.writes.filter(isRefused).map((write) => write.payload)
    : [];

  const reason = error.message.replace(/\.?$/, '.');
  const consequence = describeConsequence(batch, reviewTitle ? `“${reviewTitle}”` : 'a review');
  const cancellation = writes.length < otherWrites.length ? ' Your submission was cancelled.' : '';
  const message = `${reason} ${consequence}${cancellation}`;
  const isReported = state.refusalNotices.some((notice) => notice.message.startsWith(message));

  return {
    writes,
    refusedPayloads: [...state.refusedPayloads, ...retainedPayloads].slice(
      -MAX_REFUSED_PAYLOAD_COUNT,
    ),
    refusalNotices: isReported
      ? state.refusalNotices
      : [...state.refusalNotices, createNotice('refusal', message)],
  };
}
