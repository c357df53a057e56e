import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radii, sizes } from '../../theme';
import { BAND_LABELS, getBand } from '../../utils/scales';
import { AppText } from '../Common/AppText';
import { ScoreBadge } from '../Common/ScoreBadge';
import { useAnnouncement } from '../Common/useAnnouncement';

/** The score of the rating being made, or an outline of the same size while it is incomplete. */
export function LiveScore({ score }: { score: number | undefined }): ReactElement {
  useAnnouncement(score ? `Score ${score}, ${BAND_LABELS[getBand(score)]}` : undefined);

  if (!score) {
    return (
      <View aria-hidden style={styles.placeholder}>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          Score
        </AppText>
      </View>
    );
  }
  return (
    <View accessible>
      <ScoreBadge score={score} band={getBand(score)} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.scoreBadgeWidth,
    height: 45,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
});
