import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { RiskBand } from '../../api/types';
import { bandColors, maxFontScales, radii, sizes, spacing } from '../../theme';
import { BAND_LABELS } from '../../utils/scales';

interface ScoreBadgeProps {
  score: number;
  band: RiskBand;
}

/** A score with its band, as a word as well as a colour. */
export function ScoreBadge({ score, band }: ScoreBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: bandColors[band] }]}>
      <AppText
        variant="heading"
        color="onFill"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.score}
      >
        {score}
      </AppText>
      <AppText variant="badge" color="onFill" maxFontSizeMultiplier={maxFontScales.compact}>
        {BAND_LABELS[band]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: sizes.scoreBadgeWidth,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  score: { lineHeight: 21 },
});
