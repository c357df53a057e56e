import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { AppText } from './AppText';
import { Button } from './Button';
import { useModalOverlay } from './OverlayBackground';
import { colors, radii, spacing } from '../../theme';

const DIALOG_THEME = { colors: { backdrop: colors.backdrop } };
const MAX_WINDOW_HEIGHT_RATIO = 0.85;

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
  // Not a percentage: on iOS, Paper would apply it relative to the dialog's own height.
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  useModalOverlay(title);

  return (
    <Dialog
      visible
      theme={DIALOG_THEME}
      onDismiss={() => onAnswer(false)}
      style={[styles.dialog, { maxHeight }]}
    >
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
