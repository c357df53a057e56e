import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii, sizes } from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({ label, value, total }: ProgressBarProps): ReactElement {
  const percent = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.progressBarHeight,
    borderRadius: radii.round,
    backgroundColor: colors.panel,
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.primary },
});
