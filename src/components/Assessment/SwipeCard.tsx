import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CardFace } from './CardFace';
import { CardSurface } from './CardSurface';
import { getCategoryAppearance } from './categoryAppearance';
import { createHintAnimation } from './SwipeHint';
import { SwipeStamp } from './SwipeStamp';
import { useSwipeGesture, type SwipeGestureOptions } from './useSwipeGesture';

/** The tilt at one deck width from the centre. */
const TILT_DEGREES = 18;

interface SwipeCardProps extends SwipeGestureOptions {
  hasHint: boolean;
}

export const SwipeCard = memo(function SwipeCard(props: SwipeCardProps): ReactElement {
  const { risk, stackIndex, direction, deckWidth, hasHint } = props;
  const { gesture, translateX, translateY } = useSwipeGesture(props);
  const isTopCard = stackIndex === 0;

  const shouldAnimateHint = hasHint && isTopCard && direction === undefined;
  useEffect(() => {
    if (shouldAnimateHint) translateX.set(createHintAnimation());
  }, [shouldAnimateHint, translateX]);

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { rotate: `${(translateX.get() / deckWidth) * TILT_DEGREES}deg` },
    ],
  }));

  return (
    <Animated.View testID={isTopCard ? 'top-card' : undefined} style={[styles.card, motionStyle]}>
      <CardSurface isTopCard={isTopCard} gesture={gesture} hasHint={hasHint}>
        <CardFace
          {...getCategoryAppearance(risk.category)}
          category={risk.category}
          title={risk.title}
          description={risk.description}
        />
      </CardSurface>
      <SwipeStamp direction="right" translateX={translateX} deckWidth={deckWidth} />
      <SwipeStamp direction="left" translateX={translateX} deckWidth={deckWidth} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
});
