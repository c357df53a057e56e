import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { Confirmation } from './ConfirmationDialog';
import { useConfirmation } from './ConfirmationProvider';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface DiscardGuard {
  /** Call it after a successful save, before navigating anywhere but back. */
  disableGuard: () => void;
  /** Goes back without asking about unsaved changes. */
  closeForm: () => void;
}

/** Asks before the user leaves a form with unsaved changes, by button, gesture or Android's Back. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  function closeForm(): void {
    disableGuard();
    navigation.goBack();
  }

  return { disableGuard, closeForm };
}
