import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useAnnouncement } from './useAnnouncement';

const useOverlayCount = create<number>(() => 0);

/** Announces the calling dialog or menu, and keeps screen readers inside it while it is mounted. */
export function useModalOverlay(label: string): void {
  useAnnouncement(label);
  useEffect(() => {
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);
}

/** Wraps everything below the dialogs and menus. Paper makes them modal for VoiceOver only. */
export function OverlayBackground({ children }: PropsWithChildren): ReactElement {
  const overlayCount = useOverlayCount();

  return (
    <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
