import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radii, spacing } from '../../theme';
import { AppText } from '../Common/AppText';

interface ScaleRowProps {
  marker: string;
  /** The marker's fill. Without it, the marker is a dark tile. */
  markerColor?: string;
  label: string;
  definition: string;
}

export function ScaleRow({ marker, markerColor, label, definition }: ScaleRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={[styles.marker, { backgroundColor: markerColor ?? colors.panel }]}>
        <AppText
          variant="secondaryStrong"
          color={markerColor ? 'onFill' : 'text'}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {marker}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {definition}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
