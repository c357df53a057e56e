// Only files in src/hooks call these hooks. Components never use the account or its client.

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { DeviceServices } from '../services/types';
import type { Account } from '../stores/account';
import type { NoticeStore } from '../stores/notices';
import type { SessionStore } from '../stores/session';

export interface DataLayer {
  services: DeviceServices;
  notices: NoticeStore;
  sessionStore: SessionStore;
}

export const DataLayerContext = createContext<DataLayer | null>(null);

export function useDataLayer(): DataLayer {
  const dataLayer = useContext(DataLayerContext);
  if (!dataLayer) throw new Error('Data hooks must be called inside DataProvider.');
  return dataLayer;
}

export function useAccount(): Account {
  return useStore(useDataLayer().sessionStore, (state) => state.account);
}
