import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTypeAndCadence, REVIEW_TYPES } from './reviewLabels';
import type { ReviewSummary } from '../../api/types';
import { colors, spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Cover } from '../Common/Cover';
import { Icon } from '../Common/Icon';

/** The top of a Home card, in the colour of the review's type. An archived review has no colour. */
export function ReviewCover({ review }: { review: ReviewSummary }): ReactElement {
  const { icon, gradient } = REVIEW_TYPES[review.type];
  const label = formatTypeAndCadence(review);

  if (review.status === 'archived') {
    return (
      <View style={[styles.cover, styles.archived]}>
        <Icon name="archive" size={16} color="secondaryText" />
        <AppText variant="secondaryStrong" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <Cover gradient={gradient} style={[styles.cover, styles.active]}>
      <Icon name={icon} size={22} />
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  active: { paddingTop: spacing.xl + spacing.md },
  archived: { paddingVertical: spacing.md, backgroundColor: colors.panel },
  label: { flex: 1 },
});
