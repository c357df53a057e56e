import type { Clients } from '../cache/offlineQueries';
import type { CachePersister } from '../cache/persister';
import type { NoticeStore } from '../notices';
import type { QueueStore } from './queueStore';

/** One account's queue, and the parts that sending it involves. */
export interface QueueContext extends Clients {
  queue: QueueStore;
  persister: CachePersister;
  notices: NoticeStore;
}
