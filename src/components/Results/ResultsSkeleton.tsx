import type { ReactElement } from 'react';

import { Skeleton } from '../Common/Skeleton';

/** The outline of the matrix and the first two rows. */
export function ResultsSkeleton(): ReactElement {
  return <Skeleton cardHeights={[320, 88, 88]} />;
}
