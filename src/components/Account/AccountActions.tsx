import type { ReactElement } from 'react';

import { useHasPendingWrites } from '../../hooks/pendingWrites';
import { useDeleteAccount, useSignOut } from '../../hooks/session';
import { Button } from '../Common/Button';
import type { Confirmation } from '../Common/ConfirmationDialog';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';

const SIGN_OUT_CONFIRMATION: Confirmation = {
  title: 'Sign out?',
  message: 'You will need a new emailed code to sign in again.',
  confirmLabel: 'Sign out',
};

const PENDING_WRITES_CONFIRMATION: Confirmation = {
  title: 'Some answers have not been sent',
  message:
    'They are saved only on this phone, and signing out deletes them. Go online to send them first.',
  confirmLabel: 'Sign out and delete them',
  cancelLabel: 'Stay signed in',
  isDestructive: true,
};

const DELETE_ACCOUNT_CONFIRMATION: Confirmation = {
  title: 'Delete your account?',
  message:
    'Your name, email address, libraries and drafts are deleted, and the reviews you own are archived. Ratings you submitted stay in team results, with no link to you. This cannot be undone.',
  confirmLabel: 'Delete account',
  isDestructive: true,
};

export function AccountActions(): ReactElement {
  const hasPendingWrites = useHasPendingWrites();
  const signOut = useConfirmedMutation(
    useSignOut(),
    hasPendingWrites ? PENDING_WRITES_CONFIRMATION : SIGN_OUT_CONFIRMATION,
  );
  const deleteAccount = useConfirmedMutation(useDeleteAccount(), DELETE_ACCOUNT_CONFIRMATION);

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out"
        variant="outline"
        isLoading={signOut.isPending}
        onPress={signOut.confirmAndMutate}
      />
      <Button
        label="Delete account"
        icon="trash-2"
        variant="destructiveText"
        isLoading={deleteAccount.isPending}
        onPress={deleteAccount.confirmAndMutate}
      />
    </>
  );
}
