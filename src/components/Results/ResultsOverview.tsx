import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterBar } from './FilterBar';
import type { Round } from '../../api/types';
import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { RoundSelector } from '../Common/RoundSelector';
import { formatSubmittedCount } from '../Reviews/reviewLabels';
import { RiskMatrix } from './Matrix/RiskMatrix';
import { NextSteps } from './NextSteps';
import { hasScores } from './publicationText';
import { OwnRatingsNotice, PublicationNotice, QueuedSubmitNotice } from './ResultsNotices';
import { ResultsSkeleton } from './ResultsSkeleton';
import { countFilters, NO_FILTERS } from './riskFilters';
import type { ResultsView } from './useResultsView';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';

interface ResultsOverviewProps {
  view: ResultsView;
  onSelectRound: (round: Round) => void;
}

/** Everything above the ranked list. It stays mounted across rounds and tabs, so dots can glide. */
export function ResultsOverview({ view, onSelectRound }: ResultsOverviewProps): ReactElement {
  const { review, round, tab, results, entries, visibleEntries } = view;
  const filterCount = countFilters(view.filters);
  const canFilter =
    tab === 'team' && results !== undefined && (hasScores(results) || filterCount > 0);

  return (
    <View style={!canFilter && styles.withoutFilterBar}>
      <View style={styles.sections}>
        <RoundSelector rounds={review.rounds} selectedRound={round} onSelect={onSelectRound}>
          <AppText aria-hidden variant="secondary" color="secondaryText">
            ·
          </AppText>
          <AppText variant="secondary" color="secondaryText" align="center">
            {formatSubmittedCount(round)}
          </AppText>
        </RoundSelector>
        <QueuedSubmitNotice roundId={round.id} />
        <TabGuidance view={view} />
        {entries ? (
          <RiskMatrix entries={visibleEntries} onSelect={view.openDot} />
        ) : (
          <View style={styles.placeholder}>
            <QueryPlaceholder query={view} skeleton={<ResultsSkeleton />} />
          </View>
        )}
      </View>
      {canFilter && (
        <FilterBar
          filterCount={filterCount}
          matchCount={visibleEntries.length}
          riskCount={results.risks.length}
          onOpen={() => view.openSheet({ type: 'filters' })}
          onClear={() => view.setFilters(NO_FILTERS)}
        />
      )}
    </View>
  );
}

function TabGuidance({ view }: { view: ResultsView }): ReactElement | null {
  const { review, round, tab, results, assessment } = view;
  if (tab === 'mine') {
    return assessment ? <OwnRatingsNotice assessment={assessment} results={results} /> : null;
  }
  if (!results) return null;

  return (
    <>
      <PublicationNotice
        round={round}
        results={results}
        onExplain={() => view.openSheet({ type: 'publication' })}
      />
      {round.status === 'open' && (
        <NextSteps
          review={review}
          round={round}
          assessment={assessment}
          hasTeamScores={hasScores(results)}
          onShowOwnRatings={() => view.setTab('mine')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  withoutFilterBar: { paddingBottom: spacing.md },
  sections: { gap: spacing.md },
  // Cancels the screen padding that QueryPlaceholder adds.
  placeholder: { margin: -spacing.lg },
});
