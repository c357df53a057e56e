import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, sizes } from '../../theme';

/** Replaces a small control, at the same size, while its request is pending. */
export function SavingSpinner(): ReactElement {
  return <ActivityIndicator aria-label="Saving" color={colors.link} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
