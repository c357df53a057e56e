import type { ReactElement } from 'react';

import { getAssigneeLabel } from './assignees';
import type { Member } from '../../api/types';
import { Field } from '../Common/Field';
import { Icon } from '../Common/Icon';
import { ListGroup } from '../Common/ListGroup';
import { ListRow } from '../Common/ListRow';

interface AssigneeFieldProps {
  assignee: Member | null;
  error: string | undefined;
  onPress: () => void;
}

export function AssigneeField({ assignee, error, onPress }: AssigneeFieldProps): ReactElement {
  const label = getAssigneeLabel(assignee);

  return (
    <Field label="Assignee (optional)" error={error}>
      <ListGroup>
        <ListRow
          aria-label={`Assignee, ${label}`}
          leading={<Icon name="user" size={22} color="link" />}
          title={label}
          hasChevron
          onPress={onPress}
        />
      </ListGroup>
    </Field>
  );
}
