import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DOT_SIZE, type DotStack } from './matrixLayout';
import { bandColors, colors, fonts, radii, sizes } from '../../../theme';
import { BAND_LABELS } from '../../../utils/scales';
import { AppText } from '../../Common/AppText';
import { Touchable } from '../../Common/Touchable';

const MOVE_ANIMATION = { duration: 500, easing: Easing.inOut(Easing.cubic) };
const MAX_FONT_SIZE = 13;
// The largest font size × character count that fits inside a dot.
const MAX_TOTAL_FONT_SIZE = 33;

interface MatrixDotProps {
  stack: DotStack;
  onPress: (riskIds: string[]) => void;
}

function getAccessibleName({ riskIds, topTitle, topRanking }: DotStack): string {
  return riskIds.length > 1
    ? `Stack of ${riskIds.length} risks, from rank ${topRanking.rank}`
    : `Dot ${topRanking.rank}, ${topTitle}, ${BAND_LABELS[topRanking.band]}`;
}

export function MatrixDot({ stack, onPress }: MatrixDotProps): ReactElement {
  const { x, y, riskIds, topRanking, lastBand } = stack;
  const isStack = riskIds.length > 1;
  const label = isStack ? `×${riskIds.length}` : String(topRanking.rank);
  const fontSize = Math.min(MAX_FONT_SIZE, MAX_TOTAL_FONT_SIZE / label.length);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, MOVE_ANIMATION) },
      { translateY: withTiming(y, MOVE_ANIMATION) },
    ],
  }));

  return (
    <Animated.View
      testID="matrix-dot"
      entering={FadeIn}
      pointerEvents="box-none"
      style={[styles.frame, positionStyle]}
    >
      <Touchable
        aria-label={getAccessibleName(stack)}
        onPress={() => onPress(riskIds)}
        style={styles.button}
      >
        {isStack && (
          <View style={[styles.dot, styles.rearDot, { backgroundColor: bandColors[lastBand] }]} />
        )}
        <View style={[styles.dot, { backgroundColor: bandColors[topRanking.band] }]}>
          <AppText
            variant="badge"
            color="onFill"
            allowFontScaling={false}
            style={[styles.label, { fontSize }]}
          >
            {label}
          </AppText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

/**
 * Extends a dot to a full touch target. These lie beneath all the dots, so that a tap on a dot
 * never goes to its neighbour, as it would with `hitSlop`.
 */
export function MatrixDotHitArea({ stack, onPress }: MatrixDotProps): ReactElement {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress(stack.riskIds)}
      style={[styles.frame, { left: stack.x, top: stack.y }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
  },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.panel,
    borderRadius: radii.round,
  },
  rearDot: { position: 'absolute', top: 5, right: 4 },
  label: { fontFamily: fonts.bold, letterSpacing: -0.3 },
});
