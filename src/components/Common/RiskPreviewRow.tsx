import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { ImportedRisk } from '../../api/types';
import { spacing } from '../../theme';

/** A risk in full, read-only. */
export function RiskPreviewRow({ risk }: { risk: ImportedRisk }): ReactElement {
  return (
    <View accessible style={styles.row}>
      {risk.category !== '' && (
        <AppText variant="badge" color="link">
          {risk.category}
        </AppText>
      )}
      <AppText variant="bodyStrong">{risk.title}</AppText>
      {risk.description !== '' && (
        <AppText variant="secondary" color="secondaryText">
          {risk.description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
