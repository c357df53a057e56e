import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from './dataLayer';
import { useFormMutation, type FormMutation, type Mutation } from './mutation';
import { createAction, deleteAction, fetchActions, updateAction } from '../api/actions';
import type { Action, ActionInput, ActionUpdate } from '../api/types';
import { removeAction, storeAction } from '../stores/cache/actionUpdates';
import { queryKeys } from '../stores/cache/queryKeys';

/** All of a review's actions: open ones first, by due date, undated last. */
export function useActions(reviewId: string): UseQueryResult<Action[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: queryKeys.actions(reviewId),
    queryFn: () => fetchActions(client, reviewId),
  });
}

export function useCreateAction(reviewId: string): FormMutation<ActionInput, Action> {
  const { client, queryClient } = useAccount();
  return useFormMutation({
    mutationFn: (input) => createAction(client, reviewId, input),
    onSuccess: (action) => storeAction(queryClient, reviewId, action),
  });
}

/** An omitted field stays unchanged. Null clears `assigneeId` and `dueDate`. */
export function useUpdateAction(
  reviewId: string,
): FormMutation<ActionUpdate & { actionId: string }, Action> {
  const { client, queryClient } = useAccount();
  return useFormMutation({
    mutationFn: ({ actionId, ...update }) => updateAction(client, actionId, update),
    onSuccess: (action) => storeAction(queryClient, reviewId, action),
  });
}

export function useSetActionCompleted(
  reviewId: string,
): Mutation<{ actionId: string; isCompleted: boolean }, Action> {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: ({ actionId, isCompleted }) => updateAction(client, actionId, { isCompleted }),
    onSuccess: (action) => storeAction(queryClient, reviewId, action),
  });
}

export function useDeleteAction(reviewId: string, actionId: string): Mutation {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => deleteAction(client, actionId),
    onSuccess: () => removeAction(queryClient, reviewId, actionId),
  });
}
