import compression from 'compression';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { FUNCTIONS_REGION } from '../../src/core/api/common';
import {
  requests,
  type CallableName,
  type ResponseOf,
  type ValidRequest,
} from '../../src/core/api/contract';
import { ApiError, type ErrorCode } from '../../src/core/api/errors';
import { createRateLimit } from './rateLimit';

type Options = Pick<
  CallableOptions,
  'memory' | 'concurrency' | 'maxInstances' | 'timeoutSeconds' | 'secrets'
> & { maxRequestBytes?: number };

/** Undefined for a guest. The token may outlive its user or their role by an hour. */
export type Caller = CallableRequest['auth'];

const DEFAULTS = {
  memory: '512MiB',
  concurrency: 40,
  maxInstances: 5,
  timeoutSeconds: 30,
  maxRequestBytes: 16_000,
} satisfies Options;

const STATUS: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  internal: 'internal',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  sign_in_required: 'unauthenticated',
  forbidden: 'permission-denied',
  not_found: 'not-found',
};

/** Google does not compress a function's reply, and a phone inflates it off the app's thread. */
const compress = compression();

function validate<N extends CallableName>(name: N, data: unknown) {
  const result = requests[name].safeParse(data);
  if (result.success) return result.data as ValidRequest<N>;
  const [issue] = result.error.issues;
  throw new ApiError(
    'invalid_input',
    `${issue?.path.join('.') || 'data'}: ${issue?.message}`,
  );
}

function toHttpsError(name: CallableName, error: unknown): HttpsError {
  if (error instanceof ApiError) {
    const { code, message } = error;
    return new HttpsError(STATUS[code] ?? 'failed-precondition', message, {
      code,
    });
  }
  // A library's message may quote the request, and no log may hold a position.
  const { name: type, code, stack }: NodeJS.ErrnoException = Object(error);
  logger.error(`${name} failed`, {
    type,
    code,
    frames: stack?.match(/^ {4}at .*/gm),
  });
  return toHttpsError(name, new ApiError('internal'));
}

/** A callable of the contract, with its caps, limits, input check and coded refusals. */
export function callable<N extends CallableName>(
  name: N,
  options: Options,
  handler: (
    request: ValidRequest<N>,
    caller: Caller,
  ) => ResponseOf<N> | Promise<ResponseOf<N>>,
) {
  const { maxRequestBytes, ...caps } = { ...DEFAULTS, ...options };
  const limitRate = createRateLimit();

  return onCall({ region: FUNCTIONS_REGION, ...caps }, async request => {
    const { rawRequest } = request;
    if (rawRequest.res) compress(rawRequest, rawRequest.res, () => {});
    try {
      await limitRate(request);
      if (rawRequest.rawBody.length > maxRequestBytes) {
        throw new ApiError(
          'invalid_input',
          `The request is over ${maxRequestBytes} bytes.`,
        );
      }
      return await handler(validate(name, request.data), request.auth);
    } catch (error) {
      throw toHttpsError(name, error);
    }
  });
}
