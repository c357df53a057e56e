import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { ColorName } from '../../theme';

interface CalloutProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  onPress?: () => void;
}

/** A card that explains the current state, and optionally leads to the next step. */
export function Callout({
  icon,
  iconColor = 'link',
  title,
  message,
  onPress,
}: CalloutProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={<Icon name={icon} size={22} color={iconColor} />}
        title={title}
        subtitle={message}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
    </ListGroup>
  );
}
