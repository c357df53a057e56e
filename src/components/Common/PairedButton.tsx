import type { ComponentProps, ReactElement } from 'react';

import { Button } from './Button';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** One of two buttons on a line. It omits its icon on a narrow screen, so that both still fit. */
export function PairedButton({
  icon,
  ...buttonProps
}: ComponentProps<typeof Button>): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  return <Button icon={isNarrowScreen ? undefined : icon} {...buttonProps} />;
}
