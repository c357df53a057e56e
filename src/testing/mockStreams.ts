import { ReadableStream, type ReadableStreamDefaultController } from 'node:stream/web';

import type { StreamFetch } from '../api/roundStream';
import type { Results, Round } from '../api/types';

/** Stands in for the server's event streams. A new stream stays silent until a test sends to it. */
export class MockStreams {
  /** The status that new connections get. */
  status = 200;
  connectionAttemptCount = 0;
  private readonly urls = new Map<ReadableStreamDefaultController, string>();

  get openCount() {
    return this.urls.size;
  }

  readonly fetchStream: StreamFetch = async (url, { signal }) => {
    this.connectionAttemptCount += 1;
    if (this.status !== 200) return { status: this.status, body: null };

    const body = new ReadableStream({
      start: (controller) => {
        this.urls.set(controller, url);
        signal.addEventListener('abort', () => {
          this.urls.delete(controller);
          controller.error(new Error('Aborted'));
        });
      },
    });
    return { status: 200, body: body as globalThis.ReadableStream };
  };

  sendBytes(roundId: string, bytes: Uint8Array) {
    this.urls.forEach((url, controller) => {
      if (url.endsWith(`/rounds/${roundId}/stream`)) controller.enqueue(bytes);
    });
  }

  sendProgress(round: Round) {
    this.sendEvent(round.id, 'progress', round);
  }

  sendResults(results: Results) {
    this.sendEvent(results.roundId, 'results', results);
  }

  endAll() {
    this.urls.forEach((_url, controller) => controller.close());
  }

  private sendEvent(roundId: string, name: string, data: unknown) {
    this.sendBytes(roundId, Buffer.from(`event: ${name}\r\ndata: ${JSON.stringify(data)}\r\n\r\n`));
  }
}
