import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RATINGS } from './matrixLayout';
import { spacing, typography } from '../../../theme';
import { IMPACT_LEVELS, LIKELIHOOD_LEVELS, type ScaleLevel } from '../../../utils/scales';
import { AppText } from '../../Common/AppText';

const LABEL_HEIGHT = typography.caption.lineHeight;
const TICK_COLUMN_WIDTH = 18;

export const IMPACT_AXIS_WIDTH = LABEL_HEIGHT + TICK_COLUMN_WIDTH;

export function ImpactAxis({ length }: { length: number }): ReactElement {
  // The title rotates about its centre, so that centre is placed on the axis first.
  const offset = (length - LABEL_HEIGHT) / 2;
  const titleFrame = { width: length, left: -offset, top: offset };

  return (
    <View aria-hidden style={styles.impactAxis}>
      <AxisTitle name="Impact" levels={IMPACT_LEVELS} style={[styles.impactTitle, titleFrame]} />
      <AxisTicks style={[styles.impactTicks, { height: length }]} />
    </View>
  );
}

export function LikelihoodAxis({ length }: { length: number }): ReactElement {
  return (
    <View aria-hidden style={{ width: length }}>
      <AxisTicks style={styles.likelihoodTicks} />
      <AxisTitle name="Likelihood" levels={LIKELIHOOD_LEVELS} />
    </View>
  );
}

function AxisTicks({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.ticks, style]}>
      {RATINGS.map((rating) => (
        <AxisLabel key={rating} text={String(rating)} />
      ))}
    </View>
  );
}

interface AxisTitleProps {
  name: string;
  levels: readonly ScaleLevel[];
  style?: StyleProp<ViewStyle>;
}

function AxisTitle({ name, levels, style }: AxisTitleProps): ReactElement {
  return (
    <View style={[styles.title, style]}>
      <View style={styles.lowEnd}>
        <AxisLabel text={levels[0]?.label} />
      </View>
      <AppText variant="badge" allowFontScaling={false}>
        {name}
      </AppText>
      <View style={styles.highEnd}>
        <AxisLabel text={levels.at(-1)?.label} />
      </View>
    </View>
  );
}

/** The plot cannot grow with the system's text size. The list below repeats it in text that does. */
function AxisLabel({ text }: { text: string | undefined }): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" allowFontScaling={false} style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  impactAxis: { width: IMPACT_AXIS_WIDTH, alignItems: 'flex-end' },
  impactTitle: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  impactTicks: { flexDirection: 'column-reverse', width: TICK_COLUMN_WIDTH },
  likelihoodTicks: { flexDirection: 'row', paddingTop: spacing.xs },
  ticks: { alignItems: 'center', justifyContent: 'space-around' },
  title: { flexDirection: 'row' },
  lowEnd: { flex: 1, alignItems: 'flex-start' },
  highEnd: { flex: 1, alignItems: 'flex-end' },
  // "Almost certain" has to fit beside the axis name on a 320-point screen.
  label: { fontSize: 11 },
});
