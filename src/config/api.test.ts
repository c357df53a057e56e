import { getApiUrl } from './api';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

function setBuild({ isDevelopment, apiUrl = '' }: { isDevelopment: boolean; apiUrl?: string }) {
  Object.assign(globalThis, { __DEV__: isDevelopment });
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: apiUrl });
}

afterEach(() => setBuild({ isDevelopment: true }));

test('development defaults to port 8000 on the Metro host', () => {
  setBuild({ isDevelopment: true });
  expect(getApiUrl()).toBe('http://192.168.1.20:8000');
});

test('development accepts a configured http address', () => {
  setBuild({ isDevelopment: true, apiUrl: 'http://riskdeck.test:9000' });
  expect(getApiUrl()).toBe('http://riskdeck.test:9000');
});

test('a trailing slash is removed', () => {
  setBuild({ isDevelopment: false, apiUrl: 'https://riskdeck.test/api/' });
  expect(getApiUrl()).toBe('https://riskdeck.test/api');
});

test.each(['', 'http://riskdeck.test'])('a release refuses the address "%s"', (apiUrl) => {
  setBuild({ isDevelopment: false, apiUrl });
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
});
