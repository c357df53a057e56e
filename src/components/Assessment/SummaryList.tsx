import type { FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { AnswerRow } from './AnswerRow';
import { NotRelevantToggle } from './NotRelevantToggle';
import { RefusedAnswersHeader } from './RefusedAnswersHeader';
import { SummaryHeader } from './SummaryHeader';
import { buildSummaryItems, type Answer, type SummaryItem } from './summaryItems';
import { SummaryListFooter } from './SummaryListFooter';
import { UnratedRow } from './UnratedRow';
import type { Assessment } from '../../hooks/assessment';
import { spacing } from '../../theme';
import { ListGroupItem } from '../Common/ListGroup';
import { ScreenList } from '../Common/ScreenList';
import type { RefreshHandler } from '../Common/useRefreshControl';

const SHAKE_DISTANCE = 10;
const SHAKE_TIMING = { duration: 60 };
const SHAKE_SPRING = { mass: 1, stiffness: 900, damping: 14, energyThreshold: 0.001 };

export interface SummaryListHandle {
  /** Scrolls to the risks that block Submit, and shakes them. */
  revealUnratedRisks: () => void;
}

interface SummaryListProps {
  assessment: Assessment;
  onEdit: (answer: Answer) => void;
  onRefresh: RefreshHandler;
  ref: Ref<SummaryListHandle>;
}

export function SummaryList({
  assessment,
  onEdit,
  onRefresh,
  ref,
}: SummaryListProps): ReactElement {
  const listRef = useRef<FlashListRef<SummaryItem>>(null);
  const isMotionReduced = useReducedMotion();
  const shakeOffset = useSharedValue(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(() => buildSummaryItems(assessment, isExpanded), [assessment, isExpanded]);

  useImperativeHandle(ref, () => ({
    revealUnratedRisks() {
      // Unrated risks are the first items.
      void listRef.current?.scrollToIndex({
        index: 0,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
      shakeOffset.set(
        withSequence(withTiming(SHAKE_DISTANCE, SHAKE_TIMING), withSpring(0, SHAKE_SPRING)),
      );
    },
  }));

  function renderItem({ item }: { item: SummaryItem }): ReactElement {
    switch (item.type) {
      case 'unrated':
        return (
          <UnratedRow
            title={item.answer.risk.title}
            shakeOffset={shakeOffset}
            onPress={() => onEdit(item.answer)}
          />
        );
      case 'answer':
        return (
          <SpacedGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <AnswerRow answer={item.answer} onEdit={onEdit} />
          </SpacedGroupItem>
        );
      case 'refusedHeader':
        return (
          <SpacedGroupItem isFirst isLast={false}>
            <RefusedAnswersHeader assessment={assessment} />
          </SpacedGroupItem>
        );
      case 'notRelevantToggle':
        return (
          <SpacedGroupItem isFirst isLast={!isExpanded}>
            <NotRelevantToggle item={item} onPress={() => setIsExpanded(!isExpanded)} />
          </SpacedGroupItem>
        );
    }
  }

  return (
    <ScreenList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onRefresh={onRefresh}
      ListHeaderComponent={<SummaryHeader assessment={assessment} />}
      ListFooterComponent={<SummaryListFooter round={assessment.round} />}
    />
  );
}

function SpacedGroupItem(props: ComponentProps<typeof ListGroupItem>): ReactElement {
  return (
    <View style={props.isFirst && styles.groupStart}>
      <ListGroupItem {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  groupStart: { paddingTop: spacing.md },
});
