import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { Risk } from '../../api/types';
import type { RootNavigation } from '../../navigation/types';
import { useLibraryDraft } from '../../stores/libraryDraft';
import { colors, radii, sizes, spacing } from '../../theme';
import { useConfirmation } from '../Common/ConfirmationProvider';
import { Icon } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';
import { OverflowMenu } from '../Common/OverflowMenu';

interface DraftRiskRowProps {
  risk: Risk;
}

export function DraftRiskRow({ risk }: DraftRiskRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const requestConfirmation = useConfirmation();
  const { risks, moveRisk, deleteRisk } = useLibraryDraft();
  const index = risks.findIndex(({ id }) => id === risk.id);

  function openRisk(): void {
    navigation.navigate('LibraryRiskEditor', { riskId: risk.id });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this risk?',
      message: risk.title,
      confirmLabel: 'Delete risk',
      isDestructive: true,
    });
    if (isConfirmed) deleteRisk(risk.id);
  }

  const menu = (
    <OverflowMenu
      label={`Options for ${risk.title}`}
      placement="row"
      items={[
        { label: 'Edit', icon: 'edit-2', onPress: openRisk },
        index > 0 && {
          label: 'Move up',
          icon: 'arrow-up',
          onPress: () => moveRisk(index, index - 1),
        },
        index < risks.length - 1 && {
          label: 'Move down',
          icon: 'arrow-down',
          onPress: () => moveRisk(index, index + 1),
        },
        { label: 'Delete', icon: 'trash-2', isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );

  return (
    <View style={styles.row}>
      <ListRow title={risk.title} subtitle={risk.category} onPress={openRisk} action={menu} />
      <Sortable.Handle style={styles.handle}>
        <View testID="drag-handle">
          <Icon name="menu" color="secondaryText" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  // The handle lies over this padding and the row's own.
  row: {
    paddingLeft: sizes.touchTarget - spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.xs,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
