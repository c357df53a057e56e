import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';

import { colors, type ColorName } from '../../theme';

export type IconName = ComponentProps<typeof Feather>['name'];

export const iconFontAssets = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
