import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '../Common/Button';

const MIN_WIDTH_FOR_ICONS = 360;

/** One of two buttons on a line. It omits its icon on a narrow phone, so that both still fit. */
export function PairedButton({
  icon,
  ...buttonProps
}: ComponentProps<typeof Button>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Button icon={width / fontScale >= MIN_WIDTH_FOR_ICONS ? icon : undefined} {...buttonProps} />
  );
}
