import type {
  CallableName,
  RequestOf,
  ResponseOf,
} from '../../src/core/api/contract';
import { ApiError, type ErrorCode } from '../../src/core/api/errors';

export const post = (url: string, data: unknown, idToken?: string) =>
  fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });

/** Calls over HTTP, as a guest or with any ID token. A refusal rejects with its `ApiError`. */
export const callsTo =
  (functionsUrl: string) =>
  async <N extends CallableName>(
    name: N,
    request: RequestOf<N>,
    idToken?: string,
  ): Promise<ResponseOf<N>> => {
    const response = await post(`${functionsUrl}/${name}`, request, idToken);
    const { result, error } = (await response.json()) as {
      result: ResponseOf<N>;
      error?: { message: string; details?: { code: ErrorCode } };
    };
    if (response.ok) return result;
    // The emulator reports a function timeout as HTTP 500 with no `error` field.
    throw new ApiError(
      error?.details?.code ?? 'internal',
      error?.message ?? `${name} returned HTTP ${response.status}.`,
    );
  };
