import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

export interface Notice {
  id: string;
  message: string;
  /** A `refusal` reports a queued write that the server refused. It stays until dismissed. */
  kind: 'info' | 'error' | 'refusal';
}

/** Holds the latest transient notice. Refusals are stored with their account's queue. */
export interface NoticeStore extends StoreApi<{ notice: Notice | undefined }> {
  showInfo: (message: string) => void;
  showError: (message: string) => void;
  dismissNotice: (noticeId: string) => void;
}

export function createNotice(kind: Notice['kind'], message: string): Notice {
  return { id: randomUUID(), kind, message };
}

export function createNoticeStore(): NoticeStore {
  const store = createStore<{ notice: Notice | undefined }>(() => ({ notice: undefined }));

  return {
    ...store,
    showInfo: (message) => store.setState({ notice: createNotice('info', message) }),
    showError: (message) => store.setState({ notice: createNotice('error', message) }),
    dismissNotice(noticeId) {
      if (store.getState().notice?.id === noticeId) store.setState({ notice: undefined });
    },
  };
}
