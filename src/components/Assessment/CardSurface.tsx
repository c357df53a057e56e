import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { OverflowIndicator } from './OverflowIndicator';
import { HINT_HEIGHT, SwipeHint } from './SwipeHint';
import { useScrollOverflow } from './useScrollOverflow';
import { colors, radii } from '../../theme';

interface CardSurfaceProps extends PropsWithChildren {
  isTopCard: boolean;
  /** Omitted for a card that cannot be swiped. */
  gesture?: PanGesture;
  hasHint?: boolean;
}

/** A card's frame. Its content scrolls only when it overflows. */
export function CardSurface({
  isTopCard,
  gesture,
  hasHint = false,
  children,
}: CardSurfaceProps): ReactElement {
  const { hasContentBelow, scrollViewProps } = useScrollOverflow();

  const scrollView = (
    <ScrollView
      tabIndex={isTopCard ? 0 : -1}
      bounces={false}
      contentContainerStyle={[styles.content, hasHint && styles.contentAboveHint]}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );

  return (
    <View style={styles.surface}>
      {gesture ? (
        <GestureDetector gesture={gesture} touchAction="pan-y">
          {scrollView}
        </GestureDetector>
      ) : (
        scrollView
      )}
      <View style={styles.overlay}>
        {hasContentBelow && <OverflowIndicator />}
        {hasHint && <SwipeHint />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.raisedCard,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  content: { flexGrow: 1 },
  contentAboveHint: { paddingBottom: HINT_HEIGHT },
  // Touches pass through, so a drag can start on the hint too.
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
