import type { ComponentProps, ReactElement } from 'react';

import { useIsNarrowScreen } from './useIsNarrowScreen';
import { Button } from '../Common/Button';

/** One of two buttons on a line. It omits its icon on a narrow screen, so that both still fit. */
export function PairedButton({
  icon,
  ...buttonProps
}: ComponentProps<typeof Button>): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  return <Button icon={isNarrowScreen ? undefined : icon} {...buttonProps} />;
}
