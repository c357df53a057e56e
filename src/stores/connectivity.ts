import NetInfo from '@react-native-community/netinfo';
import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { createApiClient, type ApiClientOptions } from '../api/client';
import { checkHealth } from '../api/health';

const PROBE_INTERVAL_MS = 3_000;

/**
 * Feeds TanStack Query's `onlineManager` and `focusManager`, which the whole data layer reads.
 * Only an answer from the server ends the offline state. Returns the function that stops it.
 */
export function startConnectivityMonitor(options: ApiClientOptions): () => void {
  const abortController = new AbortController();
  const client = createApiClient({ ...options, signal: abortController.signal });
  let activeProbeCount = 0;

  async function probeServer(): Promise<void> {
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    activeProbeCount += 1;
    // The client reports the outcome to onlineManager.
    await checkHealth(client).catch(noop);
    activeProbeCount -= 1;
  }

  function handleAppState(appState: AppStateStatus): void {
    // iOS reports "inactive" while the app is still visible, as under Control Centre.
    focusManager.setFocused(appState !== 'background');
    void probeServer();
  }

  // By default NetInfo polls a Google address, which says nothing about this app's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else void probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', handleAppState);
  const probeTimer = setInterval(() => {
    if (activeProbeCount === 0) void probeServer();
  }, PROBE_INTERVAL_MS);

  return () => {
    abortController.abort();
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
