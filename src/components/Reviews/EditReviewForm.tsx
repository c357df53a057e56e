import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { CadenceField, DescriptionField, TitleField } from './ReviewFields';
import { reviewSchema } from './reviewForm';
import type { Review } from '../../api/types';
import { useUpdateReview } from '../../hooks/reviews';
import { FormHeader } from '../Common/FormHeader';
import { Icon } from '../Common/Icon';
import { ListGroup } from '../Common/ListGroup';
import { ListRow } from '../Common/ListRow';
import { Screen } from '../Common/Screen';
import { ScreenScrollView } from '../Common/ScreenScrollView';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import { useFormErrorHandler } from '../Common/useFormErrorHandler';

export function EditReviewForm({ review }: { review: Review }): ReactElement {
  const updateReview = useUpdateReview(review.id);
  const [isOwnerFacilitating, setIsOwnerFacilitating] = useState(review.isOwnerFacilitating);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(reviewSchema),
    defaultValues: {
      title: review.title,
      cadence: review.cadence,
      description: review.description,
    },
  });
  const { closeForm } = useDiscardGuard(
    formState.isDirty || isOwnerFacilitating !== review.isOwnerFacilitating,
  );
  const handleError = useFormErrorHandler(setError, ['title', 'description']);

  const submitForm = handleSubmit((values) =>
    updateReview.mutate(
      { ...values, isOwnerFacilitating },
      { onSuccess: closeForm, onError: handleError },
    ),
  );

  return (
    <Screen
      header={
        <FormHeader title="Edit review" isSaving={updateReview.isPending} onSave={submitForm} />
      }
    >
      <ScreenScrollView>
        <TitleField control={control} />
        <CadenceField control={control} />
        <DescriptionField control={control} />
        <ListGroup>
          <ListRow
            role="checkbox"
            aria-checked={isOwnerFacilitating}
            title="I’m only facilitating"
            subtitle="The round won’t wait for your answers. You count only if you submit."
            leading={
              <Icon
                name={isOwnerFacilitating ? 'check-square' : 'square'}
                size={24}
                color={isOwnerFacilitating ? 'primary' : 'secondaryText'}
              />
            }
            onPress={() => setIsOwnerFacilitating(!isOwnerFacilitating)}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
