import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppShell } from './AppShell';
import { iconFontAssets } from './components/Common/Icon';
import { getApiUrl } from './config/api';
import { DataProvider } from './providers/DataProvider';
import type { DeviceServices } from './services/types';
import { fontAssets } from './theme';

// AppNavigation hides the splash once the fonts, the session and the first screen are ready.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: DeviceServices;
  apiUrl?: string;
}

export function App({ services, apiUrl = getApiUrl() }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });

  return (
    <DataProvider services={services} apiUrl={apiUrl}>
      {(areFontsLoaded || fontError !== null) && <AppShell />}
    </DataProvider>
  );
}
