import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface QueryPlaceholderProps {
  query: { error: unknown; refetch: () => unknown };
  skeleton?: ReactElement;
}

/** Replaces a query's missing data with its error, or with a skeleton while it loads. */
export function QueryPlaceholder({
  query: { error, refetch },
  skeleton = <Skeleton />,
}: QueryPlaceholderProps): ReactElement {
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
}
