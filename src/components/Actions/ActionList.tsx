import { useState, type ReactElement } from 'react';

import { ActionRow } from './ActionRow';
import { getActionStatus, type ActionStatus } from './actionStatus';
import type { Action, Review } from '../../api/types';
import { getCurrentMember } from '../../utils/members';
import { AppText } from '../Common/AppText';
import { EmptyState } from '../Common/EmptyState';
import { ScreenSectionList } from '../Common/ScreenSectionList';
import { SegmentedControl } from '../Common/SegmentedControl';
import type { RefreshHandler } from '../Common/useRefreshControl';

const SECTIONS: { key: ActionStatus; title: string }[] = [
  { key: 'overdue', title: 'Overdue' },
  { key: 'open', title: 'Open' },
  { key: 'completed', title: 'Completed' },
];

const SCOPE_OPTIONS = [
  { value: false, label: 'Everyone’s' },
  { value: true, label: 'Assigned to me' },
];

const PERMISSION_NOTES = {
  active: 'An action can be changed by its author, its assignee and the review’s owner.',
  archived: 'This review is archived, so its actions cannot be changed.',
};

interface ActionListProps {
  review: Review;
  actions: readonly Action[];
  onRefresh: RefreshHandler;
}

export function ActionList({ review, actions, onRefresh }: ActionListProps): ReactElement {
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  const ownMemberId = getCurrentMember(review)?.id;
  const visibleActions = actions.filter(
    ({ assignee }) => !isOwnOnly || assignee?.id === ownMemberId,
  );
  const sections = SECTIONS.map((section) => ({
    ...section,
    items: visibleActions.filter((action) => getActionStatus(action) === section.key),
  }));

  const footer = (
    <>
      {visibleActions.length === 0 && (
        <EmptyState
          icon="user-check"
          title="Nothing for you"
          message="Actions that are assigned to you appear here."
        />
      )}
      {visibleActions.some(({ canEdit }) => !canEdit) && (
        <AppText variant="secondary" color="secondaryText">
          {PERMISSION_NOTES[review.status]}
        </AppText>
      )}
    </>
  );

  return (
    <ScreenSectionList
      sections={sections}
      renderItem={(action) => <ActionRow reviewId={review.id} action={action} shouldShowRisk />}
      header={
        <SegmentedControl
          label="Whose actions"
          options={SCOPE_OPTIONS}
          value={isOwnOnly}
          onChange={setIsOwnOnly}
        />
      }
      footer={footer}
      onRefresh={onRefresh}
    />
  );
}
