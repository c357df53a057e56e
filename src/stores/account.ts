import { createApiClient, type ApiClientOptions } from '../api/client';
import { getErrorMessage } from '../api/errors';
import type { StreamOptions } from '../api/roundStream';
import type { SignInResult } from '../api/types';
import { createAssessmentStore, type AssessmentStore } from './assessment/assessmentStore';
import { createCachePersister } from './cache/persister';
import { startPrefetching } from './cache/prefetch';
import { createQueryClient } from './cache/queryClient';
import type { RoundIds } from './cache/reviewUpdates';
import { createLiveRoundStore, type LiveRoundStore } from './live/liveRoundStore';
import type { NoticeStore } from './notices';
import { startFlusher } from './queue/flusher';
import type { QueueContext } from './queue/queueContext';
import { createQueueStore } from './queue/queueStore';

const QUEUE_STORAGE_MESSAGE =
  'Your answers could not be saved on this phone. Free up some space, and keep Riskdeck open until they are sent.';
const CACHE_STORAGE_MESSAGE =
  'Your reviews could not be saved for offline use. Free up some space on this phone.';

export type ServerOptions = Pick<ApiClientOptions, 'apiUrl' | 'adapter'> &
  Pick<StreamOptions, 'fetchStream'>;

/**
 * Everything that belongs to one session: its client, cache and queue. Nothing is shared with the
 * next session, so a late reply or a queued write cannot cross to another account.
 */
export interface Account extends QueueContext {
  getAssessmentStore: (round: RoundIds) => AssessmentStore;
  getLiveRoundStore: (round: RoundIds) => LiveRoundStore;
  /** Restores the queue and the cache, then starts saving, sending and prefetching. */
  start: () => Promise<void>;
  /** Aborts all requests and background work permanently. The stored queue and cache remain. */
  stop: () => void;
}

interface AccountOptions {
  server: ServerOptions;
  notices: NoticeStore;
  /** Null gives an account that is never started, for the sign-in requests. */
  session: SignInResult | null;
  onUnauthorized?: () => void;
}

function memoizeByRound<Store>(create: (round: RoundIds) => Store): (round: RoundIds) => Store {
  const stores = new Map<string, Store>();
  return (round) => {
    const store = stores.get(round.id) ?? create(round);
    stores.set(round.id, store);
    return store;
  };
}

export function createAccount({
  server,
  notices,
  session,
  onUnauthorized,
}: AccountOptions): Account {
  const abortController = new AbortController();
  const { signal } = abortController;
  const token = session?.token;
  const userId = session?.user.id ?? 'anonymous';
  let isCacheErrorShown = false;

  function showError(message: string): void {
    if (!signal.aborted) notices.showError(message);
  }

  // A full disk fails every save, and the cache holds no unsent answers, so one notice is enough.
  function showCacheError(): void {
    if (!isCacheErrorShown) showError(CACHE_STORAGE_MESSAGE);
    isCacheErrorShown = true;
  }

  const client = createApiClient({ ...server, token, signal, onUnauthorized });
  const queryClient = createQueryClient((error) => showError(getErrorMessage(error)));
  const queue = createQueueStore(userId, () => showError(QUEUE_STORAGE_MESSAGE));
  const persister = createCachePersister(queryClient, userId, showCacheError);
  const context = { client, queryClient, queue, persister, notices };
  const streamOptions = { ...server, token };

  async function start(): Promise<void> {
    await Promise.all([queue.syncStorage(), persister.restore()]);
    if (signal.aborted) return;
    for (const stopTask of [persister.start(), startPrefetching(context), startFlusher(context)]) {
      signal.addEventListener('abort', stopTask);
    }
  }

  return {
    ...context,
    getAssessmentStore: memoizeByRound((round) => createAssessmentStore(context, round)),
    getLiveRoundStore: memoizeByRound((round) =>
      createLiveRoundStore({ client, queryClient, streamOptions, round }),
    ),
    start,
    stop: () => abortController.abort(),
  };
}
