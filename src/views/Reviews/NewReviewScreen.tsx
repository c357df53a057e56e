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
  const { isDirty, isSubmitting } = formState;
  const { disableGuard } = useDiscardGuard(
    isDirty || type !== DEFAULT_TYPE || pickedLibraryId !== undefined,
  );
  const handleError = useFormErrorHandler(setError, ['title', 'description']);
  const library = selectLibrary(librariesQuery.data ?? [], type, pickedLibraryId);

  function getLibraryError(): string | undefined {
    if (library?.riskCount === 0) return 'Add a risk to this library, or choose another.';
    return !library && librariesQuery.error ? getErrorMessage(librariesQuery.error) : undefined;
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

  const submitForm = handleSubmit(async (values) => {
    // The keyboard would cover the library's error.
    Keyboard.dismiss();
    const libraries = librariesQuery.data ?? (await librariesQuery.refetch()).data ?? [];
    const loadedLibrary = selectLibrary(libraries, type, pickedLibraryId);
    // The user may have discarded the form while the libraries were loading.
    if (!loadedLibrary?.riskCount || !navigation.isFocused()) return;
    createReview.mutate(
      { ...values, type, libraryId: loadedLibrary.id },
      { onSuccess: (review) => openInvite(review.id), onError: handleError },
    );
  });

  return (
    <Screen
      header={
        <FormHeader
          title="New review"
          isSaving={isSubmitting || createReview.isPending}
          onSave={submitForm}
        />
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
