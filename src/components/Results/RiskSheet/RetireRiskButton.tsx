import type { ReactElement } from 'react';

import { useNotices } from '../../../hooks/notices';
import { useSetRiskRetired } from '../../../hooks/reviews';
import { Button } from '../../Common/Button';

interface RetireRiskButtonProps {
  reviewId: string;
  riskId: string;
  isRetired: boolean;
}

/** Needs no confirmation: no result changes, and the same button reverses it. */
export function RetireRiskButton({
  reviewId,
  riskId,
  isRetired,
}: RetireRiskButtonProps): ReactElement {
  const setRiskRetired = useSetRiskRetired(reviewId);
  const { showNotice } = useNotices();

  function toggleRetirement(): void {
    const notice = isRetired
      ? 'Later rounds will include this risk'
      : 'Later rounds will leave this risk out';
    setRiskRetired.mutate(
      { riskId, isRetired: !isRetired },
      { onSuccess: () => showNotice(notice) },
    );
  }

  return (
    <Button
      label={isRetired ? 'Restore to later rounds' : 'Retire from later rounds'}
      icon={isRetired ? 'rotate-ccw' : 'archive'}
      variant="text"
      isLoading={setRiskRetired.isPending}
      onPress={toggleRetirement}
    />
  );
}
