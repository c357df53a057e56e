import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getDirectionSign, getSwipeProgress, type SwipeDirection } from './swipe';
import { colors, maxFontScales, radii, spacing } from '../../theme';
import { AppText } from '../Common/AppText';

const TILT_DEGREES = 6;

interface SwipeStampProps {
  direction: SwipeDirection;
  translateX: SharedValue<number>;
  deckWidth: number;
}

/** Names the answer, fading in as the card moves in `direction`. */
export function SwipeStamp({ direction, translateX, deckWidth }: SwipeStampProps): ReactElement {
  const isRelevant = direction === 'right';
  const sign = getDirectionSign(direction);

  const fadeStyle = useAnimatedStyle(() => {
    const progress = getSwipeProgress(translateX.get() * sign, deckWidth);
    return {
      opacity: interpolate(progress, [0.2, 0.55], [0, 1], 'clamp'),
      transform: [
        { rotate: `${-sign * TILT_DEGREES}deg` },
        { scale: interpolate(progress, [0, 1], [1.2, 1]) },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID={`stamp-${direction}`}
      style={[styles.stamp, isRelevant ? styles.relevant : styles.notRelevant, fadeStyle]}
    >
      <AppText
        variant="heading"
        color={isRelevant ? 'onFill' : 'text'}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {isRelevant ? 'RELEVANT' : 'NOT RELEVANT'}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
  // Each stamp sits on the edge that stays on screen longest.
  relevant: { left: spacing.lg, backgroundColor: colors.text },
  notRelevant: { right: spacing.lg, backgroundColor: colors.panel },
  label: { letterSpacing: 1.5 },
});
