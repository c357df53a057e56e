import type { OwnResponse, Risk, RiskBand, RiskResult } from '../../api/types';
import { getBand } from '../../utils/scales';

export type RiskGroup =
  'ranked' | 'singleRater' | 'unscored' | 'unrated' | 'notRelevant' | 'unanswered';

export interface Ranking {
  rank: number;
  score: number;
  band: RiskBand;
  likelihood: number;
  impact: number;
}

/** A risk as the matrix and the list show it, with the team's figures or the user's own. */
export interface RiskEntry {
  riskId: string;
  title: string;
  group: RiskGroup;
  /** Null when the risk has no score. */
  ranking: Ranking | null;
  /** Null when the entry holds the user's own rating. */
  teamResult: RiskResult | null;
}

const UNRANKED_OWN_GROUPS: readonly RiskGroup[] = ['unrated', 'notRelevant', 'unanswered'];

function getTeamRanking(result: RiskResult): Ranking | null {
  const { rank, score, band, meanLikelihood: likelihood, meanImpact: impact } = result;
  if (!rank || !score || !band || !likelihood || !impact) return null;
  return { rank, score, band, likelihood, impact };
}

function getTeamGroup({ rank, raterCount }: RiskResult): RiskGroup {
  if (rank === null) return 'unscored';
  return raterCount === 1 ? 'singleRater' : 'ranked';
}

/** Keeps the server's figures and order. */
export function buildTeamEntries(results: readonly RiskResult[]): RiskEntry[] {
  return results.map((result) => ({
    riskId: result.riskId,
    title: result.title,
    group: getTeamGroup(result),
    ranking: getTeamRanking(result),
    teamResult: result,
  }));
}

function getUnrankedOwnGroup(response: OwnResponse | undefined): RiskGroup {
  if (!response) return 'unanswered';
  return response.relevant ? 'unrated' : 'notRelevant';
}

function createOwnEntry(risk: Risk, group: RiskGroup, ranking: Ranking | null): RiskEntry {
  return { riskId: risk.id, title: risk.title, group, ranking, teamResult: null };
}

/** Ignores case and locale, as the server does. Titles are unique in a deck. */
function compareTitles(first: Risk, second: Risk): number {
  return first.title.toLowerCase() < second.title.toLowerCase() ? -1 : 1;
}

/** Ranks the rated risks by score, then by title. The other risks follow, by group. */
export function buildOwnEntries(
  deck: readonly Risk[],
  responses: ReadonlyMap<string, OwnResponse>,
): RiskEntry[] {
  const ratings = [];
  const unrankedEntries: RiskEntry[] = [];
  for (const risk of deck) {
    const response = responses.get(risk.id);
    if (response?.likelihood && response.impact) {
      const { likelihood, impact } = response;
      ratings.push({ risk, likelihood, impact, score: likelihood * impact });
    } else {
      unrankedEntries.push(createOwnEntry(risk, getUnrankedOwnGroup(response), null));
    }
  }

  const rankedEntries = ratings
    .sort((first, second) => second.score - first.score || compareTitles(first.risk, second.risk))
    .map(({ risk, ...rating }, index) =>
      createOwnEntry(risk, 'ranked', { ...rating, rank: index + 1, band: getBand(rating.score) }),
    );
  return rankedEntries.concat(
    UNRANKED_OWN_GROUPS.flatMap((group) =>
      unrankedEntries.filter((entry) => entry.group === group),
    ),
  );
}
