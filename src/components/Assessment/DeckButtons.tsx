import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwipeDirection } from './swipe';
import { colors, maxFontScales, radii, sizes, spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { useIsShortScreen } from '../Common/useIsShortScreen';

const ICON_SIZE_RATIO = 0.46;
const VARIANTS = {
  notRelevant: { label: 'Not relevant', icon: 'x', iconColor: 'text', scale: 1 },
  undo: { label: 'Undo', icon: 'rotate-ccw', iconColor: 'text', scale: 0.75 },
  relevant: { label: 'Relevant', icon: 'check', iconColor: 'onFill', scale: 1 },
} as const;

interface DeckButtonsProps {
  /** Omitted when no card remains, which hides the two answer buttons. */
  onAnswer: ((direction: SwipeDirection) => void) | undefined;
  /** Omitted when there is nothing to undo. */
  onUndo: (() => void) | undefined;
}

export function DeckButtons({ onAnswer, onUndo }: DeckButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {onAnswer && <DeckButton variant="notRelevant" onPress={() => onAnswer('left')} />}
      <DeckButton variant="undo" onPress={onUndo} />
      {onAnswer && <DeckButton variant="relevant" onPress={() => onAnswer('right')} />}
    </View>
  );
}

interface DeckButtonProps {
  variant: keyof typeof VARIANTS;
  onPress: (() => void) | undefined;
}

function DeckButton({ variant, onPress }: DeckButtonProps): ReactElement {
  const { label, icon, iconColor, scale } = VARIANTS[variant];
  const fullSize = useIsShortScreen() ? sizes.control : sizes.deckButton;
  const size = fullSize * scale;
  const sizeStyle = { width: size, height: size, marginVertical: (fullSize - size) / 2 };

  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.button, variant === 'undo' && styles.undoButton]}
    >
      <View style={[styles.disc, styles[variant], sizeStyle]}>
        <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={iconColor} />
      </View>
      <AppText
        variant="secondary"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  button: { alignItems: 'center', gap: spacing.xs, width: 120 },
  undoButton: { width: 80 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  notRelevant: { borderWidth: 1, borderColor: colors.inputBorder, backgroundColor: colors.panel },
  undo: { backgroundColor: colors.card },
  relevant: { backgroundColor: colors.primary },
});
