import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, toApiError } from '../api';
import { hideToast, showErrorToast, showSuccessToast } from '../components';
import { useIsOnline } from './useIsOnline';

export interface SubmitOptions<Result> {
  successMessage?: string | ((result: Result) => string);
  onSuccess?: (result: Result) => void;
  /** Return true when the error is handled, to suppress its toast. */
  onError?: (error: ApiError) => boolean;
  /** Replaces what the toast's Retry does, which is to submit the same argument. */
  onRetry?: () => void;
}

export interface Submission<Submit> {
  submit: Submit;
  isSubmitting: boolean;
  /** True offline. */
  isDisabled: boolean;
}

/**
 * Runs `action`, usually `mutation(arg).unwrap()`, and reports its outcome in a toast.
 * A call made while another is pending does nothing.
 */
export function useSubmit<Result, Arg = void>(
  action: (arg: Arg) => Promise<Result>,
  { successMessage, onSuccess, onError, onRetry }: SubmitOptions<Result> = {},
): Submission<(arg: Arg) => void> {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const status = useRef({ isPending: false, isMounted: true, isRetryOffered: false });

  useEffect(() => {
    const currentStatus = status.current;
    currentStatus.isMounted = true;
    return () => {
      currentStatus.isMounted = false;
      if (currentStatus.isRetryOffered) {
        hideToast();
      }
    };
  }, []);

  function reportSuccess(result: Result): void {
    if (successMessage !== undefined) {
      showSuccessToast(
        typeof successMessage === 'string' ? successMessage : successMessage(result),
      );
    }
    onSuccess?.(result);
  }

  function reportFailure(cause: unknown, arg: Arg): void {
    const error = toApiError(cause);
    if (error.kind === 'cancelled' || onError?.(error)) {
      return;
    }
    const isRetryable = error.kind === 'timeout' || error.kind === 'offline';
    status.current.isRetryOffered = isRetryable && status.current.isMounted;
    const retryAction = { label: t('actions.retry'), onPress: onRetry ?? (() => submit(arg)) };
    showErrorToast(error.message, status.current.isRetryOffered ? retryAction : undefined);
    if (error.kind === 'unexpected') {
      throw cause;
    }
  }

  function submit(arg: Arg): void {
    if (status.current.isPending) {
      return;
    }
    if (status.current.isRetryOffered) {
      hideToast();
    }
    status.current.isPending = true;
    status.current.isRetryOffered = false;
    setIsSubmitting(true);
    void action(arg)
      .finally(() => {
        status.current.isPending = false;
        setIsSubmitting(false);
      })
      .then(reportSuccess, (cause: unknown) => reportFailure(cause, arg));
  }

  return { submit, isSubmitting, isDisabled: !isOnline };
}
