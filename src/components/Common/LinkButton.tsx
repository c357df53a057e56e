import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../../theme';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** A small text action, for section headers and rows. */
export function LinkButton({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={16} color="link" />}
      <AppText variant="secondaryStrong" color="link" style={styles.label}>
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
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
