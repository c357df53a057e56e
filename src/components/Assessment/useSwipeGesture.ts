import { useCallback, useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { playSelectionHaptic } from './haptics';
import type { StackCard } from './stackCards';
import {
  getCommittedDirection,
  getDirectionSign,
  getSwipeProgress,
  type SwipeDirection,
} from './swipe';
import type { SwipeHandler } from './useCardStack';

const EXIT_WIDTH_RATIO = 1.3;
const EXIT_SPRING = { mass: 1, stiffness: 120, damping: 22, overshootClamping: true };
const RETURN_SPRING = { mass: 1, stiffness: 240, damping: 25 };
// A drag that moves this far vertically before it activates belongs to the card's scroll view.
const ACTIVATION_OFFSET_X = 8;
const FAILURE_OFFSET_Y = 20;
const VERTICAL_FOLLOW_RATIO = 0.4;

export interface SwipeGestureOptions extends StackCard {
  deckWidth: number;
  /** The top card's progress towards a commit, from 0 to 1. The cards behind it rise with it. */
  dragProgress: SharedValue<number>;
  onSwipe: SwipeHandler;
}

interface SwipeGesture {
  gesture: PanGesture;
  translateX: SharedValue<number>;
  translateY: SharedValue<number>;
}

/** Moves one card on the UI thread: with the finger, off screen once answered, and back on undo. */
export function useSwipeGesture(options: SwipeGestureOptions): SwipeGesture {
  const { risk, stackIndex, direction, deckWidth, dragProgress, onSwipe } = options;
  const isTopCard = stackIndex === 0;
  const exitDistance = deckWidth * EXIT_WIDTH_RATIO;
  const offscreenX = direction ? getDirectionSign(direction) * exitDistance : 0;
  const restingX = stackIndex === undefined ? offscreenX : 0;

  const translateX = useSharedValue(offscreenX);
  const translateY = useSharedValue(0);
  // A button can answer the card during a drag, whose callbacks then need the new value.
  const latestRestingX = useSharedValue(restingX);

  const animateCard = useCallback(
    (targetX: number, velocity: number) => {
      'worklet';
      const spring = targetX === 0 ? RETURN_SPRING : EXIT_SPRING;
      translateX.set(withSpring(targetX, { ...spring, velocity }));
      if (targetX === 0) translateY.set(withSpring(0, spring));
    },
    [translateX, translateY],
  );

  useEffect(() => {
    latestRestingX.set(restingX);
    animateCard(restingX, 0);
  }, [restingX, latestRestingX, animateCard]);

  const gesture = useMemo(() => {
    function cancelSwipe(): void {
      'worklet';
      dragProgress.set(0);
      animateCard(latestRestingX.get(), 0);
    }

    function reportSwipe(committedDirection: SwipeDirection): void {
      if (!onSwipe({ risk, direction: committedDirection })) scheduleOnUI(cancelSwipe);
    }

    return Gesture.Pan()
      .withTestId(`swipe-${risk.id}`)
      .enabled(isTopCard)
      .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
      .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
      .onChange(({ changeX, changeY, translationX }) => {
        translateX.set(translateX.get() + changeX);
        translateY.set(translateY.get() + changeY * VERTICAL_FOLLOW_RATIO);

        const progress = getSwipeProgress(Math.abs(translationX), deckWidth);
        if (progress === 1 && dragProgress.get() < 1) scheduleOnRN(playSelectionHaptic);
        dragProgress.set(progress);
      })
      .onEnd(({ translationX, velocityX }, isReleased) => {
        const committedDirection = getCommittedDirection(translationX, velocityX, deckWidth);
        if (!isReleased || !committedDirection) return cancelSwipe();

        dragProgress.set(1);
        animateCard(getDirectionSign(committedDirection) * exitDistance, velocityX);
        scheduleOnRN(reportSwipe, committedDirection);
      });
  }, [
    risk,
    isTopCard,
    deckWidth,
    exitDistance,
    onSwipe,
    animateCard,
    dragProgress,
    latestRestingX,
    translateX,
    translateY,
  ]);

  return { gesture, translateX, translateY };
}
