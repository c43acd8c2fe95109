import type { FirebaseApp } from 'firebase/app';
import {
  getFunctions,
  httpsCallableFromURL,
  type FunctionsError,
} from 'firebase/functions';
import pTimeout from 'p-timeout';
import type {
  CallableName,
  RequestOf,
  ResponseOf,
} from '../../core/api/contract';
import { ApiError, type ErrorCode } from '../../core/api/errors';
import type { Backend } from '../../shared/services/remote';

const TIMEOUT_MS = 10_000;

/** Refusals that come from the platform, before our code can add its own. */
const PLATFORM_CODES: Record<string, ErrorCode> = {
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'rate_limited',
  'functions/unauthenticated': 'sign_in_required',
};

function codeOf({ code, details, message }: FunctionsError): ErrorCode {
  const refusal = (details as { code?: ErrorCode } | undefined)?.code;
  // The SDK calls a failed connection `internal`. Only its HTTP status, 0, sets it apart.
  if (message.endsWith('[0]')) return 'offline';
  return refusal ?? PLATFORM_CODES[code] ?? 'internal';
}

/** Calls by full address, as the SDK cannot work out a region's with React Native's `URL`. */
export function createBackend(app: FirebaseApp, functionsUrl: string): Backend {
  const functions = getFunctions(app);

  async function send<N extends CallableName>(name: N, request: RequestOf<N>) {
    const post = httpsCallableFromURL<unknown, ResponseOf<N>>(
      functions,
      `${functionsUrl}/${name}`,
      { timeout: TIMEOUT_MS },
    );
    try {
      // The round trip drops undefined fields, which the SDK would send as null.
      return (await post(JSON.parse(JSON.stringify(request)))).data;
    } catch (error) {
      const failure = error as FunctionsError;
      throw new ApiError(codeOf(failure), failure.message);
    }
  }

  return {
    // The SDK's own timer starts only once it has a sign-in token, which can take a minute.
    call: (name, request) =>
      pTimeout(send(name, request), {
        milliseconds: TIMEOUT_MS,
        message: new ApiError('timeout'),
      }),
  };
}
