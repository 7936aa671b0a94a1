import { isAxiosError } from 'axios';

import { GATEWAY_STATUSES } from '@/constants/app';
import type { ErrorBody, ErrorCode } from '@contract/errors';

/** Every failed request becomes one of these, and is translated by its code. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'NO_CONNECTION' | 'NO_KEYCHAIN',
    readonly fields: Record<string, string> = {},
    readonly retryAfterSeconds = 0,
  ) {
    super(code);
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return new ApiError('INTERNAL');
  const { response } = error;
  const code = response?.data?.code;
  // An answer without our code is from something in between, such as a proxy.
  if (!code || (code !== 'UNAVAILABLE' && GATEWAY_STATUSES.includes(response.status))) {
    return new ApiError('NO_CONNECTION');
  }
  return new ApiError(code, response.data?.fields, Number(response.headers['retry-after'] ?? 0));
}
