import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';
import { usePaperMotionTheme } from './usePaperMotionTheme';
import { useCurrentNotice } from '../../hooks/notices';
import { colors, radii, sizes, spacing } from '../../theme';

const DURATIONS_MS = { info: 3000, error: 7000, refusal: Number.POSITIVE_INFINITY };
const FOOTER_HEIGHT = sizes.control + spacing.xl;

/** Shows the current notice above the footer, or above the keyboard while that is open. */
export function NoticeSnackbar(): ReactElement | null {
  const { notice, dismissNotice } = useCurrentNotice();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const theme = usePaperMotionTheme();
  useAnnouncement(notice?.message);
  if (!notice) return null;

  const isInfo = notice.kind === 'info';
  return (
    <Snackbar
      key={notice.id}
      visible
      theme={theme}
      duration={DURATIONS_MS[notice.kind]}
      onDismiss={dismissNotice}
      accessibilityLiveRegion="none"
      wrapperStyle={{ bottom: Math.max(keyboardHeight, FOOTER_HEIGHT) }}
      contentStyle={styles.content}
      style={styles.snackbar}
    >
      <View role="status" style={styles.row}>
        <Icon
          name={isInfo ? 'check-circle' : 'alert-circle'}
          color={isInfo ? 'raisedCard' : 'destructive'}
        />
        <AppText variant="secondaryStrong" color="onFill" style={styles.message}>
          {notice.message}
        </AppText>
        <IconButton icon="x" label="Dismiss" size={18} color="onFill" onPress={dismissNotice} />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  content: { marginHorizontal: 0, marginVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
