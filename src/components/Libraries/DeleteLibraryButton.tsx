import type { ReactElement } from 'react';

import { useDeleteLibrary } from '../../hooks/libraries';
import { Button } from '../Common/Button';
import type { Confirmation } from '../Common/ConfirmationDialog';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete this library?',
  message:
    'This cannot be undone. If a review uses it, archive that review first: it keeps its copy of the risks.',
  confirmLabel: 'Delete library',
  isDestructive: true,
};

interface DeleteLibraryButtonProps {
  libraryId: string;
  onDeleted: () => void;
}

export function DeleteLibraryButton({
  libraryId,
  onDeleted,
}: DeleteLibraryButtonProps): ReactElement {
  const deletion = useConfirmedMutation(
    useDeleteLibrary(libraryId),
    DELETE_CONFIRMATION,
    onDeleted,
  );

  return (
    <Button
      label="Delete library"
      icon="trash-2"
      variant="destructiveText"
      isLoading={deletion.isPending}
      onPress={deletion.confirmAndMutate}
    />
  );
}
