import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { colors, sizes, spacing } from '../../theme';

// Like the system's navigation bar buttons, these barely grow, so that the title keeps its room.
const MAX_FONT_SCALE = 1.15;

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isLoading?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  isPrimary = true,
  isLoading = false,
}: HeaderButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, isLoading && styles.loading]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.link} />
      ) : (
        <AppText
          variant={isPrimary ? 'bodyStrong' : 'body'}
          color={isPrimary ? 'link' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  loading: { opacity: 1 },
});
