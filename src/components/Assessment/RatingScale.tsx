import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { colors, radii, sizes, spacing, typography } from '../../theme';
import type { ScaleLevel } from '../../utils/scales';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';

/** The screen width that five labels need side by side, at the default text size. */
const MIN_HORIZONTAL_WIDTH = 320;

interface RatingScaleProps {
  label: string;
  levels: readonly ScaleLevel[];
  value: number | null;
  onChange: (value: number) => void;
  /**
   * For definitions that are too long for a segment. The selected one is then shown below the
   * control, and this text until there is a selection.
   */
  definitionPlaceholder?: string;
}

/** A segmented control for one 1–5 scale. With large text its segments become rows. */
export function RatingScale({
  label,
  levels,
  value,
  onChange,
  definitionPlaceholder,
}: RatingScaleProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isHorizontal = width / fontScale >= MIN_HORIZONTAL_WIDTH;
  const hasInlineDefinitions = definitionPlaceholder === undefined;
  const selectedLevel = levels.find((level) => level.value === value);
  // Two lines are reserved, so that a longer definition does not move the controls.
  const definitionHeight = typography.secondary.lineHeight * fontScale * 2;

  return (
    <View style={styles.scale}>
      <AppText variant="bodyStrong">{label}</AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.control, isHorizontal && styles.horizontalControl]}
      >
        {levels.map((level) => {
          const isSelected = level === selectedLevel;
          const textColor = isSelected ? 'onFill' : 'secondaryText';
          return (
            <Touchable
              key={level.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${level.value}, ${level.label}, ${level.definition}`}
              onPress={() => {
                playSelectionHaptic();
                onChange(level.value);
              }}
              style={[
                styles.segment,
                isHorizontal ? styles.column : styles.row,
                isSelected && styles.selected,
              ]}
            >
              <AppText
                variant="heading"
                color={isSelected ? 'onFill' : 'text'}
                style={styles.levelValue}
              >
                {level.value}
              </AppText>
              <View style={styles.levelLabel}>
                <AppText
                  variant="caption"
                  color={textColor}
                  align={isHorizontal ? 'center' : undefined}
                  style={styles.levelText}
                >
                  {level.label}
                </AppText>
              </View>
              {hasInlineDefinitions && (
                <AppText variant="caption" color={textColor}>
                  {level.definition}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
      {!hasInlineDefinitions && (
        <AppText
          variant="secondary"
          color="secondaryText"
          style={[styles.definition, { minHeight: definitionHeight }]}
        >
          {selectedLevel?.definition ?? definitionPlaceholder}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.sm },
  control: { padding: spacing.xs, borderRadius: radii.control, backgroundColor: colors.panel },
  horizontalControl: { flexDirection: 'row' },
  segment: {
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.segment,
  },
  column: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.primary },
  levelValue: { fontVariant: ['tabular-nums'] },
  levelLabel: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  levelText: { letterSpacing: -0.3 },
  definition: { marginBottom: -spacing.sm },
});
