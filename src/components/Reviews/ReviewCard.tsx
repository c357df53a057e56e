import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { HintLabel } from './HintLabel';
import { ReviewCover } from './ReviewCover';
import { getReviewHint } from './reviewHints';
import { formatSubmittedCount, formatTypeAndCadence, ROUND_STATUS_LABELS } from './reviewLabels';
import { SplitRow } from './SplitRow';
import type { ReviewSummary } from '../../api/types';
import { useCachedAssessment } from '../../hooks/assessment';
import type { RootNavigation } from '../../navigation/types';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { Badge } from '../Common/Badge';
import { Icon } from '../Common/Icon';
import { ProgressBar } from '../Common/ProgressBar';
import { Touchable } from '../Common/Touchable';

// With large text, the round's badge moves below the title to leave it this much room.
const MIN_TITLE_WIDTH = 128;

export function ReviewCard({ review }: { review: ReviewSummary }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { fontScale } = useWindowDimensions();
  const { currentRound: round, assignedActionCount } = review;
  const hint = getReviewHint(review, useCachedAssessment(review.id, round.id));
  const statusLabel = review.status === 'archived' ? 'Archived' : ROUND_STATUS_LABELS[round.status];
  const roundLabel = `Round ${round.number}`;
  const progressLabel = `${statusLabel} · ${formatSubmittedCount(round)}`;
  const actionsLabel = `${formatCount(assignedActionCount, 'open action')} for you`;
  const labels = [
    review.title,
    formatTypeAndCadence(review),
    roundLabel,
    progressLabel,
    hint?.label,
  ];

  function openScreen(routeName: 'ReviewDetail' | 'Actions'): void {
    // The search field stays mounted below the next screen, and could keep the keyboard open.
    Keyboard.dismiss();
    navigation.navigate(routeName, { reviewId: review.id });
  }

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={labels.filter(Boolean).join(', ')}
        onPress={() => openScreen('ReviewDetail')}
      >
        <ReviewCover review={review} />
        <View style={styles.body}>
          <SplitRow>
            <AppText
              variant="heading"
              style={[styles.fill, { minWidth: MIN_TITLE_WIDTH * fontScale }]}
            >
              {review.title}
            </AppText>
            <Badge label={roundLabel} />
          </SplitRow>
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
            {hint && <HintLabel hint={hint} />}
          </SplitRow>
        </View>
      </Touchable>
      {assignedActionCount > 0 && (
        <Touchable
          aria-label={`${actionsLabel} in ${review.title}`}
          onPress={() => openScreen('Actions')}
          style={styles.actions}
        >
          <Icon name="check-square" size={16} color="link" />
          <AppText variant="secondary" color="softText" style={styles.fill}>
            {actionsLabel}
          </AppText>
          <Icon name="chevron-right" size={18} color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  body: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  fill: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.screen,
  },
});
