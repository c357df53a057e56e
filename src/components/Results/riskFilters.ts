import type { RiskEntry } from './riskEntries';
import type { Risk, RiskBand } from '../../api/types';

/** An empty list does not restrict anything. */
export interface RiskFilters {
  bands: readonly RiskBand[];
  categories: readonly string[];
  isLowConsensusOnly: boolean;
}

export const NO_FILTERS: RiskFilters = { bands: [], categories: [], isLowConsensusOnly: false };

export function countFilters({ bands, categories, isLowConsensusOnly }: RiskFilters): number {
  return bands.length + categories.length + Number(isLowConsensusOnly);
}

/** Keeps the entries that match every kind of filter, and any value within one kind. */
export function filterEntries(
  entries: readonly RiskEntry[],
  { bands, categories, isLowConsensusOnly }: RiskFilters,
  deck: readonly Risk[],
): RiskEntry[] {
  const categoryRiskIds = new Set(
    deck.filter(({ category }) => categories.includes(category)).map(({ id }) => id),
  );
  return entries.filter(
    ({ riskId, ranking, teamResult }) =>
      (bands.length === 0 || (ranking !== null && bands.includes(ranking.band))) &&
      (categories.length === 0 || categoryRiskIds.has(riskId)) &&
      (!isLowConsensusOnly || teamResult?.isLowConsensus),
  );
}
