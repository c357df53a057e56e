import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, typography } from '../../../theme';
import { AppText } from '../../Common/AppText';
import { Card } from '../../Common/Card';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 60;

interface RatingHistogramProps {
  name: string;
  mean: number;
  /** The scale's word for the risk's matrix cell, such as "Likely". */
  levelLabel: string | undefined;
  /** How many people chose each rating from 1 to 5. Undefined when the server withholds it. */
  counts: readonly number[] | undefined;
}

export function RatingHistogram({
  name,
  mean,
  levelLabel,
  counts,
}: RatingHistogramProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View accessible role="heading" aria-label={`${name}, average ${mean}, ${levelLabel}`}>
        <View style={styles.header}>
          <AppText variant="secondary" color="secondaryText">
            {name}
          </AppText>
          <AppText variant="bodyStrong">{mean.toFixed(2)}</AppText>
        </View>
        <AppText variant="secondaryStrong">{levelLabel}</AppText>
      </View>
      {counts && <HistogramBars name={name} counts={counts} />}
    </Card>
  );
}

function HistogramBars({
  name,
  counts,
}: {
  name: string;
  counts: readonly number[];
}): ReactElement {
  const maxCount = Math.max(...counts);
  const countDescriptions = counts.flatMap((count, index) =>
    count > 0 ? `${count} chose ${index + 1}` : [],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${name} ratings: ${countDescriptions.join(', ')}`}
      style={styles.bars}
    >
      {counts.map((count, index) => (
        <View key={index} style={styles.column}>
          <AppText variant="caption" align="center" allowFontScaling={false} style={styles.count}>
            {count > 0 && count}
          </AppText>
          <View
            style={[
              styles.bar,
              count === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT) },
            ]}
          />
          <AppText variant="caption" color="secondaryText" align="center" allowFontScaling={false}>
            {index + 1}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1, gap: 2 },
  // A three-digit count is wider than its bar on a small screen.
  count: { minHeight: typography.caption.lineHeight, marginHorizontal: -spacing.xs },
  bar: { borderRadius: radii.badge, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.panel },
});
