import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RiskEntry, RiskGroup } from './riskEntries';
import { RiskRow } from './RiskRow';
import type { RootNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { LinkButton } from '../Common/LinkButton';
import { ListGroupItem } from '../Common/ListGroup';
import { ScreenList } from '../Common/ScreenList';
import { SectionHeader } from '../Common/SectionHeader';
import type { RefreshHandler } from '../Common/useRefreshControl';

const GROUP_TITLES: Record<RiskGroup, string | null> = {
  ranked: null,
  singleRater: 'Rated by one person',
  unscored: 'Not scored',
  unrated: 'Needs a rating',
  notRelevant: 'Not relevant',
  unanswered: 'Not answered',
};

interface RiskListProps {
  entries: readonly RiskEntry[];
  roundNumber: number;
  header: ReactElement;
  onSelect: (riskId: string) => void;
  onRefresh: RefreshHandler;
  ref: Ref<FlashListRef<RiskEntry>>;
}

export function RiskList({
  entries,
  roundNumber,
  header,
  onSelect,
  onRefresh,
  ref,
}: RiskListProps): ReactElement {
  // With a stable function, a progress event renders the header but no row.
  const renderEntry = useCallback(
    ({ item, index }: ListRenderItemInfo<RiskEntry>): ReactElement => {
      const isFirst = entries[index - 1]?.group !== item.group;
      const isLast = entries[index + 1]?.group !== item.group;
      const groupTitle = isFirst ? GROUP_TITLES[item.group] : null;

      return (
        <>
          {groupTitle !== null && (
            <View style={index > 0 && styles.laterGroupHeader}>
              <SectionHeader title={groupTitle} />
            </View>
          )}
          <ListGroupItem isFirst={isFirst} isLast={isLast}>
            <RiskRow entry={item} roundNumber={roundNumber} onPress={onSelect} />
          </ListGroupItem>
        </>
      );
    },
    [entries, roundNumber, onSelect],
  );

  return (
    <ScreenList
      ref={ref}
      data={entries}
      keyExtractor={(entry) => entry.riskId}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListFooterComponent={entries.length > 0 ? ScoresHelpLink : null}
      onRefresh={onRefresh}
    />
  );
}

function ScoresHelpLink(): ReactElement {
  const navigation = useNavigation<RootNavigation>();

  return (
    <View style={styles.footer}>
      <LinkButton
        label="How scores work"
        icon="help-circle"
        onPress={() => navigation.navigate('ScoresHelp')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  laterGroupHeader: { paddingTop: spacing.lg },
  footer: { paddingTop: spacing.sm },
});
