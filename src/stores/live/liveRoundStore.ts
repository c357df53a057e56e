import { createStore, type StoreApi } from 'zustand';

import {
  startRoundConnection,
  type ConnectionStatus,
  type RoundConnectionOptions,
} from './roundConnection';

/** Shares one round's connection between screens. Its state is the connection's status. */
export interface LiveRoundStore extends StoreApi<ConnectionStatus> {
  /** Keeps the connection open until every returned release function has been called. */
  retainConnection: () => () => void;
}

export function createLiveRoundStore(options: RoundConnectionOptions): LiveRoundStore {
  const store = createStore<ConnectionStatus>(() => 'connecting');
  let referenceCount = 0;
  let stopConnection: (() => void) | undefined;

  function releaseConnection(): void {
    referenceCount -= 1;
    if (referenceCount > 0) return;
    stopConnection?.();
    store.setState('connecting');
  }

  function retainConnection(): () => void {
    referenceCount += 1;
    if (referenceCount === 1) stopConnection = startRoundConnection(options, store.setState);
    return releaseConnection;
  }

  return { ...store, retainConnection };
}
