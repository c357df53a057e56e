import type { RiskEntry } from './riskEntries';
import type { RiskResult } from '../../api/types';
import { BAND_LABELS, formatRating } from '../../utils/scales';
import { formatCount } from '../../utils/text';
import type { IconName } from '../Common/Icon';

export interface RiskTag {
  label: string;
  icon?: IconName;
  /** Replaces `label` for screen readers, when the icon carries part of the meaning. */
  accessibilityLabel?: string;
}

/** "67% relevant · 2 raters · spread 7". Empty when the risk has no published figures. */
export function describeTeamResult({ relevancePercent, raterCount, spread }: RiskResult): string {
  if (relevancePercent === null) return '';

  const parts = [`${relevancePercent}% relevant`];
  if (raterCount > 0) parts.push(formatCount(raterCount, 'rater'));
  // The no-break space keeps the figure with its label when the line wraps.
  if (raterCount > 1) parts.push(`spread\u00a0${spread}`);
  return parts.join(' · ');
}

export function describeMissingScore(result: RiskResult, isRoundOpen: boolean): string {
  if (result.raterCount > 0) return 'It gets one with a second rater, or when the round closes.';
  if (result.relevancePercent !== null) return 'Nobody in these results marked it relevant.';
  return isRoundOpen
    ? 'Its figures come with the next update.'
    : 'The round closed before anyone submitted.';
}

/** The line below a risk's title. */
export function describeEntry({ teamResult, ranking }: RiskEntry): string {
  if (teamResult) return describeTeamResult(teamResult);
  return ranking ? formatRating(ranking.likelihood, ranking.impact) : '';
}

function getTrendTag({ score, previousScore }: RiskResult, roundNumber: number): RiskTag | null {
  if (score === null || roundNumber === 1 || score === previousScore) return null;
  if (previousScore === null) return { label: 'New' };

  const change = Math.abs(score - previousScore).toFixed(1);
  const direction = score > previousScore ? 'up' : 'down';
  return {
    label: change,
    icon: `arrow-${direction}`,
    accessibilityLabel: `${direction} ${change}`,
  };
}

/** The change since the previous round, and low consensus. */
export function getRiskTags(result: RiskResult | null, roundNumber: number): RiskTag[] {
  if (!result) return [];
  const consensusTag = result.isLowConsensus ? { label: 'Low consensus' } : null;
  return [getTrendTag(result, roundNumber), consensusTag].filter((tag) => tag !== null);
}

export function describeTags(tags: readonly RiskTag[]): string {
  return tags.map(({ label, accessibilityLabel = label }) => accessibilityLabel).join(', ');
}

/** A row's accessible name. It includes the means, which only the matrix shows. */
export function getEntryAccessibleName(entry: RiskEntry, tags: readonly RiskTag[]): string {
  const { title, ranking, teamResult } = entry;
  const parts = [
    title,
    ranking && `rank ${ranking.rank}, score ${ranking.score}, ${BAND_LABELS[ranking.band]}`,
    describeEntry(entry),
    ranking && teamResult && `likelihood ${ranking.likelihood}, impact ${ranking.impact}`,
    describeTags(tags),
  ];
  return parts.filter(Boolean).join(', ');
}
