import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { FORM_MUTATION_META } from '../stores/cache/queryClient';

/** A mutation whose failure is shown in a notice, with nothing for the screen to do. */
export type Mutation<Input = void, Output = void> = UseMutationResult<Output, Error, Input>;

/** A mutation that shows no notice. The screen must show its failure, next to the field. */
export type FormMutation<Input, Output = void> = Mutation<Input, Output>;

export function useFormMutation<Input, Output>(
  options: UseMutationOptions<Output, Error, Input>,
): FormMutation<Input, Output> {
  return useMutation({ ...options, meta: FORM_MUTATION_META });
}
