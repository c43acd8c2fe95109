import type { AccountErrorCode } from './account';
import type { GeoErrorCode } from './geo';
import type { ReportErrorCode } from './reports';

export type ErrorCode =
  | 'offline'
  | 'timeout'
  | 'internal'
  | 'invalid_input'
  | 'rate_limited'
  | 'sign_in_required'
  | 'forbidden'
  | 'not_found'
  | 'no_road_data'
  | 'no_position'
  | GeoErrorCode
  | ReportErrorCode
  | AccountErrorCode;

/** A refusal or failure. Callables send the code in `details.code`; the app words it. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}

export const errorCodeOf = (error: unknown): ErrorCode =>
  error instanceof ApiError ? error.code : 'internal';
