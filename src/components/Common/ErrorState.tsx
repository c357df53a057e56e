import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';
import { getErrorMessage, isAccessError } from '../../api/errors';
import { useIsOffline } from '../../hooks/connectivity';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Fills a screen whose data could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <ScreenScrollView>
      {isAccessError(error) ? (
        <EmptyState
          icon="lock"
          title="No longer available"
          message="It was deleted, or you no longer have access to it."
        >
          <Button
            label="Go to your reviews"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={isOffline ? 'wifi-off' : 'alert-triangle'}
          title={isOffline ? 'You’re offline' : 'This didn’t load'}
          message={
            isOffline
              ? 'This isn’t saved on your phone yet. It will load when you’re back online.'
              : getErrorMessage(error)
          }
        >
          <Button label="Try again" icon="refresh-cw" variant="outline" onPress={onRetry} />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
