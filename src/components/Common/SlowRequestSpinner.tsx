import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/connectivity';
import { colors, radii, spacing } from '../../theme';

const SPINNER_DELAY_MS = 1000;
const SPINNER_SIZE = 30;

/** Shows between the header and the body once a query has been loading for a second. */
export function SlowRequestSpinner(): ReactElement | null {
  const fetchingQueryCount = useIsFetching({ type: 'active' });
  return fetchingQueryCount > 0 ? <DelayedSpinner /> : null;
}

function DelayedSpinner(): ReactElement | null {
  const isOffline = useIsOffline();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View style={[styles.spinner, isOffline && styles.besideOfflineMessage]}>
      <ActivityIndicator aria-label="Still loading" color={colors.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It lies over the header's bottom padding and the body's top padding, where there is no text.
  spinner: {
    position: 'absolute',
    top: -SPINNER_SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SPINNER_SIZE,
    height: SPINNER_SIZE,
    borderWidth: 1,
    borderColor: colors.raisedCard,
    borderRadius: radii.round,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
  besideOfflineMessage: { right: spacing.xs },
});
