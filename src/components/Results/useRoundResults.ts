import { useMemo } from 'react';

import type { ResultsTab } from './ResultsTabs';
import { buildOwnEntries, buildTeamEntries, type RiskEntry } from './riskEntries';
import { filterEntries, type RiskFilters } from './riskFilters';
import type { Results, Risk, Round } from '../../api/types';
import { useAssessment, type Assessment } from '../../hooks/assessment';
import { useResults } from '../../hooks/results';
import { useDeck } from '../../hooks/rounds';

const EMPTY_DECK: Risk[] = [];

export interface RoundResults {
  results: Results | undefined;
  assessment: Assessment | undefined;
  /** Empty until it has loaded. The figures do not wait for it. */
  deck: Risk[];
  /** Every risk of the selected tab. Undefined until that tab's data has loaded. */
  entries: RiskEntry[] | undefined;
  /** `entries` after the filters, which apply to the Team tab only. */
  visibleEntries: RiskEntry[];
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Each tab loads independently, so Mine works offline even if the results were never cached. */
export function useRoundResults(round: Round, tab: ResultsTab, filters: RiskFilters): RoundResults {
  const resultsQuery = useResults(round.id);
  const assessmentQuery = useAssessment(round.reviewId, round.id);
  const deck = useDeck(round.id).data ?? EMPTY_DECK;
  const results = resultsQuery.data;
  const assessment = assessmentQuery.data;

  const isTeamTab = tab === 'team';

  const teamEntries = useMemo(() => results && buildTeamEntries(results.risks), [results]);
  const filteredTeamEntries = useMemo(
    () => filterEntries(teamEntries ?? [], filters, deck),
    [teamEntries, filters, deck],
  );
  // `assessment` changes with every progress event, so the Team tab does not build these.
  const ownEntries = useMemo(
    () =>
      assessment && !isTeamTab
        ? buildOwnEntries(assessment.risks, assessment.responses)
        : undefined,
    [assessment, isTeamTab],
  );

  const tabData = isTeamTab
    ? { entries: teamEntries, visibleEntries: filteredTeamEntries, error: resultsQuery.error }
    : { entries: ownEntries, visibleEntries: ownEntries ?? [], error: assessmentQuery.error };

  return {
    ...tabData,
    results,
    assessment,
    deck,
    refetch: () => Promise.all([resultsQuery.refetch(), assessmentQuery.refetch()]),
  };
}
