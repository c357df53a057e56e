import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import { STACK_SIZE } from './stackCards';
import { colors, radii } from '../../theme';

/** How far each card shows below the one in front of it. */
export const LAYER_OFFSET = 8;
const LAYER_SCALE_STEP = 0.06;
const RISE_SPRING = { mass: 1, stiffness: 320, damping: 36 };

interface StackLayerProps extends PropsWithChildren {
  /** As in `StackCard`. */
  stackIndex: number | undefined;
  dragProgress: SharedValue<number>;
}

/** Shows a card at its depth in the stack. Only the top layer takes touches or is read aloud. */
export function StackLayer({ stackIndex, dragProgress, children }: StackLayerProps): ReactElement {
  const isTopLayer = stackIndex === 0;

  // A commit lowers stackIndex by 1 and resets dragProgress from 1, so the target does not move.
  const depth = useDerivedValue(() =>
    withSpring(Math.max(0, (stackIndex ?? 0) - dragProgress.get()), RISE_SPRING),
  );
  const depthStyle = useAnimatedStyle(() => ({
    opacity: interpolate(depth.get(), [STACK_SIZE - 2, STACK_SIZE - 1], [1, 0], 'clamp'),
    transform: [
      { translateY: depth.get() * LAYER_OFFSET },
      { scale: 1 - depth.get() * LAYER_SCALE_STEP },
    ],
  }));
  const overlayStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, depth.get()) }));

  return (
    <Animated.View
      aria-hidden={!isTopLayer}
      style={[styles.layer, !isTopLayer && styles.inactive, depthStyle]}
    >
      {children}
      <Animated.View style={[styles.overlay, overlayStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'bottom' },
  inactive: { pointerEvents: 'none' },
  overlay: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});
