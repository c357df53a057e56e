import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';

const SPINNER_DELAY_MS = 1000;

/** Floats over the skeleton or cached data once a query has been loading for a second. */
export function SlowRequestSpinner(): ReactElement | null {
  const fetchingQueryCount = useIsFetching({ type: 'active' });
  return fetchingQueryCount > 0 ? <DelayedSpinner /> : null;
}

function DelayedSpinner(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View style={styles.spinner}>
      <ActivityIndicator aria-label="Still loading" color={colors.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.raisedCard,
    borderRadius: radii.round,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
});
