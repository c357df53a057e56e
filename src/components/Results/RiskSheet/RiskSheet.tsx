import type { ReactElement } from 'react';

import type { Review, Risk, RiskResult, Round } from '../../../api/types';
import { RiskActions } from '../../Actions/RiskActions';
import { AppText } from '../../Common/AppText';
import { Sheet } from '../../Common/Sheet';
import { canRetireRisks } from '../../Reviews/permissions';
import type { RiskEntry } from '../riskEntries';
import { RetireRiskButton } from './RetireRiskButton';
import { RiskHeading } from './RiskHeading';
import { ScoreHistory } from './ScoreHistory';
import { TeamRatings, TeamScore } from './TeamRatings';

interface RiskSheetProps {
  review: Review;
  round: Round;
  /** The user's own rating shows only if this entry holds it: the Team tab may be on a projector. */
  entry: RiskEntry;
  risk: Risk | undefined;
  teamResult: RiskResult | undefined;
  onClose: () => void;
}

export function RiskSheet({
  review,
  round,
  entry,
  risk,
  teamResult,
  onClose,
}: RiskSheetProps): ReactElement {
  const { riskId, title } = entry;
  const isOwnEntry = entry.teamResult === null;
  const isRetired = review.retiredRiskIds.includes(riskId);
  const hasHistory = review.rounds.length > 1;

  return (
    <Sheet label={title} onClose={onClose}>
      <RiskHeading
        entry={entry}
        category={risk?.category}
        roundNumber={round.number}
        isRetired={isRetired}
      />
      {Boolean(risk?.description) && (
        <AppText variant="secondary" color="softText">
          {risk?.description}
        </AppText>
      )}
      {teamResult && (
        <>
          {isOwnEntry && <TeamScore result={teamResult} />}
          <TeamRatings result={teamResult} isRoundOpen={round.status === 'open'} />
          {hasHistory && (
            <ScoreHistory reviewId={review.id} riskId={riskId} roundNumber={round.number} />
          )}
        </>
      )}
      <RiskActions review={review} riskId={riskId} riskTitle={title} />
      {canRetireRisks(review) && (
        <RetireRiskButton reviewId={review.id} riskId={riskId} isRetired={isRetired} />
      )}
    </Sheet>
  );
}
