import { useState, type ReactElement } from 'react';

import { formatInvalidEntries, parseEmailList } from './emailList';
import { getErrorMessage } from '../../api/errors';
import type { Review } from '../../api/types';
import { useSendInvites } from '../../hooks/invitations';
import { useNotices } from '../../hooks/notices';
import { formatCount } from '../../utils/text';
import { HeaderButton } from '../Common/HeaderButton';
import { TextField } from '../Common/TextField';
import { useDiscardGuard } from '../Common/useDiscardGuard';

/** The server skips the addresses in `emails` that have already joined. */
function formatInviteResult({ members }: Review, emails: readonly string[]): string {
  const invitedCount = emails.filter((email) =>
    members.some((member) => member.email === email && member.status === 'invited'),
  ).length;
  const joinedCount = emails.length - invitedCount;
  return [
    invitedCount > 0 && `${formatCount(invitedCount, 'person', 'people')} invited.`,
    joinedCount > 0 && `${formatCount(joinedCount, 'person has', 'people have')} already joined.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Invites the valid addresses, and leaves the invalid entries in the field to be corrected. */
export function InviteForm({ reviewId }: { reviewId: string }): ReactElement {
  const sendInvites = useSendInvites(reviewId);
  const { showNotice } = useNotices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  useDiscardGuard(text.trim() !== '');

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function submitForm(): void {
    if (sendInvites.isPending) return;
    const { emails, invalidEntries } = parseEmailList(text);
    const entryError = invalidEntries.length > 0 ? formatInvalidEntries(invalidEntries) : undefined;
    if (emails.length === 0) {
      setError(entryError ?? 'Enter an email address, such as name@company.com.');
      return;
    }

    function handleSuccess(review: Review): void {
      // Text that was edited during the request stays as it is.
      setText((currentText) => (currentText === text ? invalidEntries.join(', ') : currentText));
      setError(entryError);
      showNotice(formatInviteResult(review, emails));
    }

    setError(undefined);
    sendInvites.mutate(
      { emails },
      { onSuccess: handleSuccess, onError: (sendError) => setError(getErrorMessage(sendError)) },
    );
  }

  return (
    <TextField
      label="Invite by email"
      placeholder="One address or a list"
      value={text}
      error={error}
      onChangeText={handleChangeText}
      inputMode="email"
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      submitBehavior="submit"
      onSubmitEditing={submitForm}
      trailing={
        <HeaderButton label="Send" isLoading={sendInvites.isPending} onPress={submitForm} />
      }
    />
  );
}
