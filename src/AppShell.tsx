import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationProvider } from './components/Common/ConfirmationProvider';
import { NoticeSnackbar } from './components/Common/NoticeSnackbar';
import { AppNavigation } from './navigation/AppNavigation';

interface AppShellProps {
  initialNavigationState?: InitialState;
}

/** The user interface: its providers, the navigator and the overlays above every screen. */
export function AppShell({ initialNavigationState }: AppShellProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {/* With a `theme` prop, Paper would ignore the reduced-motion setting. */}
          <PaperProvider>
            <StatusBar style="light" />
            <ConfirmationProvider>
              <AppNavigation initialState={initialNavigationState} />
              <NoticeSnackbar />
            </ConfirmationProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
