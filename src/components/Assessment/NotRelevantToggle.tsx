import type { ReactElement } from 'react';

import type { NotRelevantToggleItem } from './summaryItems';
import { formatCount, formatNumber } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';

interface NotRelevantToggleProps {
  item: NotRelevantToggleItem;
  onPress: () => void;
}

export function NotRelevantToggle({ item, onPress }: NotRelevantToggleProps): ReactElement {
  const { answerCount, unsubmittedEditCount, isExpanded } = item;

  return (
    <ListRow
      aria-expanded={isExpanded}
      title="Not relevant"
      subtitle={
        unsubmittedEditCount > 0
          ? `${formatCount(unsubmittedEditCount, 'change')} not submitted`
          : undefined
      }
      subtitleColor="attention"
      trailing={
        <>
          <AppText variant="secondary" color="secondaryText">
            {formatNumber(answerCount)}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
        </>
      }
      onPress={onPress}
    />
  );
}
