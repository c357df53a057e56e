import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';

import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './types';
import { useJoinLink } from './useJoinLink';
import { useCurrentUser } from '../hooks/session';
import { navigationTheme } from '../theme/navigationTheme';

export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const isSignedIn = useCurrentUser() !== null;
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useJoinLink(navigation, isReady && isSignedIn);

  function handleReady(): void {
    setIsReady(true);
    SplashScreen.hide();
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      initialState={initialState}
      onReady={handleReady}
    >
      <RootNavigator isSignedIn={isSignedIn} />
    </NavigationContainer>
  );
}
