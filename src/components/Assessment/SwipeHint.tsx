import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { withDelay, withSequence, withTiming } from 'react-native-reanimated';

import { colors, maxFontScales, spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';

export const HINT_HEIGHT = 40;
const HINT_DELAY_MS = 600;
const HINT_STEP_DURATION_MS = 300;
const HINT_DISTANCE = 22;

/** Returns a `translateX` animation that moves a card to each side once. A drag interrupts it. */
export function createHintAnimation(): number {
  return withDelay(
    HINT_DELAY_MS,
    withSequence(
      withTiming(HINT_DISTANCE, { duration: HINT_STEP_DURATION_MS }),
      withTiming(-HINT_DISTANCE, { duration: HINT_STEP_DURATION_MS * 1.5 }),
      withTiming(0, { duration: HINT_STEP_DURATION_MS }),
    ),
  );
}

/** Hidden from screen readers, whose users answer with the buttons. */
export function SwipeHint(): ReactElement {
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="chevrons-left" size={18} color="link" />
      <AppText
        variant="secondary"
        color="softText"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.text}
      >
        Swipe left for no, right for yes
      </AppText>
      <Icon name="chevrons-right" size={18} color="link" />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HINT_HEIGHT,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.card,
    backgroundColor: colors.raisedCard,
  },
  text: { flex: 1 },
});
