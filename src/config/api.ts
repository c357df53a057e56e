import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** A phone cannot reach `localhost`, so development uses the host that serves the bundle. */
function getDevelopmentApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}

/** Returns the server's address, without a trailing slash. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (__DEV__) return configuredUrl || getDevelopmentApiUrl();

  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// address in a release build, got "${configuredUrl ?? ''}".`,
    );
  }
  return configuredUrl;
}
