import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationDialog, type Confirmation } from './ConfirmationDialog';

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface ConfirmationRequest {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ confirmation, resolve }));
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationDialog
          {...request.confirmation}
          onAnswer={(isConfirmed) => {
            setRequest(null);
            request.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmationContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider');
  return requestConfirmation;
}
