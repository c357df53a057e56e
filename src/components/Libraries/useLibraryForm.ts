import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useLayoutEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import type { Library, Risk } from '../../api/types';
import { MAX_LIBRARY_NAME_LENGTH } from '../../config/limits';
import { useSaveLibrary } from '../../hooks/libraries';
import { useNotices } from '../../hooks/notices';
import { selectAddableRisks, useLibraryDraft } from '../../stores/libraryDraft';
import { createRequiredTextSchema } from '../../utils/formSchemas';
import { formatCount } from '../../utils/text';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import { useFormErrorHandler } from '../Common/useFormErrorHandler';

const librarySchema = z.object({
  name: createRequiredTextSchema(MAX_LIBRARY_NAME_LENGTH, 'Give the library a name.'),
});

export interface LibraryFormOptions {
  /** Undefined for a new library. */
  libraryId: string | undefined;
  initialName: string;
  initialRisks: Risk[];
}

interface LibraryFormState {
  control: Control<z.infer<typeof librarySchema>>;
  isSaving: boolean;
  submitForm: () => void;
  /** Leaves without asking about unsaved changes. */
  closeForm: () => void;
  copyRisks: (sourceLibrary: Library) => void;
}

export function getCopyName(library: Library): string {
  return `${library.name} (copy)`;
}

export function useLibraryForm({
  libraryId,
  initialName,
  initialRisks,
}: LibraryFormOptions): LibraryFormState {
  const { showNotice } = useNotices();
  const saveLibrary = useSaveLibrary(libraryId);
  const { risks, isEdited, loadRisks, addRisks, clearDraft } = useLibraryDraft();
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    resolver: standardSchemaResolver(librarySchema),
    values: { name: initialName },
    resetOptions: { keepDirtyValues: true },
  });
  const { closeForm } = useDiscardGuard(formState.isDirty || isEdited);
  const handleError = useFormErrorHandler(setError, ['name']);

  useLayoutEffect(() => loadRisks(initialRisks), [loadRisks, initialRisks]);
  useEffect(() => clearDraft, [clearDraft]);

  function copyRisks(sourceLibrary: Library): void {
    const { addableRisks, warnings } = selectAddableRisks(
      useLibraryDraft.getState().risks,
      sourceLibrary.risks,
    );
    addRisks(addableRisks);
    if (getValues('name') === '') {
      setValue('name', getCopyName(sourceLibrary), { shouldDirty: true, shouldValidate: true });
    }
    const skipNote =
      warnings.length > 0 ? ` Skipped ${warnings.length}: already here, or over the limit.` : '';
    showNotice(`Added ${formatCount(addableRisks.length, 'risk')}.${skipNote}`);
  }

  const submitForm = handleSubmit(({ name }) => {
    const riskInputs = risks.map(({ title, description, category }) => ({
      title,
      description,
      category,
    }));
    saveLibrary.mutate({ name, risks: riskInputs }, { onSuccess: closeForm, onError: handleError });
  });

  return { control, isSaving: saveLibrary.isPending, submitForm, closeForm, copyRisks };
}
