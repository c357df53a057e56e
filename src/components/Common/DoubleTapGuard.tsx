import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's default for the longest pause within a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

interface DoubleTapGuardProps extends PropsWithChildren {
  isCovered: boolean;
}

/**
 * Ignores taps until `isCovered` has been false for `DOUBLE_TAP_TIMEOUT_MS`, so that the second tap
 * of a double tap cannot press a control that the first one uncovered.
 */
export function DoubleTapGuard({ isCovered, children }: DoubleTapGuardProps): ReactElement {
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setAcceptsTaps(false);
    };
  }, [isCovered]);

  return (
    <View collapsable={false} style={!acceptsTaps && styles.ignoreTaps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ignoreTaps: { pointerEvents: 'none' },
});
