import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionRow } from './ActionRow';
import type { Review } from '../../api/types';
import { useActions } from '../../hooks/actions';
import type { RootNavigation } from '../../navigation/types';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { LinkButton } from '../Common/LinkButton';
import { ListGroup } from '../Common/ListGroup';
import { RetryCallout } from '../Common/RetryCallout';
import { SectionHeader } from '../Common/SectionHeader';

interface RiskActionsProps {
  review: Review;
  riskId: string;
  riskTitle: string;
}

/** The "Actions" section of the risk sheet. */
export function RiskActions({ review, riskId, riskTitle }: RiskActionsProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const reviewId = review.id;

  return (
    <View>
      <SectionHeader title="Actions">
        {review.status === 'active' && (
          <LinkButton
            label="Add action"
            icon="plus"
            onPress={() => navigation.navigate('ActionEditor', { reviewId, riskId, riskTitle })}
          />
        )}
      </SectionHeader>
      <RiskActionRows reviewId={reviewId} riskId={riskId} />
    </View>
  );
}

function RiskActionRows({ reviewId, riskId }: { reviewId: string; riskId: string }): ReactElement {
  const { data, error, refetch } = useActions(reviewId);
  const actions = data?.filter((action) => action.riskId === riskId);

  if (!actions && error) {
    return <RetryCallout title="Actions didn’t load" onRetry={refetch} />;
  }
  if (!actions?.length) {
    return (
      <Card>
        <AppText variant="secondary" color="secondaryText">
          {actions ? 'No actions for this risk.' : 'Loading actions…'}
        </AppText>
      </Card>
    );
  }
  return (
    <ListGroup>
      {actions.map((action) => (
        <ActionRow key={action.id} reviewId={reviewId} action={action} />
      ))}
    </ListGroup>
  );
}
