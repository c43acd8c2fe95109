import type { CallableRequest } from 'firebase-functions/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../../src/core/api/errors';

/** One phone's busiest minute is its first sync: about 40 calls. */
export const ACCOUNT_CALLS_PER_MINUTE = 600;
/** Carriers put many phones behind one address: this is room for 75 first syncs at once. */
export const ADDRESS_CALLS_PER_MINUTE = 3000;

/** Google appends the address that it saw; a caller can forge the entries before it. */
const addressOf = ({ rawRequest }: CallableRequest): string =>
  String(rawRequest.headers['x-forwarded-for'] ?? rawRequest.ip)
    .replace(/^.*,/, '')
    .trim();

/** Counts in this instance's memory, so a refusal costs no database read. */
export function createRateLimit(): (request: CallableRequest) => Promise<void> {
  const perMinute = (points: number) =>
    new RateLimiterMemory({ points, duration: 60 });
  const accounts = perMinute(ACCOUNT_CALLS_PER_MINUTE);
  const addresses = perMinute(ADDRESS_CALLS_PER_MINUTE);

  return async request => {
    try {
      await (request.auth
        ? accounts.consume(request.auth.uid)
        : addresses.consume(addressOf(request)));
    } catch {
      throw new ApiError('rate_limited', 'Too many calls: wait a minute.');
    }
  };
}
