import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl, type RefreshHandler } from './useRefreshControl';
import { spacing } from '../../theme';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
}

/** A screen's padded body, for lists that can be long. */
export function ScreenList<Item>({ onRefresh, ...listProps }: ScreenListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList scrolls to hide an item inserted at the top, such as a new review.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
      {...listProps}
    />
  );
}
