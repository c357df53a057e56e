import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from './AppText';
import { Pager } from './Pager';
import type { Round } from '../../api/types';

interface RoundSelectorProps extends PropsWithChildren {
  rounds: readonly Round[];
  selectedRound: Round;
  onSelect: (round: Round) => void;
}

/** A `Pager` for a review's rounds. `children` follow the round's number. */
export function RoundSelector({
  rounds,
  selectedRound,
  onSelect,
  children,
}: RoundSelectorProps): ReactElement {
  const previousRound = rounds.find((round) => round.number === selectedRound.number - 1);
  const nextRound = rounds.find((round) => round.number === selectedRound.number + 1);

  return (
    <Pager
      itemName="round"
      onPrevious={previousRound && (() => onSelect(previousRound))}
      onNext={nextRound && (() => onSelect(nextRound))}
    >
      <AppText variant="bodyStrong">Round {selectedRound.number}</AppText>
      {children}
    </Pager>
  );
}
