import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { ApiError, getErrorMessage } from '../../api/errors';
import { useNotices } from '../../hooks/notices';

/** Returns an `onError` that shows a refusal by the field it names, or else as a notice. */
export function useFormErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldNames: readonly FieldPath<Values>[],
): (error: unknown) => void {
  const { showError } = useNotices();

  return (error) => {
    const fieldName = fieldNames.find((name) => error instanceof ApiError && error.field === name);
    if (fieldName) {
      setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      showError(error);
    }
  };
}
