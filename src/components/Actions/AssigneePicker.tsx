import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAssigneeLabel, listAssignableMembers } from './assignees';
import type { Member } from '../../api/types';
import { sizes, spacing } from '../../theme';
import { matchesSearch } from '../../utils/text';
import { Avatar } from '../Common/Avatar';
import { EmptyState } from '../Common/EmptyState';
import { HeaderButton } from '../Common/HeaderButton';
import { Icon } from '../Common/Icon';
import { ListGroupItem } from '../Common/ListGroup';
import { ListRow } from '../Common/ListRow';
import { Screen } from '../Common/Screen';
import { ScreenHeader } from '../Common/ScreenHeader';
import { ScreenList } from '../Common/ScreenList';
import { InputBox } from '../Common/TextField';
import { useBackHandler } from '../Common/useBackHandler';

const TITLE = 'Assign to';
const MIN_SEARCHABLE_MEMBER_COUNT = 8;

interface AssigneePickerProps {
  members: readonly Member[];
  selectedId: string | null;
  onSelect: (memberId: string | null) => void;
  onClose: () => void;
}

/** Covers the whole form, so that its search field and list have room beside the keyboard. */
export function AssigneePicker({
  members,
  selectedId,
  onSelect,
  onClose,
}: AssigneePickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const assignableMembers = useMemo(() => listAssignableMembers(members), [members]);
  const options = [null, ...assignableMembers]
    .map((member) => ({ id: member?.id ?? null, label: getAssigneeLabel(member), member }))
    .filter(({ label }) => matchesSearch(label, searchText));
  useBackHandler(onClose);

  const header = (
    <>
      <ScreenHeader
        title={TITLE}
        leading={<HeaderButton label="Cancel" isPrimary={false} onPress={onClose} />}
      />
      {assignableMembers.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
        <View style={styles.search}>
          <InputBox
            aria-label="Search members"
            placeholder="Search members"
            value={searchText}
            onChangeText={setSearchText}
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
      )}
    </>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={TITLE}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Screen header={header}>
        <ScreenList
          data={options}
          keyExtractor={({ id }) => String(id)}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title="Nobody found"
              message="Only people who have joined this review can be assigned."
            />
          }
          renderItem={({ item: { id, label, member }, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
              <ListRow
                role="radio"
                aria-checked={id === selectedId}
                leading={<AssigneeAvatar name={member?.displayName} />}
                title={label}
                trailing={id === selectedId && <Icon name="check-circle" color="primary" />}
                onPress={() => {
                  onSelect(id);
                  onClose();
                }}
              />
            </ListGroupItem>
          )}
        />
      </Screen>
    </View>
  );
}

function AssigneeAvatar({ name }: { name: string | null | undefined }): ReactElement {
  if (name) return <Avatar name={name} />;
  return (
    <View style={styles.unassignedIcon}>
      <Icon name="user-x" color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  unassignedIcon: { width: sizes.avatar, alignItems: 'center' },
});
