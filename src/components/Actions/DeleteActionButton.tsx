import type { ReactElement } from 'react';

import { useDeleteAction } from '../../hooks/actions';
import { Button } from '../Common/Button';
import { useConfirmation } from '../Common/ConfirmationProvider';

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
  const requestConfirmation = useConfirmation();
  const deleteAction = useDeleteAction(reviewId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this action?',
      message: 'It is deleted for everyone in the review. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteAction.mutate({ actionId }, { onSuccess: onDeleted });
  }

  return (
    <Button
      label="Delete action"
      icon="trash-2"
      variant="destructiveText"
      isLoading={deleteAction.isPending}
      onPress={confirmDeletion}
    />
  );
}
