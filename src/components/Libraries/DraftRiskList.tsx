import { useState, type ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { DraftRiskRow } from './DraftRiskRow';
import type { Risk } from '../../api/types';
import { useLibraryDraft } from '../../stores/libraryDraft';
import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { EmptyState } from '../Common/EmptyState';
import { Pager } from '../Common/Pager';

// A sortable grid mounts every row, so a long library is shown a page at a time.
const PAGE_SIZE = 50;

const renderRow: SortableGridRenderItem<Risk> = ({ item }) => <DraftRiskRow risk={item} />;

interface DraftRiskListProps {
  /** The scroll view to move when a row is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function DraftRiskList({ scrollViewRef }: DraftRiskListProps): ReactElement {
  const { risks, moveRisk } = useLibraryDraft();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  if (risks.length === 0) {
    return (
      <EmptyState
        icon="layers"
        title="No risks yet"
        message="Add your own, start from a built-in library, or import a spreadsheet."
      />
    );
  }

  const lastPageIndex = Math.ceil(risks.length / PAGE_SIZE) - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * PAGE_SIZE;
  const pageRisks = risks.slice(startIndex, startIndex + PAGE_SIZE);

  return (
    <>
      {lastPageIndex > 0 && (
        <Pager
          itemName="page"
          onPrevious={pageIndex > 0 ? () => setRequestedPageIndex(pageIndex - 1) : undefined}
          onNext={
            pageIndex < lastPageIndex ? () => setRequestedPageIndex(pageIndex + 1) : undefined
          }
        >
          <AppText variant="bodyStrong">
            Risks {startIndex + 1}–{startIndex + pageRisks.length}
          </AppText>
        </Pager>
      )}
      <Sortable.Grid
        key={pageIndex}
        data={pageRisks}
        renderItem={renderRow}
        rowGap={spacing.xs}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        scrollableRef={scrollViewRef}
        onDragEnd={({ fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) moveRisk(startIndex + fromIndex, startIndex + toIndex);
        }}
      />
    </>
  );
}
