import type { ReactElement } from 'react';

import { useDeleteAction } from '../../hooks/actions';
import { Button } from '../Common/Button';
import type { Confirmation } from '../Common/ConfirmationDialog';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete this action?',
  message: 'It is deleted for everyone in the review. This cannot be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

interface DeleteActionButtonProps {
  reviewId: string;
  actionId: string;
  onDeleted: () => void;
}

export function DeleteActionButton({
  reviewId,
  actionId,
  onDeleted,
}: DeleteActionButtonProps): ReactElement {
  const deletion = useConfirmedMutation(
    useDeleteAction(reviewId, actionId),
    DELETE_CONFIRMATION,
    onDeleted,
  );

  return (
    <Button
      label="Delete action"
      icon="trash-2"
      variant="destructiveText"
      isLoading={deletion.isPending}
      onPress={deletion.confirmAndMutate}
    />
  );
}
