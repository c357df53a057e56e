import type { Page, Route } from '@playwright/test';

import type { Schemas } from './api';
import { getApiUrl } from './environment';
import type { paths } from '../../src/api/schema';

/** For example `'GET /rounds/{round_id}/results'`. */
export type ApiRoute = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;
type Failure = Partial<Schemas['ErrorBody']> & { status?: number };

/** Keeps requests pending, for a loading state. The returned function lets them through. */
export async function holdRoute(page: Page, apiRoute: ApiRoute): Promise<() => void> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  await interceptRoute(page, apiRoute, async (route) => {
    await released;
    await route.fallback();
  });
  return release;
}

/** Answers requests with an error, a 500 by default, until the returned function is called. */
export async function failRoute(
  page: Page,
  apiRoute: ApiRoute,
  { status = 500, ...fields }: Failure = {},
): Promise<() => void> {
  const json: Schemas['ErrorBody'] = {
    errorCode: 'internal_error',
    detail: 'Something went wrong, try again',
    field: null,
    existingRiskId: null,
    ...fields,
  };
  let isFailing = true;
  await interceptRoute(page, apiRoute, (route) =>
    isFailing ? route.fulfill({ status, json }) : route.fallback(),
  );
  return () => {
    isFailing = false;
  };
}

async function interceptRoute(
  page: Page,
  apiRoute: ApiRoute,
  handleRoute: (route: Route) => Promise<void>,
): Promise<void> {
  const [method, pathGlob] = apiRoute.replace(/\{\w+\}/g, '*').split(' ');
  await page.route(`${getApiUrl()}${pathGlob}`, (route) =>
    route.request().method() === method ? handleRoute(route) : route.fallback(),
  );
}
