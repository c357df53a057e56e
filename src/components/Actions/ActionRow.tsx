import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionCheckbox } from './ActionCheckbox';
import { describeAction, getActionStatus } from './actionStatus';
import type { Action } from '../../api/types';
import type { RootNavigation } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

interface ActionRowProps {
  reviewId: string;
  action: Action;
  shouldShowRisk?: boolean;
}

export function ActionRow({
  reviewId,
  action,
  shouldShowRisk = false,
}: ActionRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { id: actionId, riskId, riskTitle } = action;
  const isOverdue = getActionStatus(action) === 'overdue';

  const details = (
    <View style={styles.details}>
      <AppText variant="bodyStrong" color={action.isCompleted ? 'secondaryText' : 'text'}>
        {action.text}
      </AppText>
      <AppText variant="secondary" color={isOverdue ? 'error' : 'secondaryText'}>
        {describeAction(action)}
      </AppText>
      {shouldShowRisk && (
        <View style={styles.risk}>
          <AppText variant="caption" color="softText">
            {riskTitle}
          </AppText>
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.row}>
      {/* The key stops a recycled list row from inheriting another action's pending request. */}
      <ActionCheckbox key={actionId} reviewId={reviewId} action={action} />
      {action.canEdit ? (
        <Touchable
          accessibilityHint="Edits the action"
          onPress={() =>
            navigation.navigate('ActionEditor', { reviewId, riskId, riskTitle, actionId })
          }
          style={styles.content}
        >
          {details}
          <Icon name="chevron-right" color="secondaryText" />
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {details}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.xs,
  },
  details: { flex: 1 },
  risk: {
    marginTop: spacing.sm,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.primary,
  },
});
