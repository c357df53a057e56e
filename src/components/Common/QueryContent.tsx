import type { ReactElement, ReactNode } from 'react';

import { QueryPlaceholder } from './QueryPlaceholder';
import { isAccessError } from '../../api/errors';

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
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined && !isAccessError(query.error)) return children(query.data);
  return <QueryPlaceholder query={query} skeleton={skeleton} />;
}
