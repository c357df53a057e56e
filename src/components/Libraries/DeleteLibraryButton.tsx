import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/errors';
import { useDeleteLibrary } from '../../hooks/libraries';
import { Button } from '../Common/Button';
import { useConfirmation } from '../Common/ConfirmationProvider';
import { ErrorText } from '../Common/ErrorText';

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
      message: 'Past reviews keep their copy of its risks. This cannot be undone.',
      confirmLabel: 'Delete library',
      isDestructive: true,
    });
    if (isConfirmed) deleteLibrary.mutate({ libraryId }, { onSuccess: onDeleted });
  }

  return (
    <>
      {hasErrorCode(deleteLibrary.error, 'library_in_use') && (
        <ErrorText message="An active review uses this library. Archive that review first." />
      )}
      <Button
        label="Delete library"
        icon="trash-2"
        variant="destructiveText"
        isLoading={deleteLibrary.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
