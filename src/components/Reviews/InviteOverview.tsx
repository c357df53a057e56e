import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { InviteForm } from './InviteForm';
import { JoinCodeCard } from './JoinCodeCard';
import { MemberList } from './MemberList';
import type { Review } from '../../api/types';
import { MAX_MEMBER_COUNT } from '../../config/limits';
import { useLiveRound } from '../../hooks/liveRound';
import { sizes } from '../../theme';
import { Callout } from '../Common/Callout';
import type { RefreshHandler } from '../Common/useRefreshControl';

// Room between the email field and the keyboard, for the field's error and a notice.
const KEYBOARD_OFFSET = sizes.control * 3;

function renderKeyboardAwareScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} />;
}

interface InviteOverviewProps {
  review: Review;
  onEnlargeCode: () => void;
  onRefresh: RefreshHandler;
}

/** The body of Invite: the ways to join, and the members as they arrive. */
export function InviteOverview({
  review,
  onEnlargeCode,
  onRefresh,
}: InviteOverviewProps): ReactElement {
  const { title, joinCode, joinUrl, members } = review;
  useLiveRound(review.id, review.currentRound.id);

  const header =
    joinCode && joinUrl ? (
      <>
        {members.length >= MAX_MEMBER_COUNT && (
          <Callout
            icon="users"
            iconColor="attention"
            title="This review is full"
            message={`It can have ${MAX_MEMBER_COUNT} members, counting invitations.`}
          />
        )}
        <JoinCodeCard
          reviewTitle={title}
          joinCode={joinCode}
          joinUrl={joinUrl}
          onEnlarge={onEnlargeCode}
        />
        <InviteForm reviewId={review.id} />
      </>
    ) : (
      <Callout icon="archive" title="This review is archived" message="Nobody else can join it." />
    );

  return (
    <MemberList
      review={review}
      members={members}
      header={header}
      renderScrollComponent={renderKeyboardAwareScrollView}
      onRefresh={onRefresh}
    />
  );
}
