import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsOffline } from '../../hooks/connectivity';
import { usePendingResponseCount } from '../../hooks/pendingWrites';
import { colors, maxFontScales, spacing } from '../../theme';
import { formatCount } from '../../utils/text';

export function OfflineStrip(): ReactElement | null {
  const isOffline = useIsOffline();
  const pendingResponseCount = usePendingResponseCount();
  if (!isOffline) return null;

  const message =
    pendingResponseCount > 0
      ? `Offline · ${formatCount(pendingResponseCount, 'answer')} saved on this phone`
      : 'Offline';

  return (
    <View style={styles.strip}>
      <Icon name="wifi-off" size={14} color="onFill" />
      <AppText
        variant="badge"
        color="onFill"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 30,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.offline,
  },
  message: { flexShrink: 1 },
});
