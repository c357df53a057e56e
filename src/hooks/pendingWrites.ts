import { useStore } from 'zustand';

import { useAccount } from './dataLayer';
import { countPendingResponses, isRoundSubmit } from '../stores/queue/pendingWrites';

/** The number of cards whose answer is not yet sent. */
export function usePendingResponseCount(): number {
  return useStore(useAccount().queue, ({ writes }) => countPendingResponses(writes));
}

/** Whether signing out would discard anything: an answer, an undo, an added risk or a Submit. */
export function useHasPendingWrites(): boolean {
  return useStore(useAccount().queue, ({ writes }) => writes.length > 0);
}

export function useIsSubmitQueued(roundId: string): boolean {
  return useStore(useAccount().queue, ({ writes }) =>
    writes.some((write) => isRoundSubmit(write, roundId)),
  );
}
