import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { colors, maxFontScales, radii, sizes, spacing, type ColorName } from '../../theme';

const LABEL_COLORS = {
  primary: 'onFill',
  outline: 'link',
  text: 'link',
  destructive: 'text',
  destructiveText: 'error',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  maxFontScale?: keyof typeof maxFontScales;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  maxFontScale = 'content',
  style,
}: ButtonProps): ReactElement {
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isLoading && styles.loading, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} size={19} color={labelColor} />}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={maxFontScales[maxFontScale]}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.link },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  destructive: { backgroundColor: colors.destructive },
  destructiveText: { minHeight: sizes.touchTarget },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
