import type { ErrorBody, ErrorCode } from './types';

const NO_CONNECTION_MESSAGE = 'No connection. Check your signal and try again.';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** The server's error codes, plus two for failures that carry no `ErrorBody`. */
export type ApiErrorCode = ErrorCode | 'no_connection' | 'server_error';

interface ApiErrorFields extends Partial<Pick<ErrorBody, 'field' | 'existingRiskId'>> {
  errorCode: ApiErrorCode;
  detail: string;
}

/** A failed request. `message` is written for users. */
export class ApiError extends Error {
  readonly errorCode: ApiErrorCode;
  /** The request field at fault. */
  readonly field: string | null;
  readonly existingRiskId: string | null;
  /** The HTTP status, or null if there was no response. */
  readonly status: number | null;

  constructor(fields: ApiErrorFields, status: number | null = null) {
    super(fields.detail);
    this.name = 'ApiError';
    this.errorCode = fields.errorCode;
    this.field = fields.field ?? null;
    this.existingRiskId = fields.existingRiskId ?? null;
    this.status = status;
  }
}

// A reverse proxy or an unhandled exception answers with these statuses and no ErrorBody.
const FIELDS_BY_STATUS: Record<number, ApiErrorFields> = {
  413: { errorCode: 'payload_too_large', detail: 'That is too large to send.' },
  429: { errorCode: 'rate_limited', detail: 'Too many tries. Wait a moment and try again.' },
  500: { errorCode: 'server_error', detail: UNEXPECTED_ERROR_MESSAGE },
};

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'errorCode' in body && 'detail' in body;
}

export function createConnectionError(status: number | null = null): ApiError {
  return new ApiError({ errorCode: 'no_connection', detail: NO_CONNECTION_MESSAGE }, status);
}

/** An unrecognised response comes from a gateway or a Wi-Fi portal, so it is a connection error. */
export function createResponseError(status: number, body: unknown): ApiError {
  const fields = isErrorBody(body) ? body : FIELDS_BY_STATUS[status];
  return fields ? new ApiError(fields, status) : createConnectionError(status);
}

export function hasErrorCode(error: unknown, errorCode: ApiErrorCode): boolean {
  return error instanceof ApiError && error.errorCode === errorCode;
}

/** The resource was deleted or the user lost access. A gateway's own 404 is a connection error. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found');
}

/** A server without its database is as unusable as one that does not answer. */
export function isServerUnavailable(error: unknown): boolean {
  return (
    hasErrorCode(error, 'no_connection') || (error instanceof ApiError && error.status === 503)
  );
}

/** Returns the text to show to the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
