import type { ReactElement } from 'react';

import { FilterSheet } from './FilterSheet';
import { PublicationSheet } from './PublicationSheet';
import { RiskSheet } from './RiskSheet/RiskSheet';
import { ShareSheet } from './ShareSheet';
import { StackSheet } from './StackSheet';
import type { ResultsView } from './useResultsView';

function renderRiskSheet(view: ResultsView, riskId: string): ReactElement | null {
  const entry = view.entries?.find((candidate) => candidate.riskId === riskId);
  // A risk that was added offline disappears if the server refuses it.
  if (!entry) return null;

  return (
    <RiskSheet
      review={view.review}
      round={view.round}
      entry={entry}
      risk={view.deck.find(({ id }) => id === riskId)}
      teamResult={view.results?.risks.find((result) => result.riskId === riskId)}
      onClose={view.closeSheet}
    />
  );
}

/** Not a component, because `Screen` has to know when there is no sheet. */
export function renderResultsSheet(view: ResultsView): ReactElement | null {
  const { currentSheet, review, round, visibleEntries, closeSheet } = view;

  switch (currentSheet?.type) {
    case undefined:
      return null;
    case 'risk':
      return renderRiskSheet(view, currentSheet.riskId);
    case 'stack':
      return (
        <StackSheet
          entries={visibleEntries.filter(({ riskId }) => currentSheet.riskIds.has(riskId))}
          roundNumber={round.number}
          onSelect={view.openRisk}
          onClose={closeSheet}
        />
      );
    case 'filters':
      return (
        <FilterSheet
          filters={view.filters}
          deck={view.deck}
          matchCount={visibleEntries.length}
          onChange={view.setFilters}
          onClose={closeSheet}
        />
      );
    case 'share':
      return <ShareSheet reviewTitle={review.title} round={round} onClose={closeSheet} />;
    case 'publication':
      return <PublicationSheet onClose={closeSheet} />;
  }
}
