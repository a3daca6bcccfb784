import { t } from 'i18next';
import { z } from 'zod';

const refusalSchema = z.object({
  message: z.string(),
  code: z.string(),
  fieldErrors: z.record(z.string(), z.string()).nullish(),
  requestId: z.string().nullish(),
});

/** The server answered with an error status. */
export interface Refusal extends z.infer<typeof refusalSchema> {
  kind: 'refused';
  status: number;
}

/**
 * `timeout`: no response in time. `offline`: the request did not reach the server.
 * `cancelled`: the request was aborted or its session ended; there is nothing to show.
 * `unexpected`: a defect in the app. Every `message` is written for users.
 */
interface RequestFailure {
  kind: 'timeout' | 'offline' | 'cancelled' | 'unexpected';
  message: string;
}

export type ApiError = Refusal | RequestFailure;

export function createFailure(kind: RequestFailure['kind']): ApiError {
  return { kind, message: t(`shell:errors.${kind}`) };
}

/** `body` is not the API's own when a proxy answers in its place. */
export function createRefusal(status: number, body: unknown): Refusal {
  const refusal = refusalSchema.safeParse(body).data ?? {
    message: t('shell:errors.server'),
    code: 'unknown',
  };
  return { kind: 'refused', status, ...refusal };
}

/** Normalises the `error` of a query, or what `unwrap()` rejects with. */
export function toApiError(error: unknown): ApiError {
  if (typeof error === 'object' && error !== null) {
    if ('kind' in error) {
      return error as ApiError;
    }
    if ('name' in error && error.name === 'AbortError') {
      return createFailure('cancelled');
    }
  }
  return createFailure('unexpected');
}

export function hasErrorCode(error: ApiError | undefined, code: string): error is Refusal {
  return error?.kind === 'refused' && error.code === code;
}

export function hasErrorStatus(error: ApiError | undefined, status: number): boolean {
  return error?.kind === 'refused' && error.status === status;
}

export function getFieldError(error: ApiError, fieldName: string): string | undefined {
  return error.kind === 'refused' ? error.fieldErrors?.[fieldName] : undefined;
}
