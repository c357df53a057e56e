import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { canManageReview, canRetireRisks } from './permissions';
import { ReviewRiskRow } from './ReviewRiskRow';
import type { Review, Risk } from '../../api/types';
import { useLiveRound } from '../../hooks/liveRound';
import { useReviewRisks } from '../../hooks/reviews';
import { useDeck } from '../../hooks/rounds';
import type { RootNavigation } from '../../navigation/types';
import { formatCount, matchesSearch } from '../../utils/text';
import { Callout } from '../Common/Callout';
import { EmptyState } from '../Common/EmptyState';
import { QueryContent } from '../Common/QueryContent';
import { RetryCallout } from '../Common/RetryCallout';
import { ScreenSectionList } from '../Common/ScreenSectionList';

function RetirementCallout({ review }: { review: Review }): ReactElement {
  const navigation = useNavigation<RootNavigation>();

  return canRetireRisks(review) ? (
    <Callout
      icon="info"
      title="Keep the deck short"
      message="Retire a risk to leave it out of later rounds. This round and past results stay as they are."
    />
  ) : (
    <Callout
      icon="repeat"
      title="Planning another round?"
      message="Choose a cadence, then retire the risks that no longer apply."
      onPress={() => navigation.navigate('EditReview', { reviewId: review.id })}
    />
  );
}

function filterRisks(risks: readonly Risk[], searchText: string): readonly Risk[] {
  if (searchText === '') return risks;
  return risks.filter(({ title, category }) => matchesSearch(`${title} ${category}`, searchText));
}

interface ReviewRiskListProps {
  review: Review;
  searchText: string;
}

export function ReviewRiskList({ review, searchText }: ReviewRiskListProps): ReactElement {
  const { id: roundId, number: roundNumber } = review.currentRound;
  const deckQuery = useDeck(roundId);
  const allRisksQuery = useReviewRisks(review);
  useLiveRound(review.id, roundId);

  function refreshRisks(): Promise<unknown> {
    return Promise.all([deckQuery.refetch(), allRisksQuery.refetch()]);
  }

  function renderList(deck: readonly Risk[]): ReactElement {
    const deckRiskIds = new Set(deck.map(({ id }) => id));
    const earlierRisks = allRisksQuery.data?.filter(({ id }) => !deckRiskIds.has(id)) ?? [];
    const deckMatches = filterRisks(deck, searchText);
    const earlierMatches = filterRisks(earlierRisks, searchText);
    const deckTitle = `${formatCount(deckMatches.length, 'risk')} in round ${roundNumber}`;

    const footer = (
      <>
        {deckMatches.length + earlierMatches.length === 0 && (
          <EmptyState
            icon="search"
            title="No risks found"
            message="Try another word from a title or category."
          />
        )}
        {!allRisksQuery.data && allRisksQuery.isError && (
          <RetryCallout title="Risks retired earlier didn’t load" onRetry={allRisksQuery.refetch} />
        )}
      </>
    );

    return (
      <ScreenSectionList
        sections={[
          { key: 'deck', title: deckTitle, items: deckMatches },
          { key: 'earlier', title: 'Retired earlier', items: earlierMatches },
        ]}
        renderItem={(risk) => (
          <ReviewRiskRow review={review} risk={risk} isInCurrentDeck={deckRiskIds.has(risk.id)} />
        )}
        header={
          searchText === '' && canManageReview(review) && <RetirementCallout review={review} />
        }
        footer={footer}
        onRefresh={refreshRisks}
      />
    );
  }

  return <QueryContent query={deckQuery}>{renderList}</QueryContent>;
}
