import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { Notice } from '../notices';
import { createSerialTask } from '../scheduling';
import { getCardKey, type PendingWrite, type WritePayload } from './pendingWrites';

// Unsent writes exist nowhere else, so a new version must migrate the older key's content.
const QUEUE_FORMAT_VERSION = 1;

/** At about 280 bytes a write, this keeps the stored value under Android's 2 MB. */
export const MAX_PENDING_WRITE_COUNT = 5000;

export interface QueueState {
  /** Oldest first. */
  writes: PendingWrite[];
  /** Writes refused with `round_closed`, kept so that the user can still read them. */
  refusedPayloads: WritePayload[];
  refusalNotices: Notice[];
}

export interface QueueStore extends StoreApi<QueueState> {
  /** Maps the id of an added risk that proved a duplicate to the risk that took its responses. */
  movedRiskIds: Map<string, string>;
  /** Appends all of `payloads`, or returns false and appends none if they do not fit. */
  enqueue: (payloads: WritePayload[]) => boolean;
  dequeue: (writes: PendingWrite[]) => void;
  dismissRefusal: (noticeId: string) => void;
  /** Restores the stored state unless already restored, then saves the current one. Never rejects. */
  syncStorage: () => Promise<void>;
  clear: () => Promise<void>;
}

const EMPTY_STATE: QueueState = { writes: [], refusedPayloads: [], refusalNotices: [] };

export function createQueueStore(userId: string, onStorageError: () => void): QueueStore {
  const storageKey = `riskdeck:queue:v${QUEUE_FORMAT_VERSION}:${userId}`;
  const store = createStore<QueueState>(() => EMPTY_STATE);
  let savedState = EMPTY_STATE;
  let isRestored = false;
  let isCleared = false;

  async function restoreState(): Promise<void> {
    const json = await AsyncStorage.getItem(storageKey);
    isRestored = true;
    if (json === null) return;

    const stored: QueueState = JSON.parse(json);
    store.setState((state) => ({
      writes: [...stored.writes, ...state.writes],
      refusedPayloads: [...stored.refusedPayloads, ...state.refusedPayloads],
      refusalNotices: [...stored.refusalNotices, ...state.refusalNotices],
    }));
  }

  async function saveState(): Promise<void> {
    if (isCleared) return AsyncStorage.removeItem(storageKey);
    // After a failed read, writing first would overwrite the unread queue.
    if (!isRestored) await restoreState();

    const state = store.getState();
    if (state === savedState) return;
    await AsyncStorage.setItem(storageKey, JSON.stringify(state));
    savedState = state;
  }

  const syncStorage = createSerialTask(() => saveState().catch(onStorageError));
  store.subscribe(syncStorage);

  function enqueue(payloads: WritePayload[]): boolean {
    const { writes, refusedPayloads } = store.getState();
    if (writes.length + payloads.length > MAX_PENDING_WRITE_COUNT) return false;

    const createdAt = new Date().toISOString();
    const cardKeys = new Set(payloads.map(getCardKey));
    store.setState({
      writes: [...writes, ...payloads.map((payload) => ({ id: randomUUID(), payload, createdAt }))],
      refusedPayloads: refusedPayloads.filter((payload) => !cardKeys.has(getCardKey(payload))),
    });
    return true;
  }

  function dequeue(sentWrites: PendingWrite[]): void {
    const sentIds = new Set(sentWrites.map(({ id }) => id));
    store.setState(({ writes }) => ({ writes: writes.filter(({ id }) => !sentIds.has(id)) }));
  }

  function dismissRefusal(noticeId: string): void {
    store.setState(({ refusalNotices }) => ({
      refusalNotices: refusalNotices.filter(({ id }) => id !== noticeId),
    }));
  }

  function clear(): Promise<void> {
    isCleared = true;
    return syncStorage();
  }

  return {
    ...store,
    movedRiskIds: new Map(),
    enqueue,
    dequeue,
    dismissRefusal,
    syncStorage,
    clear,
  };
}
