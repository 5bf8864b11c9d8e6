import { isAxiosError, AxiosError } from 'axios';
import { ZodError } from 'zod';

import { zError } from './generated/zod.gen';

export type ApiErrorKind =
  /** No response arrived. */
  | 'offline'
  | 'timeout'
  | 'unauthorized'
  | 'notFound'
  | 'rateLimited'
  /** Any other 4xx status. */
  | 'rejected'
  | 'server'
  /** The response does not match the contract. */
  | 'malformed';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  serverMessage?: string;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  /** The contract's snake_case error code. */
  readonly code?: string;
  /** The server's explanation, in the user's language. */
  readonly serverMessage?: string;

  constructor(kind: ApiErrorKind, { status, code, serverMessage, cause }: ApiErrorDetails = {}) {
    super(`API request failed: kind=${kind} status=${status} code=${code}`, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.serverMessage = serverMessage;
  }
}

const kindsByStatus: Record<number, ApiErrorKind> = {
  401: 'unauthorized',
  404: 'notFound',
  408: 'timeout',
  429: 'rateLimited',
};

export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): error is ApiError {
  return error instanceof ApiError && (kinds.length === 0 || kinds.includes(error.kind));
}

/** Converts an axios or response validation error to an ApiError; returns others unchanged. */
export function convertRequestError(cause: unknown): unknown {
  if (cause instanceof ZodError) {
    return new ApiError('malformed', { cause });
  }
  if (!isAxiosError(cause) || cause.code === AxiosError.ERR_CANCELED) {
    return cause;
  }
  if (!cause.response) {
    const isTimeout = cause.code === AxiosError.ECONNABORTED || cause.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'offline', { cause });
  }
  const { status } = cause.response;
  const body = zError.safeParse(cause.response.data).data;
  // A 4xx without the contract's body comes from a proxy or a captive portal, not from the API.
  const isRefusal = body !== undefined && status < 500;
  const kind = isRefusal ? (kindsByStatus[status] ?? 'rejected') : 'server';
  return new ApiError(kind, { status, code: body?.code, serverMessage: body?.message, cause });
}
