import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount, useDataLayer } from './dataLayer';
import { getErrorMessage } from '../api/errors';
import type { Notice } from '../stores/notices';

interface Notices {
  showNotice: (message: string) => void;
  showError: (error: unknown) => void;
}

interface CurrentNotice {
  notice: Notice | undefined;
  dismissNotice: () => void;
}

export function useNotices(): Notices {
  const { notices } = useDataLayer();
  return useMemo(
    () => ({
      showNotice: notices.showInfo,
      showError: (error) => notices.showError(getErrorMessage(error)),
    }),
    [notices],
  );
}

/** A transient notice covers a refusal, which returns afterwards. */
export function useCurrentNotice(): CurrentNotice {
  const { notices, queue } = useAccount();
  const transientNotice = useStore(notices, (state) => state.notice);
  const refusalNotice = useStore(queue, (state) => state.refusalNotices[0]);

  function dismissNotice(): void {
    if (transientNotice) notices.dismissNotice(transientNotice.id);
    else if (refusalNotice) queue.dismissRefusal(refusalNotice.id);
  }

  return { notice: transientNotice ?? refusalNotice, dismissNotice };
}
