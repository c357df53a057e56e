import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RatingHistogram } from './RatingHistogram';
import type { RiskResult } from '../../../api/types';
import { spacing } from '../../../theme';
import { IMPACT_LEVELS, LIKELIHOOD_LEVELS } from '../../../utils/scales';
import { Callout } from '../../Common/Callout';
import { ListGroup } from '../../Common/ListGroup';
import { ListRow } from '../../Common/ListRow';
import { ScoreBadge } from '../../Common/ScoreBadge';
import { useIsLargeText } from '../../Common/useIsLargeText';
import { describeMissingScore, describeTeamResult } from '../riskText';

/** The team's score, for comparison with the user's own. */
export function TeamScore({ result }: { result: RiskResult }): ReactElement | null {
  if (result.score === null || result.band === null) return null;

  return (
    <ListGroup>
      <ListRow
        title="Team score"
        subtitle={describeTeamResult(result)}
        trailing={<ScoreBadge score={result.score} band={result.band} />}
      />
    </ListGroup>
  );
}

interface TeamRatingsProps {
  result: RiskResult;
  isRoundOpen: boolean;
}

/** The team's means and histograms, or the reason why they are withheld. */
export function TeamRatings({ result, isRoundOpen }: TeamRatingsProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { meanLikelihood, meanImpact, cell, distribution } = result;
  if (meanLikelihood === null || meanImpact === null || cell === null) {
    return (
      <Callout
        icon="users"
        title={isRoundOpen ? 'No team score yet' : 'No team score'}
        message={describeMissingScore(result, isRoundOpen)}
      />
    );
  }

  return (
    <>
      <View style={[styles.histograms, !isLargeText && styles.sideBySide]}>
        <RatingHistogram
          name="Likelihood"
          mean={meanLikelihood}
          levelLabel={LIKELIHOOD_LEVELS[cell.likelihood - 1]?.label}
          counts={distribution?.likelihood}
        />
        <RatingHistogram
          name="Impact"
          mean={meanImpact}
          levelLabel={IMPACT_LEVELS[cell.impact - 1]?.label}
          counts={distribution?.impact}
        />
      </View>
      {result.isLowConsensus && (
        <Callout
          icon="message-circle"
          iconColor="attention"
          title="Worth discussing"
          message="Colleagues rated this risk very differently."
        />
      )}
      {!distribution && (
        <Callout
          icon="eye-off"
          title="Breakdown hidden"
          message="It needs 3 raters, to keep ratings private."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  histograms: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
});
