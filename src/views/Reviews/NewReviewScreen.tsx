import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import type { ReviewType } from '../../api/types';
import { FormHeader } from '../../components/Common/FormHeader';
import { Screen } from '../../components/Common/Screen';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { useDiscardGuard } from '../../components/Common/useDiscardGuard';
import { useFormErrorHandler } from '../../components/Common/useFormErrorHandler';
import { LibraryField } from '../../components/Reviews/LibraryField';
import {
  CadenceField,
  DescriptionField,
  TitleField,
  TypeField,
} from '../../components/Reviews/ReviewFields';
import {
  reviewSchema,
  selectLibrary,
  type ReviewFormValues,
} from '../../components/Reviews/reviewForm';
import { useLibraries } from '../../hooks/libraries';
import { useCreateReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

const DEFAULT_TYPE = 'project';

export function NewReviewScreen({ navigation, route }: ScreenProps<'NewReview'>): ReactElement {
  const pickedLibraryId = route.params?.libraryId;
  const librariesQuery = useLibraries();
  const createReview = useCreateReview();
  const [type, setType] = useState<ReviewType>(DEFAULT_TYPE);
  const { control, formState, handleSubmit, setError } = useForm<ReviewFormValues>({
    resolver: standardSchemaResolver(reviewSchema),
    defaultValues: { title: '', cadence: 'none', description: '' },
  });
  const { isDirty, isSubmitted } = formState;
  const disableGuard = useDiscardGuard(
    isDirty || type !== DEFAULT_TYPE || pickedLibraryId !== undefined,
  );
  const handleError = useFormErrorHandler(setError, ['title', 'description']);
  const library = selectLibrary(librariesQuery.data ?? [], type, pickedLibraryId);

  function getLibraryError(): string | undefined {
    if (library?.riskCount === 0) return 'Add a risk to this library, or choose another.';
    if (library) return undefined;
    if (librariesQuery.error) return getErrorMessage(librariesQuery.error);
    return isSubmitted ? 'The libraries are still loading. Try again in a moment.' : undefined;
  }

  function openInvite(reviewId: string): void {
    disableGuard();
    // With Review detail below it, every way of leaving Invite leads to the new review.
    navigation.reset({
      index: 2,
      routes: [
        { name: 'Home' },
        { name: 'ReviewDetail', params: { reviewId } },
        { name: 'Invite', params: { reviewId, isNewReview: true } },
      ],
    });
  }

  const submitForm = handleSubmit((values) => {
    // The keyboard would cover the library's error.
    Keyboard.dismiss();
    if (!library || library.riskCount === 0) return;
    createReview.mutate(
      { ...values, type, libraryId: library.id },
      { onSuccess: (review) => openInvite(review.id), onError: handleError },
    );
  });

  return (
    <Screen
      header={
        <FormHeader title="New review" isSaving={createReview.isPending} onSave={submitForm} />
      }
    >
      <ScreenScrollView>
        <TitleField control={control} autoFocus />
        <TypeField value={type} onChange={setType} />
        <CadenceField control={control} />
        <LibraryField library={library} error={getLibraryError()} />
        <DescriptionField control={control} />
      </ScreenScrollView>
    </Screen>
  );
}
