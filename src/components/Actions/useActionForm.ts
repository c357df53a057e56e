import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import type { Action } from '../../api/types';
import { MAX_ACTION_TEXT_LENGTH } from '../../config/limits';
import { useCreateAction, useUpdateAction } from '../../hooks/actions';
import { createRequiredTextSchema } from '../../utils/formSchemas';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import { useFormErrorHandler } from '../Common/useFormErrorHandler';

const actionSchema = z.object({
  text: createRequiredTextSchema(MAX_ACTION_TEXT_LENGTH, 'Say what needs to be done.'),
  assigneeId: z.string().nullable(),
  dueDate: z.string().nullable(),
});

type ActionFormValues = z.infer<typeof actionSchema>;

interface ActionFormState {
  control: Control<ActionFormValues>;
  isSaving: boolean;
  submitForm: () => void;
  /** Leaves the screen without asking about unsaved changes. */
  closeForm: () => void;
}

/** Edits `action`, or adds an action to the risk if it is undefined. */
export function useActionForm(
  reviewId: string,
  riskId: string,
  action: Action | undefined,
): ActionFormState {
  const createAction = useCreateAction(reviewId);
  const updateAction = useUpdateAction(reviewId);
  const { control, formState, handleSubmit, setError } = useForm<ActionFormValues>({
    resolver: standardSchemaResolver(actionSchema),
    defaultValues: {
      text: action?.text ?? '',
      assigneeId: action?.assignee?.id ?? null,
      dueDate: action?.dueDate ?? null,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const { closeForm } = useDiscardGuard(isDirty);
  const handleError = useFormErrorHandler(setError, ['text', 'assigneeId', 'dueDate']);

  function saveAction(values: ActionFormValues): void {
    const callbacks = { onSuccess: closeForm, onError: handleError };
    if (!action) return createAction.mutate({ riskId, ...values }, callbacks);

    // Untouched fields are omitted, so that a colleague's edit made in the meantime survives.
    const changes = {
      text: dirtyFields.text ? values.text : undefined,
      assigneeId: dirtyFields.assigneeId ? values.assigneeId : undefined,
      dueDate: dirtyFields.dueDate ? values.dueDate : undefined,
    };
    updateAction.mutate({ actionId: action.id, ...changes }, callbacks);
  }

  return {
    control,
    isSaving: createAction.isPending || updateAction.isPending,
    submitForm: handleSubmit(saveAction),
    closeForm,
  };
}
