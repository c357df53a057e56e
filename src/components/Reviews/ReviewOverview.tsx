import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MemberList } from './MemberList';
import { RemindButton } from './RemindButton';
import { ReviewCallout } from './ReviewCallout';
import { ROUND_STATUS_LABELS } from './reviewLabels';
import { ReviewTitleBlock } from './ReviewTitleBlock';
import { RoundCard } from './RoundCard';
import type { Review, Round } from '../../api/types';
import { useLiveRound } from '../../hooks/liveRound';
import { useRoundMembers } from '../../hooks/members';
import type { RootNavigation } from '../../navigation/types';
import { Badge } from '../Common/Badge';
import { Callout } from '../Common/Callout';
import { LinkButton } from '../Common/LinkButton';
import { RetryCallout } from '../Common/RetryCallout';
import { RoundSelector } from '../Common/RoundSelector';

interface ReviewOverviewProps {
  review: Review;
  round: Round;
  onSelectRound: (round: Round) => void;
}

/** The body of Review detail: one round's progress and members, kept live. */
export function ReviewOverview({
  review,
  round,
  onSelectRound,
}: ReviewOverviewProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const membersQuery = useRoundMembers(review, round.id);
  useLiveRound(review.id, review.currentRound.id);
  const isCurrentRound = round.id === review.currentRound.id;
  const canInvite = isCurrentRound && review.status === 'active';

  function openInvite(): void {
    navigation.navigate('Invite', { reviewId: review.id });
  }

  const header = (
    <>
      <ReviewTitleBlock review={review} riskCount={round.riskCount} />
      <RoundSelector rounds={review.rounds} selectedRound={round} onSelect={onSelectRound}>
        <Badge
          label={ROUND_STATUS_LABELS[round.status]}
          {...(round.status === 'open' ? { tone: 'success' } : { icon: 'lock' })}
        />
      </RoundSelector>
      {isCurrentRound && <ReviewCallout review={review} />}
      <RoundCard review={review} round={round} />
    </>
  );

  const actions = canInvite && (
    <>
      <RemindButton review={review} />
      <LinkButton label="Invite" icon="user-plus" onPress={openInvite} />
    </>
  );

  const footer = (
    <>
      {!membersQuery.data && membersQuery.isError && (
        <RetryCallout title="This round’s members didn’t load" onRetry={membersQuery.refetch} />
      )}
      {canInvite && review.members.length === 1 && (
        <Callout
          icon="users"
          title="Just you so far"
          message="Bring in colleagues to see where your team agrees."
          onPress={openInvite}
        />
      )}
    </>
  );

  return (
    <MemberList
      review={review}
      members={membersQuery.data ?? []}
      header={header}
      actions={actions}
      footer={footer}
      onRefresh={membersQuery.refetch}
    />
  );
}
