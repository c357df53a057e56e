import type { ReactElement } from 'react';

import { Callout } from './Callout';

interface RetryCalloutProps {
  title: string;
  onRetry: () => void;
}

/** Replaces one section that failed to load, while the rest of the screen stays usable. */
export function RetryCallout({ title, onRetry }: RetryCalloutProps): ReactElement {
  return (
    <Callout
      icon="alert-triangle"
      iconColor="attention"
      title={title}
      message="Tap to try again."
      onPress={onRetry}
    />
  );
}
