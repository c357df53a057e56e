import type { Confirmation } from './ConfirmationDialog';
import { useConfirmation } from './ConfirmationProvider';
import type { Mutation } from '../../hooks/mutation';

interface ConfirmedMutation {
  isPending: boolean;
  confirmAndMutate: () => Promise<void>;
}

/** Wraps `mutation` so that it runs only after the user accepts `confirmation`. */
export function useConfirmedMutation<Output>(
  mutation: Mutation<void, Output>,
  confirmation: Confirmation,
  onSuccess?: (output: Output) => void,
): ConfirmedMutation {
  const requestConfirmation = useConfirmation();

  async function confirmAndMutate(): Promise<void> {
    if (await requestConfirmation(confirmation)) mutation.mutate(undefined, { onSuccess });
  }

  return { isPending: mutation.isPending, confirmAndMutate };
}
