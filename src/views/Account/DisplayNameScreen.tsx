import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormHeader } from '../../components/Common/FormHeader';
import { FormTextField } from '../../components/Common/FormTextField';
import { Screen } from '../../components/Common/Screen';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { useDiscardGuard } from '../../components/Common/useDiscardGuard';
import { useFormErrorHandler } from '../../components/Common/useFormErrorHandler';
import { MAX_DISPLAY_NAME_LENGTH } from '../../config/limits';
import { useCurrentUser, useUpdateUser } from '../../hooks/session';
import { createRequiredTextSchema } from '../../utils/formSchemas';

const displayNameSchema = z.object({
  displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name.'),
});

export function DisplayNameScreen(): ReactElement {
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(displayNameSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const { closeForm } = useDiscardGuard(formState.isDirty);
  const handleError = useFormErrorHandler(setError, ['displayName']);

  const submitForm = handleSubmit((values) =>
    updateUser.mutate(values, { onSuccess: closeForm, onError: handleError }),
  );

  return (
    <Screen
      header={
        <FormHeader title="Display name" isSaving={updateUser.isPending} onSave={submitForm} />
      }
    >
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          hint="Colleagues see it in member lists and on your invitations, never with your ratings."
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </ScreenScrollView>
    </Screen>
  );
}
