import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationProvider } from './components/Common/ConfirmationProvider';
import { NoticeSnackbar } from './components/Common/NoticeSnackbar';
import { OverlayBackground } from './components/Common/OverlayBackground';
import { AppNavigation } from './navigation/AppNavigation';

interface AppShellProps {
  initialNavigationState?: InitialState;
}

/** The user interface: its providers, the navigator and the overlays above every screen. */
export function AppShell({ initialNavigationState }: AppShellProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* Preloading can flash the iOS keyboard over the splash. */}
        <KeyboardProvider preload={false}>
          <PaperProvider>
            <StatusBar style="light" />
            <ConfirmationProvider>
              <OverlayBackground>
                <AppNavigation initialState={initialNavigationState} />
                <NoticeSnackbar />
              </OverlayBackground>
            </ConfirmationProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
