import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Action } from '../../api/types';
import { useSetActionCompleted } from '../../hooks/actions';
import { colors, sizes } from '../../theme';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

interface ActionCheckboxProps {
  reviewId: string;
  action: Action;
}

function renderStatusIcon({ isCompleted, canEdit }: Action): ReactElement {
  if (isCompleted) return <Icon name="check-circle" size={22} color="success" />;
  return <Icon name={canEdit ? 'circle' : 'lock'} size={canEdit ? 22 : 18} color="secondaryText" />;
}

/** Completes or reopens an action. For a member who may not edit it, this is only an icon. */
export function ActionCheckbox({ reviewId, action }: ActionCheckboxProps): ReactElement {
  const { mutate: setCompleted, isPending } = useSetActionCompleted(reviewId);
  if (!action.canEdit) return <View style={styles.checkbox}>{renderStatusIcon(action)}</View>;

  return (
    <Touchable
      role="checkbox"
      aria-label={`Done: ${action.text}`}
      aria-checked={action.isCompleted}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => setCompleted({ actionId: action.id, isCompleted: !action.isCompleted })}
      style={styles.checkbox}
    >
      {isPending ? <ActivityIndicator aria-hidden color={colors.text} /> : renderStatusIcon(action)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
