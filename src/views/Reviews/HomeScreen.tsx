import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Common/Button';
import { EmptyState } from '../../components/Common/EmptyState';
import { IconButton } from '../../components/Common/IconButton';
import { PairedButton } from '../../components/Common/PairedButton';
import { QueryContent } from '../../components/Common/QueryContent';
import { Screen, ScreenFooter } from '../../components/Common/Screen';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { SearchBar } from '../../components/Common/SearchBar';
import { Skeleton } from '../../components/Common/Skeleton';
import { HomeHeader } from '../../components/Reviews/HomeHeader';
import { buildHomeItems } from '../../components/Reviews/homeItems';
import { HomeList } from '../../components/Reviews/HomeList';
import { useInvitations } from '../../hooks/invitations';
import { useReviews } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

const SEARCH_LABEL = 'Search reviews';
const SKELETON = <Skeleton cardHeights={[170, 170, 170]} />;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const reviewsQuery = useReviews();
  const invitationsQuery = useInvitations();
  const [searchText, setSearchText] = useState<string | null>(null);
  const reviews = reviewsQuery.data ?? [];
  const invitations = invitationsQuery.data ?? [];
  const hasItems = reviews.length + invitations.length > 0;

  const openNewReview = (): void => navigation.navigate('NewReview');
  const openJoinReview = (): void => navigation.navigate('JoinReview');

  function refreshHome(): Promise<unknown> {
    return Promise.all([reviewsQuery.refetch(), invitationsQuery.refetch()]);
  }

  function renderBody(): ReactElement {
    if (hasItems) {
      const items = buildHomeItems(reviews, invitations, searchText ?? '');
      return <HomeList items={items} onRefresh={refreshHome} />;
    }
    if (invitationsQuery.isPending) return SKELETON;
    return (
      <ScreenScrollView onRefresh={refreshHome}>
        <EmptyState
          title="No reviews yet"
          message="Swipe through risks, rate the ones that matter, and see where your team agrees."
        >
          <Button label="New review" icon="plus" onPress={openNewReview} />
          <Button label="Join with code" icon="hash" variant="outline" onPress={openJoinReview} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  const header =
    searchText === null ? (
      <HomeHeader>
        {hasItems && (
          <IconButton icon="search" label={SEARCH_LABEL} onPress={() => setSearchText('')} />
        )}
      </HomeHeader>
    ) : (
      <SearchBar
        label={SEARCH_LABEL}
        value={searchText}
        onChangeText={setSearchText}
        onCancel={() => setSearchText(null)}
      />
    );

  const footer = hasItems && searchText === null && (
    <ScreenFooter>
      <PairedButton label="Join with code" icon="hash" variant="outline" onPress={openJoinReview} />
      <PairedButton
        label="New review"
        icon="plus"
        variant={invitations.length > 0 ? 'outline' : 'primary'}
        onPress={openNewReview}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent
        query={{ data: reviewsQuery.data, error: reviewsQuery.error, refetch: refreshHome }}
        skeleton={SKELETON}
      >
        {renderBody}
      </QueryContent>
    </Screen>
  );
}
