import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { TypedKey } from './queryKeys';

/** Marks the matching queries as out of date, and refetches those that are on screen. */
export async function invalidateKeys(queryClient: QueryClient, keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Changes a part of the cached data, if there is any. The rest counts as no fresher than before. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: TypedKey<Data>,
  patch: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey as QueryKey);
  if (state?.data === undefined) return;

  queryClient.setQueryData(queryKey as QueryKey, patch(state.data), {
    updatedAt: state.dataUpdatedAt,
  });
  if (state.isInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Applies an acknowledged change. A fetch in flight may predate the change, so it is restarted. */
export async function applyServerChange<Data>(
  queryClient: QueryClient,
  queryKey: TypedKey<Data>,
  patch: (data: Data) => Data,
): Promise<void> {
  const isFetching = queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching';
  if (isFetching) await queryClient.cancelQueries({ queryKey });
  patchQueryData(queryClient, queryKey, patch);
  if (isFetching) void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}

/** Stores a complete value from the server, and cancels any older fetch of it. */
export async function replaceQueryData<Data>(
  queryClient: QueryClient,
  queryKey: TypedKey<Data>,
  data: Data,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey as QueryKey, data);
}

export function removeListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: TypedKey<Item[]>,
  itemId: string,
): Promise<void> {
  return applyServerChange(queryClient, queryKey, (items) =>
    items.filter(({ id }) => id !== itemId),
  );
}

/** Returns `items` with `item` in place of the one with its id, or else at the start. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [item, ...items];
  return items.map((existingItem) => (existingItem.id === item.id ? item : existingItem));
}
