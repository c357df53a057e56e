import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { bandColors, colors, maxFontScales, radii, spacing, type ColorName } from '../../theme';

const LABEL_COLORS = {
  neutral: 'text',
  success: 'onFill',
  attention: 'onFill',
  attentionOutline: 'attention',
  extreme: 'onFill',
  offline: 'onFill',
} satisfies Record<string, ColorName>;

type BadgeTone = keyof typeof LABEL_COLORS;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={12} color={LABEL_COLORS[tone]} />}
      <AppText
        variant="badge"
        color={LABEL_COLORS[tone]}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  neutral: { backgroundColor: colors.panel },
  success: { backgroundColor: colors.success },
  attention: { backgroundColor: colors.attention },
  attentionOutline: { borderColor: colors.attention },
  extreme: { backgroundColor: bandColors.extreme },
  offline: { backgroundColor: colors.offline },
  label: { flexShrink: 1 },
});
