import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { LiveTag } from './LiveTag';
import { getResultsAnnouncement } from './publicationText';
import { renderResultsSheet } from './renderResultsSheet';
import { OwnFooter, TeamFooter } from './ResultsFooters';
import { ResultsOverview } from './ResultsOverview';
import { ResultsTabs, type ResultsTab } from './ResultsTabs';
import type { RiskEntry } from './riskEntries';
import { RiskList } from './RiskList';
import { useResultsView } from './useResultsView';
import type { Review, Round } from '../../api/types';
import { Screen } from '../Common/Screen';
import { ScreenHeader } from '../Common/ScreenHeader';
import { useAnnouncement } from '../Common/useAnnouncement';

interface ReviewResultsProps {
  review: Review;
  round: Round;
  onSelectRound: (round: Round) => void;
}

/** The Results screen, once its review has loaded. */
export function ReviewResults({ review, round, onSelectRound }: ReviewResultsProps): ReactElement {
  const view = useResultsView(review, round);
  const listRef = useRef<FlashListRef<RiskEntry>>(null);
  useAnnouncement(view.results && getResultsAnnouncement(round, view.results));

  function selectTab(tab: ResultsTab): void {
    listRef.current?.scrollToTop({ animated: false });
    view.setTab(tab);
  }

  const header = (
    <>
      <ScreenHeader title="Results" trailing={<LiveTag review={review} round={round} />} />
      <ResultsTabs selectedTab={view.tab} onSelect={selectTab} />
    </>
  );
  const footer =
    view.tab === 'team' ? (
      <TeamFooter roundId={round.id} onShare={() => view.openSheet({ type: 'share' })} />
    ) : (
      <OwnFooter review={review} assessment={view.assessment} />
    );

  return (
    <Screen header={header} footer={footer} sheet={renderResultsSheet(view)}>
      <RiskList
        ref={listRef}
        entries={view.visibleEntries}
        roundNumber={round.number}
        header={<ResultsOverview view={view} onSelectRound={onSelectRound} />}
        onSelect={view.openRisk}
        onRefresh={view.refetch}
      />
    </Screen>
  );
}
