import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { AppText } from './AppText';
import { Button } from './Button';
import { colors, radii, spacing } from '../../theme';

const DIALOG_THEME = { colors: { backdrop: colors.backdrop } };

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmationDialogProps): ReactElement {
  return (
    <Dialog visible theme={DIALOG_THEME} onDismiss={() => onAnswer(false)} style={styles.dialog}>
      <ScrollView role="alertdialog" aria-modal aria-label={title} style={styles.scrollView}>
        <View style={styles.content}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
            style={styles.confirmButton}
          />
          <Button label={cancelLabel} variant="text" onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    borderWidth: 1,
    borderColor: colors.raisedCard,
    borderRadius: radii.sheet,
    backgroundColor: colors.screen,
  },
  // Paper gives a dialog's first child a top margin.
  scrollView: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  confirmButton: { marginTop: spacing.md },
});
