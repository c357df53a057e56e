import type { RiskBand } from '../../../api/types';
import type { Ranking, RiskEntry } from '../riskEntries';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export const DOT_SIZE = 28;

export interface PlotSize {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** One or more risks that are drawn as one dot, at the position of the highest-ranked one. */
export interface DotStack extends Point {
  topRiskId: string;
  topTitle: string;
  topRanking: Ranking;
  /** The band of the lowest-ranked risk. A stack can span two bands. */
  lastBand: RiskBand;
  riskIds: string[];
}

/** Likelihood runs left to right and impact bottom to top. A whole rating is a cell's centre. */
export function getPlotPoint(likelihood: number, impact: number, plotSize: PlotSize): Point {
  return {
    x: ((likelihood - 0.5) * plotSize.width) / RATINGS.length,
    y: plotSize.height - ((impact - 0.5) * plotSize.height) / RATINGS.length,
  };
}

function areDotsOverlapping(first: Point, second: Point): boolean {
  return (first.x - second.x) ** 2 + (first.y - second.y) ** 2 < DOT_SIZE ** 2;
}

/**
 * Returns dots that never overlap, so the plot's area bounds their number, however many risks
 * there are. `entries` must be in rank order.
 */
export function stackDots(entries: readonly RiskEntry[], plotSize: PlotSize): DotStack[] {
  const stacks: DotStack[] = [];
  for (const { riskId, title, ranking } of entries) {
    if (!ranking) continue;

    const point = getPlotPoint(ranking.likelihood, ranking.impact, plotSize);
    const overlappingStack = stacks.find((stack) => areDotsOverlapping(stack, point));
    if (overlappingStack) {
      overlappingStack.riskIds.push(riskId);
      overlappingStack.lastBand = ranking.band;
    } else {
      stacks.push({
        ...point,
        topRiskId: riskId,
        topTitle: title,
        topRanking: ranking,
        lastBand: ranking.band,
        riskIds: [riskId],
      });
    }
  }
  return stacks;
}
