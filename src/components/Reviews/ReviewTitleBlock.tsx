import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTypeAndCadence } from './reviewLabels';
import type { Review } from '../../api/types';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { LinkButton } from '../Common/LinkButton';
import { TitleBlock } from '../Common/TitleBlock';

const COLLAPSED_LINE_COUNT = 2;
// More characters than fit in `COLLAPSED_LINE_COUNT` lines on any phone.
const LONG_DESCRIPTION_LENGTH = 160;

interface ReviewTitleBlockProps {
  review: Review;
  riskCount: number;
}

export function ReviewTitleBlock({ review, riskCount }: ReviewTitleBlockProps): ReactElement {
  const { title, description } = review;
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    description.length > LONG_DESCRIPTION_LENGTH ||
    description.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <TitleBlock title={title}>
      <AppText variant="secondary" color="secondaryText">
        {formatTypeAndCadence(review)} · {formatCount(riskCount, 'risk')}
      </AppText>
      {description !== '' && (
        <AppText
          variant="secondary"
          color="softText"
          numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          style={styles.description}
        >
          {description}
        </AppText>
      )}
      {isLong && (
        <View style={styles.toggle}>
          <LinkButton
            label={isExpanded ? 'Show less' : 'Show more'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </TitleBlock>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: spacing.xs },
  // The negative margins cancel the blank part of the button's touch target.
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
