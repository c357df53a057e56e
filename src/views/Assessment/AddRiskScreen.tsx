import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Risk } from '../../api/types';
import { RatingSheet } from '../../components/Assessment/RatingSheet';
import { useLiveAssessment } from '../../components/Assessment/useLiveAssessment';
import { Callout } from '../../components/Common/Callout';
import { FormHeader } from '../../components/Common/FormHeader';
import { QueryContent } from '../../components/Common/QueryContent';
import { RiskFields } from '../../components/Common/RiskFields';
import { Screen } from '../../components/Common/Screen';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { useDiscardGuard } from '../../components/Common/useDiscardGuard';
import { useAssessmentActions } from '../../hooks/assessment';
import type { ScreenProps } from '../../navigation/types';
import { riskSchema } from '../../utils/formSchemas';

export function AddRiskScreen({ navigation, route }: ScreenProps<'AddRisk'>): ReactElement {
  const { reviewId, roundId } = route.params;
  const query = useLiveAssessment(reviewId, roundId);
  const { addRisk, saveResponse } = useAssessmentActions(reviewId, roundId);
  const [addedRisk, setAddedRisk] = useState<Risk>();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(riskSchema),
    defaultValues: { title: '', description: '', category: '' },
  });
  useDiscardGuard(formState.isDirty && !addedRisk);

  const submitForm = handleSubmit((values) => {
    const { risk, errorMessage } = addRisk(values);
    if (!risk) {
      setError('title', { message: errorMessage }, { shouldFocus: true });
      return;
    }
    // Its author finds the risk relevant, so they skip its card and rate it at once.
    saveResponse({ riskId: risk.id, relevant: true });
    setAddedRisk(risk);
  });

  return (
    <Screen
      header={<FormHeader title="Add a risk" saveLabel="Add" onSave={submitForm} />}
      sheet={
        addedRisk && (
          <RatingSheet risk={addedRisk} onSave={saveResponse} onClose={navigation.goBack} />
        )
      }
    >
      <QueryContent query={query}>
        {({ risks }) => (
          <ScreenScrollView>
            <RiskFields control={control} existingRisks={risks} shouldFocusTitle />
            <Callout
              icon="users"
              title="Your whole team gets this card"
              message="Nobody sees who added it. It can’t be edited afterwards."
            />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
