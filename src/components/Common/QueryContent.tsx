import type { ReactElement, ReactNode } from 'react';

import { ErrorState, isAccessError } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, else its error, else a skeleton. Cached data outlives a failed refresh. */
export function QueryContent<Data>({
  query: { data, error, refetch },
  skeleton = <Skeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (data !== undefined && !isAccessError(error)) return children(data);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return skeleton;
}
