import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RiskResult } from '../../../api/types';
import { spacing } from '../../../theme';
import { Callout } from '../../Common/Callout';
import { ListGroup } from '../../Common/ListGroup';
import { ListRow } from '../../Common/ListRow';
import { ScoreBadge } from '../../Common/ScoreBadge';
import { describeMissingScore, describeTeamResult } from '../riskText';
import { RatingHistogram } from './RatingHistogram';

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
  const { meanLikelihood, meanImpact, distribution } = result;
  if (meanLikelihood === null || meanImpact === null) {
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
      <View style={styles.histograms}>
        <RatingHistogram
          name="Likelihood"
          mean={meanLikelihood}
          counts={distribution?.likelihood}
        />
        <RatingHistogram name="Impact" mean={meanImpact} counts={distribution?.impact} />
      </View>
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
  histograms: { flexDirection: 'row', gap: spacing.md },
});
