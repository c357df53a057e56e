import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { bandColors, radii, spacing } from '../../../theme';
import { BAND_LABELS, BANDS } from '../../../utils/scales';
import { AppText } from '../../Common/AppText';
import type { RiskEntry } from '../riskEntries';

/** Each band's colour, name and number of risks. */
export function MatrixLegend({ entries }: { entries: readonly RiskEntry[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {BANDS.map((band) => (
        <View key={band} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: bandColors[band] }]} />
          <AppText variant="caption" color="softText">
            {BAND_LABELS[band]}{' '}
            <AppText variant="badge">
              {entries.filter(({ ranking }) => ranking?.band === band).length}
            </AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 9, height: 9, borderRadius: radii.round },
});
