import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl, type RefreshHandler } from './useRefreshControl';
import { sizes, spacing } from '../../theme';

// Room between the focused input and the keyboard, for the input's error and a button.
const KEYBOARD_OFFSET = sizes.control * 2 + spacing.xl;

interface ScreenScrollViewProps extends PropsWithChildren {
  onRefresh?: RefreshHandler;
}

/** A screen's padded body. It spaces its children and keeps inputs clear of the keyboard. */
export function ScreenScrollView({ onRefresh, children }: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      // In the default mode, Android cannot scroll a form that fits the screen out from under the
      // keyboard. This mode appends a spacer, whose gap serves as the bottom padding.
      mode="layout"
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
