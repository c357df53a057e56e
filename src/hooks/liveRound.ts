import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsInForeground, useIsOffline } from './connectivity';
import { useAccount } from './dataLayer';
import type { ConnectionStatus } from '../stores/live/roundConnection';

export type LiveStatus = ConnectionStatus | 'offline';

/**
 * Keeps the review, its actions and the round's deck and results current while the calling screen
 * is focused. Changes to the review are announced on its current round only.
 */
export function useLiveRound(reviewId: string, roundId: string): LiveStatus {
  const liveRoundStore = useAccount().getLiveRoundStore({ id: roundId, reviewId });
  const connectionStatus = useStore(liveRoundStore);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOffline = useIsOffline();
  const shouldConnect = isFocused && isInForeground && !isOffline;

  useEffect(() => {
    if (shouldConnect) return liveRoundStore.retainConnection();
  }, [liveRoundStore, shouldConnect]);

  return isOffline ? 'offline' : connectionStatus;
}
