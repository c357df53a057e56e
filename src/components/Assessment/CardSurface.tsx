import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';

export function CardSurface({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.surface}>{children}</View>;
}

interface CardScrollViewProps extends PropsWithChildren {
  isActive: boolean;
}

/** Scrolls a card's content, only when that overflows. */
export function CardScrollView({ isActive, children }: CardScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isActive) scrollViewRef.current?.flashScrollIndicators();
  }, [isActive]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={isActive ? 0 : -1}
      bounces={false}
      persistentScrollbar
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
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
});
