import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import {
  buildLinePath,
  getChartPoints,
  getPeakY,
  LABEL_WIDTH,
  PLOT_BOTTOM,
  PLOT_TOP,
  selectLabeledPoints,
  type ChartPoint,
} from './scoreChartLayout';
import type { ScoreHistoryEntry } from '../../../api/types';
import { bandColors, colors, spacing, typography } from '../../../theme';
import { AppText } from '../../Common/AppText';

const AXIS_Y = PLOT_BOTTOM + spacing.md;
const LABELED_POINT_RADIUS = 5;
const POINT_RADIUS = 2;

export const SCORE_CHART_HEIGHT = AXIS_Y + typography.caption.lineHeight;

interface ScoreChartProps {
  history: readonly ScoreHistoryEntry[];
  selectedRoundNumber: number;
  width: number;
}

export function ScoreChart({ history, selectedRoundNumber, width }: ScoreChartProps): ReactElement {
  const points = getChartPoints(history, width);
  const labeledPoints = selectLabeledPoints(points, selectedRoundNumber);
  const canFitFullLabels = points.every(
    ({ x }, index) => x - (points[index - 1]?.x ?? -Infinity) >= LABEL_WIDTH,
  );
  const scoreDescriptions = labeledPoints.map(
    ({ roundNumber, score }) => `Round ${roundNumber}: ${score ?? 'no score'}`,
  );

  function renderPoint(point: ChartPoint): ReactElement | null {
    const { roundId, x, y, band } = point;
    if (y === null || band === null) return null;
    const radius = labeledPoints.includes(point) ? LABELED_POINT_RADIUS : POINT_RADIUS;
    return <Circle key={roundId} cx={x} cy={y} r={radius} fill={bandColors[band]} />;
  }

  function renderLabels({ roundId, roundNumber, score, x }: ChartPoint): ReactElement {
    const isSelected = roundNumber === selectedRoundNumber;
    return (
      <Fragment key={roundId}>
        <AppText
          variant="badge"
          align="center"
          allowFontScaling={false}
          style={[styles.label, { left: x, top: getPeakY(points, x) - PLOT_TOP }]}
        >
          {score ?? '–'}
        </AppText>
        <AppText
          variant={isSelected ? 'badge' : 'caption'}
          color={isSelected ? 'text' : 'secondaryText'}
          align="center"
          allowFontScaling={false}
          style={[styles.label, { left: x, top: AXIS_Y }]}
        >
          {canFitFullLabels ? `Round ${roundNumber}` : roundNumber}
        </AppText>
      </Fragment>
    );
  }

  return (
    <View accessible role="img" aria-label={scoreDescriptions.join(', ')}>
      <Svg width={width} height={SCORE_CHART_HEIGHT}>
        {labeledPoints.map(({ roundId, x }) => (
          <Line
            key={roundId}
            x1={x}
            x2={x}
            y1={getPeakY(points, x) - LABELED_POINT_RADIUS}
            y2={AXIS_Y}
            stroke={colors.raisedCard}
          />
        ))}
        <Path
          d={buildLinePath(points)}
          fill="none"
          stroke={colors.link}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(renderPoint)}
      </Svg>
      {labeledPoints.map(renderLabels)}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
