import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionList } from './ActionList';
import type { Review } from '../../api/types';
import { useActions } from '../../hooks/actions';
import { useLiveRound } from '../../hooks/liveRound';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { QueryContent } from '../Common/QueryContent';
import { ScreenFooter } from '../Common/Screen';
import { ScreenScrollView } from '../Common/ScreenScrollView';

/** The body of the Actions screen. */
export function ReviewActions({ review }: { review: Review }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const actionsQuery = useActions(review.id);
  const roundParams = { reviewId: review.id, roundId: review.currentRound.id };
  const isActive = review.status === 'active';
  useLiveRound(roundParams.reviewId, roundParams.roundId);

  const emptyState = (
    <ScreenScrollView onRefresh={actionsQuery.refetch}>
      <EmptyState
        icon="check-circle"
        title={isActive ? 'No actions yet' : 'No actions'}
        message={
          isActive
            ? 'Open a risk in Results to record what will be done about it, by whom and by when.'
            : 'This review was archived without any.'
        }
      />
    </ScreenScrollView>
  );

  return (
    <QueryContent query={actionsQuery}>
      {(actions) => (
        <>
          {actions.length > 0 ? (
            <ActionList review={review} actions={actions} onRefresh={actionsQuery.refetch} />
          ) : (
            emptyState
          )}
          {isActive && (
            <ScreenFooter>
              <Button
                label="Choose a risk to act on"
                icon="grid"
                variant={actions.length > 0 ? 'outline' : 'primary'}
                onPress={() => navigation.navigate('Results', roundParams)}
              />
            </ScreenFooter>
          )}
        </>
      )}
    </QueryContent>
  );
}
