import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { applyServerChange, removeListItem, upsertItem } from './queryUpdates';
import { patchReviewSummary } from './reviewUpdates';
import type { Action } from '../../api/types';
import { getCurrentMember } from '../../utils/members';

const LATEST_DATE = '9999-12-31';

/** The server's order: open actions first, then by due date with undated last, then oldest first. */
function compareActions(first: Action, second: Action): number {
  return (
    Number(first.isCompleted) - Number(second.isCompleted) ||
    Date.parse(first.dueDate ?? LATEST_DATE) - Date.parse(second.dueDate ?? LATEST_DATE) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

function updateAssignedActionCount(queryClient: QueryClient, reviewId: string): void {
  const actions = queryClient.getQueryData(queryKeys.actions(reviewId));
  const review = queryClient.getQueryData(queryKeys.review(reviewId));
  const member = review && getCurrentMember(review);
  if (!actions || !member) return;

  const assignedActionCount = actions.filter(
    ({ assignee, isCompleted }) => !isCompleted && assignee?.id === member.id,
  ).length;
  patchReviewSummary(queryClient, reviewId, (summary) => ({ ...summary, assignedActionCount }));
}

export async function storeAction(
  queryClient: QueryClient,
  reviewId: string,
  action: Action,
): Promise<void> {
  await applyServerChange(queryClient, queryKeys.actions(reviewId), (actions) =>
    upsertItem(actions, action).sort(compareActions),
  );
  updateAssignedActionCount(queryClient, reviewId);
}

export async function removeAction(
  queryClient: QueryClient,
  reviewId: string,
  actionId: string,
): Promise<void> {
  await removeListItem(queryClient, queryKeys.actions(reviewId), actionId);
  updateAssignedActionCount(queryClient, reviewId);
}
