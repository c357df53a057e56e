import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors, radii, spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { ListRow } from '../Common/ListRow';

interface UnratedRowProps {
  title: string;
  /** The horizontal offset by which a blocked Submit shakes the row. */
  shakeOffset: SharedValue<number>;
  onPress: () => void;
}

export function UnratedRow({ title, shakeOffset, onPress }: UnratedRowProps): ReactElement {
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  return (
    <Animated.View style={[styles.row, shakeStyle]}>
      <ListRow
        title={title}
        subtitle="Needs a rating"
        subtitleColor="attention"
        trailing={
          <AppText variant="bodyStrong" color="link">
            Rate
          </AppText>
        }
        onPress={onPress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginTop: spacing.md,
    borderWidth: 2,
    borderColor: colors.attention,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
