import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { GradientFill } from '../Common/GradientFill';
import { Icon } from '../Common/Icon';

/** Fades out the last visible line of a card whose text continues below it. */
export function OverflowIndicator(): ReactElement {
  return (
    <View testID="overflow-indicator" style={styles.indicator}>
      <GradientFill
        startColor={colors.raisedCard}
        startOpacity={0}
        endColor={colors.raisedCard}
        endPoint={{ x: 0, y: 0.6 }}
      />
      <View style={styles.pill}>
        <Icon name="chevron-down" size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', justifyContent: 'flex-end', height: 44 },
  pill: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
