import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { spacing } from '../../theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="secondary" color="secondaryText">
        {label}
      </AppText>
      {children}
      <ErrorText message={error} />
      {!error && Boolean(hint) && (
        <AppText variant="secondary" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
