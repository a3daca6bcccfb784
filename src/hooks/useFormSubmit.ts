import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import type { ApiError } from '../api';
import { type Submission, type SubmitOptions, useSubmit } from './useSubmit';

/**
 * `useSubmit` for a react-hook-form form: validates first, and shows the server's
 * `fieldErrors` under the fields of the same name. Any other refusal is a toast.
 */
export function useFormSubmit<Input extends FieldValues, Output, Result>(
  form: UseFormReturn<Input, unknown, Output>,
  action: (values: Output) => Promise<Result>,
  options: Omit<SubmitOptions<Result>, 'onRetry'> = {},
): Submission<() => void> {
  /** Returns true when every field error has a field to show it. */
  function showFieldErrors(error: ApiError): boolean {
    const fieldErrors = Object.entries((error.kind === 'refused' && error.fieldErrors) || {});
    const knownErrors = fieldErrors.filter(([name]) => name in form.getValues());
    knownErrors.forEach(([name, message], index) =>
      form.setError(name as Path<Input>, { type: 'server', message }, { shouldFocus: index === 0 }),
    );
    return knownErrors.length > 0 && knownErrors.length === fieldErrors.length;
  }

  const submission = useSubmit(action, {
    ...options,
    onError: (error) => options.onError?.(error) || showFieldErrors(error),
    // The user may have edited the form since the failed attempt.
    onRetry: () => submit(),
  });

  function submit(): void {
    void form.handleSubmit((values) => submission.submit(values))();
  }

  return { ...submission, submit };
}
