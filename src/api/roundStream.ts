import { createParser } from 'eventsource-parser';
import { fetch as expoFetch } from 'expo/fetch';

import { REQUEST_TIMEOUT_MS } from './client';
import { createConnectionError } from './errors';
import type { Results, Round } from './types';

// The server pings every 15 s. iOS never times out a silent connection by itself.
const IDLE_TIMEOUT_MS = 35_000;

export type StreamFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

export interface StreamOptions {
  apiUrl: string;
  token?: string;
  /** Replaces the network transport. */
  fetchStream?: StreamFetch;
}

interface RoundSubscription {
  roundId: string;
  signal: AbortSignal;
  onProgress: (round: Round) => void;
  onResults: (results: Results) => void;
}

/** Reads one connection. Resolves when the server ends it; rejects on failure, silence or abort. */
export async function readRoundStream(
  { apiUrl, token, fetchStream = expoFetch }: StreamOptions,
  { roundId, signal, onProgress, onResults }: RoundSubscription,
): Promise<void> {
  const abortController = new AbortController();
  const disconnect = (): void => abortController.abort();
  signal.addEventListener('abort', disconnect);
  let idleTimer = setTimeout(disconnect, REQUEST_TIMEOUT_MS);

  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ event, data }) {
      if (event === 'progress') onProgress(JSON.parse(data));
      if (event === 'results') onResults(JSON.parse(data));
    },
  });

  try {
    const response = await fetchStream(`${apiUrl}/rounds/${roundId}/stream`, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: abortController.signal,
    });
    if (response.status !== 200 || !response.body) throw createConnectionError(response.status);

    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(disconnect, IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', disconnect);
    disconnect();
  }
}
