import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';

interface StackedRowProps extends PropsWithChildren {
  leading: ReactNode;
  title: string;
  titleVariant?: 'bodyStrong' | 'secondaryStrong';
  onPress?: () => void;
  /** A control beside the row. It sits outside the pressable area so screen readers reach it. */
  action?: ReactNode;
}

/** A list row whose title has the full width. `children` are its status, on the line below. */
export function StackedRow({
  leading,
  title,
  titleVariant = 'bodyStrong',
  onPress,
  action,
  children,
}: StackedRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        <View style={styles.status}>{children}</View>
      </View>
    </>
  );

  return (
    <View style={[styles.row, { paddingRight: action ? spacing.xs : spacing.lg }]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action}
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
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
