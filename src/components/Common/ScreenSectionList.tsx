import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { ListGroupItem } from './ListGroup';
import { ScreenList } from './ScreenList';
import { SectionHeader } from './SectionHeader';
import type { RefreshHandler } from './useRefreshControl';
import { sizes, spacing } from '../../theme';

interface Section<Item> {
  key: string;
  title: string;
  actions?: ReactNode;
  items: readonly Item[];
}

type Row<Item> =
  | { type: 'heading'; key: string; title: string; actions: ReactNode }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function buildRows<Item extends { id: string }>({
  key,
  title,
  actions,
  items,
}: Section<Item>): Row<Item>[] {
  if (items.length === 0) return [];
  const itemRows = items.map((item, index): Row<Item> => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: 'heading', key, title, actions }, ...itemRows];
}

export interface ListContainerProps {
  header: ReactNode;
  footer?: ReactNode;
  onRefresh: RefreshHandler;
  renderScrollComponent?: (props: ScrollViewProps) => ReactElement;
}

interface ScreenSectionListProps<Item> extends ListContainerProps {
  /** A section without items is omitted. */
  sections: readonly Section<Item>[];
  renderItem: (item: Item) => ReactElement;
}

/** A virtualised screen body, with a titled card of rows for each section. */
export function ScreenSectionList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  footer,
  ...listProps
}: ScreenSectionListProps<Item>): ReactElement {
  return (
    <ScreenList
      data={sections.flatMap(buildRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      renderItem={({ item: row }) =>
        row.type === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeader title={row.title}>{row.actions}</SectionHeader>
          </View>
        ) : (
          <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
            {renderItem(row.item)}
          </ListGroupItem>
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  heading: {
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget + spacing.xs,
    paddingTop: spacing.sm,
  },
  footer: { paddingTop: spacing.lg },
});
