// TanStack's persisters rewrite the whole cache on each change, or skip `setQueryData`, and have no
// size limit. This one stores each query under its own key, and writes only those that changed.

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { createSerialTask } from '../scheduling';
import { createChunkedStorage } from './chunkedStorage';
import { selectQueriesToStore } from './storageBudget';

const CACHE_KEY_PREFIX = 'riskdeck:cache:';
// Increase it when a cached response changes shape. Entries of other versions are discarded.
const CACHE_FORMAT_VERSION = 1;
const SAVE_DELAY_MS = 300;

interface CacheEntry {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  isInvalidated: boolean;
}

export interface CachePersister {
  restore: () => Promise<void>;
  /** Saves shortly after each change. Returns the function that stops all saving. */
  start: () => () => void;
  /** Resolves once the cache's present content is in storage, or the failure is reported. */
  save: () => Promise<void>;
  clear: () => Promise<void>;
}

function createEntry({ queryKey, state }: Query): CacheEntry {
  const { data, dataUpdatedAt, isInvalidated } = state;
  return { queryKey, data, updatedAt: dataUpdatedAt, isInvalidated };
}

async function removeKeys(predicate: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(predicate);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function createCachePersister(
  queryClient: QueryClient,
  userId: string,
  onStorageError: () => void,
): CachePersister {
  const keyPrefix = `${CACHE_KEY_PREFIX}v${CACHE_FORMAT_VERSION}:${userId}:`;
  const storage = createChunkedStorage(keyPrefix);
  const storedEntries = new Map<string, CacheEntry>();
  let isRunning = false;

  async function removeEntry(queryHash: string): Promise<void> {
    await storage.removeValue(queryHash);
    storedEntries.delete(queryHash);
  }

  async function writeEntry(queryHash: string, entry: CacheEntry): Promise<void> {
    try {
      await storage.writeValue(queryHash, JSON.stringify(entry));
      storedEntries.set(queryHash, entry);
    } catch {
      onStorageError();
      // After a restart, the older copy would bring back cards that were answered since.
      await removeEntry(queryHash);
    }
  }

  async function writeChanges(): Promise<void> {
    if (!isRunning) return;
    const entries = new Map(
      selectQueriesToStore(queryClient).map((query) => [query.queryHash, createEntry(query)]),
    );
    for (const queryHash of [...storedEntries.keys()]) {
      if (!entries.has(queryHash)) await removeEntry(queryHash);
    }
    for (const [queryHash, entry] of entries) {
      if (!shallow(entry, storedEntries.get(queryHash))) await writeEntry(queryHash, entry);
    }
  }

  async function readEntries(): Promise<void> {
    // The storage budget allows for one cache, so other accounts and versions are removed.
    await removeKeys((key) => key.startsWith(CACHE_KEY_PREFIX) && !key.startsWith(keyPrefix));

    for (const [queryHash, json] of await storage.readAll()) {
      try {
        const entry: CacheEntry = JSON.parse(json);
        const { queryKey, data, updatedAt, isInvalidated } = entry;
        queryClient.setQueryData(queryKey, data, { updatedAt });
        if (isInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
        storedEntries.set(queryHash, entry);
      } catch {
        // An interrupted write left invalid JSON. The server has the data.
        await removeEntry(queryHash);
      }
    }
  }

  const save = createSerialTask(() => writeChanges().catch(onStorageError));

  function start(): () => void {
    isRunning = true;
    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type !== 'updated' && type !== 'removed') return;
      saveTimer ??= setTimeout(() => {
        saveTimer = undefined;
        void save();
      }, SAVE_DELAY_MS);
    });

    return () => {
      isRunning = false;
      clearTimeout(saveTimer);
      unsubscribe();
    };
  }

  async function clear(): Promise<void> {
    // A save in progress would write its entries back.
    await save();
    await removeKeys((key) => key.startsWith(keyPrefix)).catch(onStorageError);
  }

  return { restore: () => readEntries().catch(onStorageError), start, save, clear };
}
