import { setTimeout as sleep } from 'node:timers/promises';

import { getLoopbackUrl, lanHost, phoneApiUrl, phoneAppUrl, ports } from './addresses';

const POLL_INTERVAL_MS = 250;

interface Service {
  name: string;
  prefixColor: string;
  command: string;
  env: Record<string, string | number>;
  /** Answers 200 once the service is ready. */
  healthUrl: string;
}

// Together these keep the Expo CLI off the internet: no account, version check or DevTools download.
const expoEnvironment = { EXPO_OFFLINE: 1, EXPO_UNSTABLE_HEADLESS: 1 };

export const services: Service[] = [
  {
    name: 'api',
    prefixColor: 'cyan',
    command: [
      // Poetry can give its scripts a shebang that only resolves from server/.
      'poetry -P server run python -m uvicorn --factory dev.backend.server:create_development_app',
      `--host 0.0.0.0 --port ${ports.API_PORT} --log-level warning`,
      '--reload --reload-dir server/riskdeck',
    ].join(' '),
    env: { ...ports, PUBLIC_URL: phoneApiUrl, APP_LINK_PREFIX: `${phoneAppUrl}/--/` },
    healthUrl: `${getLoopbackUrl(ports.API_PORT)}/health`,
  },
  {
    name: 'mail',
    prefixColor: 'yellow',
    command: 'poetry -P server run python -m dev.backend.inbox',
    env: ports,
    healthUrl: getLoopbackUrl(ports.INBOX_PORT),
  },
  {
    name: 'phone',
    prefixColor: 'green',
    command: `expo start --go --port ${ports.METRO_PORT}`,
    env: {
      ...expoEnvironment,
      EXPO_PUBLIC_API_URL: phoneApiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    },
    healthUrl: `${getLoopbackUrl(ports.METRO_PORT)}/status`,
  },
  {
    name: 'preview',
    prefixColor: 'magenta',
    command: `expo start dev/preview --web --port ${ports.PREVIEW_PORT}`,
    env: {
      ...expoEnvironment,
      EXPO_PUBLIC_API_URL: getLoopbackUrl(ports.API_PORT),
      BROWSER: 'none',
    },
    healthUrl: `${getLoopbackUrl(ports.PREVIEW_PORT)}/status`,
  },
];

export async function waitUntilReady(service: Service): Promise<void> {
  while (!(await isReady(service))) {
    // An unreferenced timer lets the launcher exit if the service fails to start.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function isReady(service: Service): Promise<boolean> {
  try {
    return (await fetch(service.healthUrl)).ok;
  } catch {
    return false;
  }
}
