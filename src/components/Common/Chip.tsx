import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing } from '../../theme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A chip with an icon opens something, so it is a button rather than a checkbox. */
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, onPress, trailingIcon }: ChipProps): ReactElement {
  const labelColor = isSelected ? 'onFill' : 'secondaryText';
  const maxWidth = useWindowDimensions().width - 2 * spacing.lg;

  return (
    <Touchable
      role={trailingIcon ? 'button' : 'checkbox'}
      aria-checked={trailingIcon ? undefined : isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected, { maxWidth }]}>
        <AppText
          variant="secondaryStrong"
          color={labelColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={labelColor} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls from one edge of the screen to the other. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.rowContent}
      style={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.panel,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
