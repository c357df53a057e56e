import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { spacing, type ColorName, type TextVariant } from '../../theme';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** A control beside the row. It sits outside the pressable area so screen readers reach it. */
  action?: ReactNode;
  /** Badges and labels on a line below the title, which then keeps the full width. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  subtitleColor = 'secondaryText',
  leading,
  trailing,
  hasChevron = false,
  onPress,
  action,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const contentStyle = [styles.content, Boolean(action) && styles.contentBesideAction];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
        {children && <View style={styles.details}>{children}</View>}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBesideAction: { paddingRight: 0 },
  text: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  action: { paddingRight: spacing.xs },
});
