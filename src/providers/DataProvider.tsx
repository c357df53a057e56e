import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DataLayerContext, type DataLayer } from '../hooks/dataLayer';
import type { DeviceServices } from '../services/types';
import type { ServerOptions } from '../stores/account';
import { startConnectivityMonitor } from '../stores/connectivity';
import { createNoticeStore } from '../stores/notices';
import { createSessionStore } from '../stores/session';

interface DataProviderProps extends ServerOptions {
  services: DeviceServices;
  children: ReactNode;
}

function createDataLayer(services: DeviceServices, server: ServerOptions): DataLayer {
  const notices = createNoticeStore();
  const sessionStore = createSessionStore(services, server, notices);
  return { services, notices, sessionStore };
}

/**
 * Wires the data layer once, from its first props, and renders `children` when the session, queue
 * and cache are restored. `children` stay mounted across sign-in and sign-out. A query stays bound
 * to the cache that it mounted with, so only the signed-in screens may use query hooks.
 */
export function DataProvider({
  services,
  children,
  ...serverProps
}: DataProviderProps): ReactElement | null {
  const [server] = useState(serverProps);
  const [dataLayer] = useState(() => createDataLayer(services, server));
  const { isRestored, account } = useStore(dataLayer.sessionStore);

  useEffect(() => startConnectivityMonitor(server), [server]);
  useEffect(() => dataLayer.sessionStore.start(), [dataLayer]);

  if (!isRestored) return null;
  return (
    <DataLayerContext value={dataLayer}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </DataLayerContext>
  );
}
