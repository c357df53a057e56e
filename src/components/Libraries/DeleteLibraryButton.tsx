import type { ReactElement } from 'react';

import { useDeleteLibrary } from '../../hooks/libraries';
import { Button } from '../Common/Button';
import { useConfirmation } from '../Common/ConfirmationProvider';

interface DeleteLibraryButtonProps {
  libraryId: string;
  onDeleted: () => void;
}

export function DeleteLibraryButton({
  libraryId,
  onDeleted,
}: DeleteLibraryButtonProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const deleteLibrary = useDeleteLibrary();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this library?',
      message:
        'This cannot be undone. If a review uses it, archive that review first: it keeps its copy of the risks.',
      confirmLabel: 'Delete library',
      isDestructive: true,
    });
    if (isConfirmed) deleteLibrary.mutate({ libraryId }, { onSuccess: onDeleted });
  }

  return (
    <Button
      label="Delete library"
      icon="trash-2"
      variant="destructiveText"
      isLoading={deleteLibrary.isPending}
      onPress={confirmDeletion}
    />
  );
}
