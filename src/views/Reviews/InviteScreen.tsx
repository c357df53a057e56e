import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Common/Button';
import { HeaderButton } from '../../components/Common/HeaderButton';
import { QueryContent } from '../../components/Common/QueryContent';
import { Screen, ScreenFooter } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { InviteOverview } from '../../components/Reviews/InviteOverview';
import { JoinCodeSheet } from '../../components/Reviews/JoinCodeSheet';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactElement {
  const { reviewId, isNewReview } = route.params;
  const reviewQuery = useReview(reviewId);
  const [isCodeEnlarged, setIsCodeEnlarged] = useState(false);
  const { joinCode, joinUrl, currentRound } = reviewQuery.data ?? {};

  const header = (
    <ScreenHeader
      title="Invite"
      trailing={<HeaderButton label="Done" onPress={navigation.goBack} />}
    />
  );

  const footer = isNewReview && currentRound && (
    <ScreenFooter>
      <Button
        label="Start swiping"
        icon="layers"
        variant="outline"
        onPress={() => navigation.replace('Deck', { reviewId, roundId: currentRound.id })}
      />
    </ScreenFooter>
  );

  const sheet = isCodeEnlarged && joinCode && joinUrl && (
    <JoinCodeSheet joinCode={joinCode} joinUrl={joinUrl} onClose={() => setIsCodeEnlarged(false)} />
  );

  return (
    <Screen header={header} footer={footer} sheet={sheet}>
      <QueryContent query={reviewQuery} skeleton={<Skeleton cardHeights={[206, 72, 180]} />}>
        {(review) => (
          <InviteOverview
            review={review}
            onEnlargeCode={() => setIsCodeEnlarged(true)}
            onRefresh={reviewQuery.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
