import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { spacing } from '../../theme';

interface ErrorTextProps {
  message: string | undefined;
}

export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" style={styles.error}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={16} color="error" />
      </View>
      <AppText variant="secondary" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
