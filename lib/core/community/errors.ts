import type { ApiError } from './types';

/** `unreachable` covers a network failure, a timeout and a response that is not the API's. */
type RequestErrorCode = ApiError['code'] | 'unreachable';

const TRANSIENT_CODES: RequestErrorCode[] = ['unreachable', 'server_error', 'service_unavailable'];
const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Holds no part of the request or the response body, so it is safe to report. */
export class CommunityRequestError extends Error {
  override name = 'CommunityRequestError';

  constructor(
    readonly code: RequestErrorCode,
    readonly retryAfterSeconds = 0,
  ) {
    super(code);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof CommunityRequestError && codes.includes(error.code);
}

export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_CODES);
}

/** Exponential backoff with jitter, and never sooner than `error` allows. `attemptIndex` starts at 0. */
export function getRetryDelayMs(attemptIndex: number, error?: unknown): number {
  const backoffMs = Math.min(BASE_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS);
  const minimumMs = error instanceof CommunityRequestError ? error.retryAfterSeconds * 1000 : 0;
  return Math.max(minimumMs, (backoffMs * (1 + Math.random())) / 2);
}
