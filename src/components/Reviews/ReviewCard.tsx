import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CueLabel } from './CueLabel';
import { ReviewCover } from './ReviewCover';
import { getReviewCue } from './reviewCues';
import { formatSubmittedCount, formatTypeAndCadence, ROUND_STATUS_LABELS } from './reviewLabels';
import { SplitRow } from './SplitRow';
import type { ReviewSummary } from '../../api/types';
import { useCachedAssessment } from '../../hooks/assessment';
import type { RootNavigation } from '../../navigation/types';
import { colors, radii, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { Badge } from '../Common/Badge';
import { Icon } from '../Common/Icon';
import { ProgressBar } from '../Common/ProgressBar';
import { Touchable } from '../Common/Touchable';

export function ReviewCard({ review }: { review: ReviewSummary }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { currentRound: round, assignedActionCount } = review;
  const cue = getReviewCue(review, useCachedAssessment(review.id, round.id));
  const statusLabel = review.status === 'archived' ? 'Archived' : ROUND_STATUS_LABELS[round.status];
  const roundLabel = `Round ${round.number}`;
  const progressLabel = `${statusLabel} · ${formatSubmittedCount(round)}`;
  const actionsLabel =
    assignedActionCount > 0 && `${formatCount(assignedActionCount, 'open action')} for you`;
  const labels = [review.title, formatTypeAndCadence(review), roundLabel, progressLabel];

  return (
    <Touchable
      aria-label={[...labels, cue?.label, actionsLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ReviewDetail', { reviewId: review.id })}
      style={styles.card}
    >
      <ReviewCover review={review} />
      <View style={styles.body}>
        <View style={styles.row}>
          <AppText variant="heading" numberOfLines={3} style={styles.fill}>
            {review.title}
          </AppText>
          <Badge label={roundLabel} />
        </View>
        {/* The key stops a recycled card's bar from animating from another review's value. */}
        <ProgressBar
          key={review.id}
          label="Submissions"
          value={round.submittedCount}
          total={round.memberCount}
        />
        <SplitRow>
          <AppText variant="secondary" color="secondaryText">
            {progressLabel}
          </AppText>
          {cue && <CueLabel cue={cue} />}
        </SplitRow>
      </View>
      {actionsLabel && (
        <View style={[styles.row, styles.actions]}>
          <Icon name="check-square" size={16} color="link" />
          <AppText variant="secondary" color="softText" style={styles.fill}>
            {actionsLabel}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  body: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  actions: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.screen,
  },
});
