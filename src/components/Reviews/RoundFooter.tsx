import type { ReactElement } from 'react';

import {
  getCloseConfirmation,
  getNextRoundConfirmation,
  getReopenConfirmation,
} from './confirmations';
import type { Review } from '../../api/types';
import { useCloseRound, useReopenRound, useStartNextRound } from '../../hooks/rounds';
import { PairedButton } from '../Common/PairedButton';
import { ScreenFooter } from '../Common/Screen';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';

/** The owner's controls for the current round of an active review. */
export function RoundFooter({ review }: { review: Review }): ReactElement {
  const round = review.currentRound;
  const closeRound = useConfirmedMutation(useCloseRound(round.id), getCloseConfirmation(round));
  const reopenRound = useConfirmedMutation(useReopenRound(round.id), getReopenConfirmation(round));
  const startNextRound = useConfirmedMutation(
    useStartNextRound(round),
    getNextRoundConfirmation(round),
  );
  const isOpen = round.status === 'open';
  const changeStatus = isOpen ? closeRound : reopenRound;

  return (
    <ScreenFooter>
      <PairedButton
        label={isOpen ? 'Close round' : 'Reopen round'}
        icon={isOpen ? 'lock' : 'unlock'}
        variant="text"
        isLoading={changeStatus.isPending}
        isDisabled={startNextRound.isPending}
        onPress={changeStatus.confirmAndMutate}
      />
      {review.cadence !== 'none' && (
        <PairedButton
          label="Start next round"
          icon="repeat"
          variant="text"
          isLoading={startNextRound.isPending}
          isDisabled={changeStatus.isPending}
          onPress={startNextRound.confirmAndMutate}
        />
      )}
    </ScreenFooter>
  );
}
