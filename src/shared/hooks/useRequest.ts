import { useCallback, useEffect, useState } from 'react';
import { errorCodeOf, type ErrorCode } from '../../core/api/errors';

interface Reply<Data> {
  to: () => Promise<Data>;
  attempt: number;
  data: Data | null;
  error: ErrorCode | null;
}

/**
 * Runs a memoised request whenever it changes; null asks for nothing. Only the
 * reply to the current request is ever returned, however late an older one is.
 */
export function useRequest<Data>(request: (() => Promise<Data>) | null) {
  const [attempt, setAttempt] = useState(0);
  const [reply, setReply] = useState<Reply<Data> | null>(null);

  useEffect(() => {
    if (!request) return;
    let wanted = true;
    const settle = (data: Data | null, error: ErrorCode | null) =>
      wanted && setReply({ to: request, attempt, data, error });
    request().then(
      data => settle(data, null),
      error => settle(null, errorCodeOf(error)),
    );
    return () => {
      wanted = false;
    };
  }, [request, attempt]);

  const current =
    reply?.to === request && reply.attempt === attempt ? reply : null;
  return {
    data: current?.data ?? null,
    error: current?.error ?? null,
    loading: request !== null && current === null,
    retry: useCallback(() => setAttempt(count => count + 1), []),
  };
}
