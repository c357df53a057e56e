import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { colors, radii, spacing } from '../../../theme';
import type { RiskEntry } from '../riskEntries';
import { IMPACT_AXIS_WIDTH, ImpactAxis, LikelihoodAxis } from './MatrixAxes';
import { MatrixDot, MatrixDotHitArea } from './MatrixDot';
import { MatrixGrid } from './MatrixGrid';
import { stackDots, type PlotSize } from './matrixLayout';
import { MatrixLegend } from './MatrixLegend';

const PLOT_HEIGHT_RATIO = 0.87;
const MAX_WINDOW_HEIGHT_RATIO = 0.5;

/** Derives the size from the window, since measuring would leave the first frame empty. */
function usePlotSize(): PlotSize {
  const windowSize = useWindowDimensions();
  const width = windowSize.width - 2 * (spacing.lg + spacing.md) - IMPACT_AXIS_WIDTH;
  const height = Math.min(width * PLOT_HEIGHT_RATIO, windowSize.height * MAX_WINDOW_HEIGHT_RATIO);
  return { width, height: Math.round(height) };
}

interface RiskMatrixProps {
  entries: readonly RiskEntry[];
  /** Receives one id for a lone dot, and several for a stack. */
  onSelect: (riskIds: string[]) => void;
}

export const RiskMatrix = memo(function RiskMatrix({
  entries,
  onSelect,
}: RiskMatrixProps): ReactElement {
  const plotSize = usePlotSize();
  const stacks = stackDots(entries, plotSize);

  return (
    <View style={styles.matrix}>
      <View role="group" aria-label="Risk matrix" style={styles.panel}>
        <ImpactAxis length={plotSize.height} />
        <View>
          <MatrixGrid {...plotSize} />
          <LikelihoodAxis length={plotSize.width} />
          {stacks.map((stack) => (
            <MatrixDotHitArea key={stack.topRiskId} stack={stack} onPress={onSelect} />
          ))}
          <LayoutAnimationConfig skipEntering>
            {stacks.map((stack) => (
              <MatrixDot key={stack.topRiskId} stack={stack} onPress={onSelect} />
            ))}
          </LayoutAnimationConfig>
        </View>
      </View>
      {stacks.length > 0 && <MatrixLegend entries={entries} />}
    </View>
  );
});

const styles = StyleSheet.create({
  matrix: { gap: spacing.md },
  panel: {
    flexDirection: 'row',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.panel,
  },
});
