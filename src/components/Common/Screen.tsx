import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from './ButtonRow';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OfflineStrip } from './OfflineStrip';
import { SlowRequestSpinner } from './SlowRequestSpinner';
import { colors, spacing } from '../../theme';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** A `ScreenFooter`. */
  footer?: ReactNode;
  /** The open `Sheet`, if any. The rest of the screen is hidden from screen readers meanwhile. */
  sheet?: ReactNode;
}

/** The frame of every screen: safe areas, header, offline strip, slow-request spinner, footer. */
export function Screen({ header, footer, sheet, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasSheet = Boolean(sheet);

  return (
    <View style={styles.screen}>
      <View aria-hidden={hasSheet} collapsable={false} style={styles.fill}>
        <View style={[styles.header, { paddingTop: insets.top }]}>{header}</View>
        <OfflineStrip />
        <View style={styles.fill}>
          {children}
          <SlowRequestSpinner />
        </View>
        <DoubleTapGuard isCovered={!isFocused || hasSheet}>{footer}</DoubleTapGuard>
      </View>
      {sheet}
    </View>
  );
}

/** A bar of buttons above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.screen },
  fill: { flex: 1 },
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.panel,
  },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.panel,
  },
});
