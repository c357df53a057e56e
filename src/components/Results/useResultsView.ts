import { useState } from 'react';

import type { ResultsTab } from './ResultsTabs';
import { NO_FILTERS, type RiskFilters } from './riskFilters';
import { useResultsSheets, type ResultsSheets } from './useResultsSheets';
import { useRoundResults, type RoundResults } from './useRoundResults';
import type { Review, Round } from '../../api/types';

/** The data and selections that the parts of the Results screen share. */
export interface ResultsView extends RoundResults, ResultsSheets {
  review: Review;
  round: Round;
  tab: ResultsTab;
  setTab: (tab: ResultsTab) => void;
  filters: RiskFilters;
  setFilters: (filters: RiskFilters) => void;
}

export function useResultsView(review: Review, round: Round): ResultsView {
  const [tab, setTab] = useState<ResultsTab>('team');
  const [filters, setFilters] = useState(NO_FILTERS);
  const roundResults = useRoundResults(round, tab, filters);
  const sheets = useResultsSheets();

  return { ...roundResults, ...sheets, review, round, tab, setTab, filters, setFilters };
}
