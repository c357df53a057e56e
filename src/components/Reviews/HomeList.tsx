import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HomeItem } from './homeItems';
import { InvitationCard } from './InvitationCard';
import { ReviewCard } from './ReviewCard';
import { spacing } from '../../theme';
import { EmptyState } from '../Common/EmptyState';
import { ScreenList } from '../Common/ScreenList';
import { SectionHeader } from '../Common/SectionHeader';
import type { RefreshHandler } from '../Common/useRefreshControl';

function renderItem({ item }: { item: HomeItem }): ReactElement {
  if (item.type === 'heading') return <SectionHeader title={item.title} />;
  return (
    <View style={styles.item}>
      {item.type === 'invitation' ? (
        // The key stops a recycled card from showing another invitation's pending request.
        <InvitationCard key={item.key} invitation={item.invitation} />
      ) : (
        <ReviewCard review={item.review} />
      )}
    </View>
  );
}

interface HomeListProps {
  items: readonly HomeItem[];
  onRefresh: RefreshHandler;
}

export function HomeList({ items, onRefresh }: HomeListProps): ReactElement {
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No reviews found"
          message="Try another word from the title."
        />
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.lg },
});
