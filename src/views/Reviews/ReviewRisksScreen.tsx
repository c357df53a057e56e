import { useState, type ReactElement } from 'react';

import { IconButton } from '../../components/Common/IconButton';
import { QueryContent } from '../../components/Common/QueryContent';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { SearchHeader } from '../../components/Common/SearchHeader';
import { ReviewRiskList } from '../../components/Reviews/ReviewRiskList';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

const SEARCH_LABEL = 'Search risks';

export function ReviewRisksScreen({ route }: ScreenProps<'ReviewRisks'>): ReactElement {
  const reviewQuery = useReview(route.params.reviewId);
  const [searchText, setSearchText] = useState<string | null>(null);

  const header =
    searchText === null ? (
      <ScreenHeader
        title="Risks"
        trailing={
          <IconButton icon="search" label={SEARCH_LABEL} onPress={() => setSearchText('')} />
        }
      />
    ) : (
      <SearchHeader
        label={SEARCH_LABEL}
        value={searchText}
        onChangeText={setSearchText}
        onCancel={() => setSearchText(null)}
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
