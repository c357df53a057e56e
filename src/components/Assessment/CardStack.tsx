import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { DeckEndCard } from './DeckEndCard';
import { STACK_SIZE, type StackCard } from './stackCards';
import { LAYER_OFFSET, StackLayer } from './StackLayer';
import { SwipeCard } from './SwipeCard';
import type { SwipeHandler } from './useCardStack';
import type { Assessment } from '../../hooks/assessment';
import { spacing } from '../../theme';

interface CardStackProps {
  assessment: Assessment;
  cards: StackCard[];
  onSwipe: SwipeHandler;
  onAddRisk: () => void;
}

/** A card keeps its key, and so its views, from the back of the stack until it is off screen. */
export function CardStack({ assessment, cards, onSwipe, onAddRisk }: CardStackProps): ReactElement {
  const [deckWidth, setDeckWidth] = useState(useWindowDimensions().width);
  const dragProgress = useSharedValue(0);
  const remainingCount = assessment.remainingRisks.length;

  const topRiskId = cards.find(({ stackIndex }) => stackIndex === 0)?.risk.id;
  useEffect(() => dragProgress.set(0), [topRiskId, dragProgress]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report a width of 0.
    if (layout.width > 0) setDeckWidth(layout.width);
  }

  return (
    <View onLayout={handleLayout} style={styles.deck}>
      <View style={styles.stack}>
        {remainingCount < STACK_SIZE && (
          <StackLayer stackIndex={remainingCount} dragProgress={dragProgress}>
            <DeckEndCard isTopCard={remainingCount === 0} onAddRisk={onAddRisk} />
          </StackLayer>
        )}
        {cards.map((card) => (
          <StackLayer key={card.risk.id} stackIndex={card.stackIndex} dragProgress={dragProgress}>
            <SwipeCard
              {...card}
              deckWidth={deckWidth}
              dragProgress={dragProgress}
              hasHint={card.risk.id === assessment.risks[0]?.id}
              onSwipe={onSwipe}
            />
          </StackLayer>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A dragged card passes over the buttons below it.
  deck: { flex: 1, zIndex: 1 },
  stack: { flex: 1, marginHorizontal: spacing.lg, marginBottom: LAYER_OFFSET * 2 },
});
