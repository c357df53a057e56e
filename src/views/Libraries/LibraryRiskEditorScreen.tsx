import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormHeader } from '../../components/Common/FormHeader';
import { RiskFields } from '../../components/Common/RiskFields';
import { Screen } from '../../components/Common/Screen';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { useDiscardGuard } from '../../components/Common/useDiscardGuard';
import { useNotices } from '../../hooks/notices';
import type { ScreenProps } from '../../navigation/types';
import { useLibraryDraft } from '../../stores/libraryDraft';
import { riskSchema } from '../../utils/formSchemas';
import { getTitleKey } from '../../utils/riskTitles';

export function LibraryRiskEditorScreen({ route }: ScreenProps<'LibraryRiskEditor'>): ReactElement {
  const { riskId } = route.params;
  const { risks, addRisks, updateRisk } = useLibraryDraft();
  const {
    title = '',
    description = '',
    category = '',
  } = risks.find(({ id }) => id === riskId) ?? {};
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(riskSchema),
    defaultValues: { title, description, category },
  });
  const { showNotice } = useNotices();
  const { closeForm } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    const titleKey = getTitleKey(values.title);
    if (risks.some((risk) => risk.id !== riskId && getTitleKey(risk.title) === titleKey)) {
      const message = 'This library already has a risk with this title.';
      setError('title', { message }, { shouldFocus: true });
      return;
    }

    if (riskId) {
      updateRisk({ ...values, id: riskId });
    } else {
      addRisks([values]);
      showNotice('Added at the end of the list.');
    }
    closeForm();
  });

  return (
    <Screen
      header={
        <FormHeader
          title={riskId ? 'Edit risk' : 'New risk'}
          saveLabel={riskId ? 'Done' : 'Add'}
          onSave={submitForm}
        />
      }
    >
      <ScreenScrollView>
        <RiskFields control={control} existingRisks={risks} shouldFocusTitle={!riskId} />
      </ScreenScrollView>
    </Screen>
  );
}
