import type { ScoreHistoryEntry } from '../../../api/types';

export const PLOT_TOP = 26;
export const PLOT_BOTTOM = 78;
export const LABEL_WIDTH = 64;

const HORIZONTAL_INSET = 28;
const MIN_LABEL_DISTANCE = 40;
// Without a minimum range, a change of 0.1 would span the chart's whole height.
const MIN_SCORE_RANGE = 8;

export interface ChartPoint extends ScoreHistoryEntry {
  x: number;
  /** Null for a round without a score. */
  y: number | null;
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Spaces the points by round number, so that rounds missing from `history` leave a gap. */
export function getChartPoints(history: readonly ScoreHistoryEntry[], width: number): ChartPoint[] {
  const roundNumbers = history.map(({ roundNumber }) => roundNumber);
  const firstRoundNumber = Math.min(...roundNumbers);
  const roundRange = Math.max(...roundNumbers) - firstRoundNumber;

  const scores = history.flatMap(({ score }) => score ?? []);
  const middleScore = (Math.min(...scores) + Math.max(...scores)) / 2;
  const scoreRange = Math.max(MIN_SCORE_RANGE, Math.max(...scores) - Math.min(...scores));

  function getX(roundNumber: number): number {
    const fraction = roundRange === 0 ? 0.5 : (roundNumber - firstRoundNumber) / roundRange;
    return interpolate(HORIZONTAL_INSET, width - HORIZONTAL_INSET, fraction);
  }

  function getY(score: number): number {
    return interpolate(PLOT_BOTTOM, PLOT_TOP, 0.5 + (score - middleScore) / scoreRange);
  }

  return history.map((entry) => ({
    ...entry,
    x: getX(entry.roundNumber),
    y: entry.score === null ? null : getY(entry.score),
  }));
}

/** Returns an SVG path that joins consecutive scored rounds only. */
export function buildLinePath(points: readonly ChartPoint[]): string {
  return points
    .filter(({ y }) => y !== null)
    .map(({ x, y, roundNumber }, index, scoredPoints) => {
      const isConsecutive = scoredPoints[index - 1]?.roundNumber === roundNumber - 1;
      return `${isConsecutive ? 'L' : 'M'}${x} ${y}`;
    })
    .join('');
}

/** Chooses as many labels as fit, preferring the selected round, then the last, then the first. */
export function selectLabeledPoints(
  points: readonly ChartPoint[],
  selectedRoundNumber: number,
): ChartPoint[] {
  const selectedPoints = points.filter(({ roundNumber }) => roundNumber === selectedRoundNumber);
  const labeledPoints: ChartPoint[] = [];
  for (const point of [...selectedPoints, ...points.slice(-1), ...points]) {
    const canFitLabel = labeledPoints.every(({ x }) => Math.abs(x - point.x) >= MIN_LABEL_DISTANCE);
    if (canFitLabel) labeledPoints.push(point);
  }
  return labeledPoints.sort((first, second) => first.x - second.x);
}

/** Returns the y of the highest point near `x`. A score label above it covers no point. */
export function getPeakY(points: readonly ChartPoint[], x: number): number {
  const nearbyPoints = points.filter((point) => Math.abs(point.x - x) < MIN_LABEL_DISTANCE / 2);
  return Math.min(...nearbyPoints.map(({ y }) => y ?? PLOT_BOTTOM));
}
