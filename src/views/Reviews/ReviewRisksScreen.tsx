import { useState, type ReactElement } from 'react';

import { QueryContent } from '../../components/Common/QueryContent';
import { Screen } from '../../components/Common/Screen';
import { SearchableHeader } from '../../components/Common/SearchableHeader';
import { ReviewRiskList } from '../../components/Reviews/ReviewRiskList';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function ReviewRisksScreen({ route }: ScreenProps<'ReviewRisks'>): ReactElement {
  const reviewQuery = useReview(route.params.reviewId);
  const [searchText, setSearchText] = useState<string | null>(null);

  const header = (
    <SearchableHeader
      title="Risks"
      searchLabel="Search risks"
      searchText={searchText}
      onChangeSearchText={setSearchText}
    />
  );

  return (
    <Screen header={header}>
      <QueryContent query={reviewQuery}>
        {(review) => <ReviewRiskList review={review} searchText={searchText ?? ''} />}
      </QueryContent>
    </Screen>
  );
}
