import { create, type AxiosAdapter } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { createErrorBody, createUser } from './factories';
import { MockStreams } from './mockStreams';
import type { ErrorBody, ReviewSummary } from '../api/types';
import type { ServerOptions } from '../stores/account';

type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/**
 * An axios-mock-adapter that starts as the API of an account with nothing in it. A later
 * `onGet(path).reply(...)` replaces an earlier one. An unmocked route answers 500 and names itself.
 */
export class MockApi extends MockAdapter {
  /** While false, every request fails without reaching a handler or the history. */
  isReachable = true;
  readonly streams = new MockStreams();
  /** The sources of `GET /reviews`. `mockReview` adds to them. */
  readonly summaryGetters: (() => ReviewSummary)[] = [];
  private readonly nextFailures = new Map<string, { status: number; data: unknown }>();
  private readonly heldReplies = new Map<string, Promise<void>>();

  constructor(user = createUser()) {
    super(create(), { onNoMatch: 'throwException' });
    this.onGet('/health').reply(200, { status: 'ok' });
    this.onGet('/me').reply(200, user);
    this.onPost('/auth/sign-out').reply(204);
    this.onGet('/invitations').reply(200, []);
    this.onGet('/libraries').reply(200, []);
    this.onGet('/reviews').reply(() => [
      200,
      this.summaryGetters.map((getSummary) => getSummary()),
    ]);
  }

  get serverOptions(): ServerOptions {
    return {
      apiUrl: 'https://riskdeck.test',
      adapter: this.handleRequest,
      fetchStream: this.streams.fetchStream,
    };
  }

  /** Returns the requests so far, each in the form "GET /reviews". */
  getRoutes() {
    return this.history.map(formatRoute);
  }

  getRequests(route: Route) {
    return this.history.filter((request) => formatRoute(request) === route);
  }

  getBodies(route: Route) {
    return this.getRequests(route).map(({ data }) => JSON.parse(data));
  }

  /** Unlike `replyOnce`, this also takes precedence over a handler that is already registered. */
  failNextRequest(route: Route, status: number, body?: ErrorBody) {
    this.nextFailures.set(route, { status, data: body });
  }

  /** Handles the next request to `route` at once, but holds its reply until the result is called. */
  holdNextReply(route: Route) {
    let release = () => {};
    this.heldReplies.set(route, new Promise((resolve) => (release = resolve)));
    return release;
  }

  private readonly handleRequest: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new Error('Network Error');
    const route = formatRoute(config);
    const hold = this.heldReplies.get(route);
    this.heldReplies.delete(route);
    const failure = this.nextFailures.get(route);
    this.nextFailures.delete(route);

    try {
      if (!failure) return await this.adapter()(config);
      this.history.push(config);
      return { ...failure, statusText: '', headers: {}, config };
    } catch (error) {
      if (!(error instanceof Error && 'isCouldNotFindMockError' in error)) throw error;
      const data = createErrorBody('invalid_input', `No mock for ${route}`);
      return { status: 500, statusText: '', headers: {}, config, data };
    } finally {
      await hold;
    }
  };
}

function formatRoute({ method, url }: { method?: string; url?: string }) {
  return `${method?.toUpperCase()} ${url}`;
}
