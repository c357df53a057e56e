import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { SCORE_CHART_HEIGHT, ScoreChart } from './ScoreChart';
import { useScoreHistory } from '../../../hooks/results';
import { colors, spacing } from '../../../theme';
import { AppText } from '../../Common/AppText';
import { Card } from '../../Common/Card';
import { RetryCallout } from '../../Common/RetryCallout';

interface ScoreHistoryProps {
  reviewId: string;
  riskId: string;
  roundNumber: number;
}

export function ScoreHistory({
  reviewId,
  riskId,
  roundNumber,
}: ScoreHistoryProps): ReactElement | null {
  const { data: history, error, refetch } = useScoreHistory(reviewId, riskId);
  const chartWidth = useWindowDimensions().width - 2 * (spacing.lg + spacing.md);

  if (!history && error) {
    return <RetryCallout title="Score by round didn’t load" onRetry={refetch} />;
  }
  if (history?.every(({ score }) => score === null)) return null;

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="secondary" color="secondaryText">
        Score by round
      </AppText>
      {history ? (
        <ScoreChart history={history} selectedRoundNumber={roundNumber} width={chartWidth} />
      ) : (
        <ActivityIndicator aria-label="Loading scores" color={colors.link} style={styles.spinner} />
      )}
      {history?.length === 1 && (
        <AppText variant="caption" color="secondaryText" align="center">
          A trend appears once another round scores it.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  spinner: { height: SCORE_CHART_HEIGHT },
});
