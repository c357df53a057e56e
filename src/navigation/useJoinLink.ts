import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';

import type { RootStackParamList } from './types';

// Matches riskdeck://join/K7M2QX, and Expo Go's exp://host/--/join/K7M2QX.
const JOIN_LINK_PATTERN = /\/join\/([a-z0-9]{6})(?:[/?#]|$)/i;

/** Opens Join for a join link. A link that arrives before `canNavigate` waits for it. */
export function useJoinLink(
  navigation: NavigationContainerRef<RootStackParamList>,
  canNavigate: boolean,
): void {
  const pendingCodeRef = useRef<string>(undefined);

  const openPendingCode = useEffectEvent(() => {
    if (!canNavigate || pendingCodeRef.current === undefined) return;
    navigation.navigate('JoinReview', { code: pendingCodeRef.current });
    pendingCodeRef.current = undefined;
  });

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = url?.match(JOIN_LINK_PATTERN)?.[1];
      if (!code) return;
      pendingCodeRef.current = code.toUpperCase();
      openPendingCode();
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => openPendingCode(), [canNavigate]);
}
