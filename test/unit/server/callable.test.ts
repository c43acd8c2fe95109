import * as logger from 'firebase-functions/logger';
import { callable } from '../../../functions/src/callable';
import {
  ACCOUNT_CALLS_PER_MINUTE,
  ADDRESS_CALLS_PER_MINUTE,
} from '../../../functions/src/rateLimit';
import { ApiError } from '../../../src/core/api/errors';
import { MINUTE_MS } from '../../../src/core/time';

jest.mock('firebase-functions/logger');
jest.useFakeTimers();

function serve(handler = () => 'answered') {
  const { run } = callable('hazardsDelta', {}, handler);
  return ({ forwardedFor = '203.0.113.1', auth } = {}) =>
    run({
      auth,
      data: { sinceVersion: 0 },
      rawRequest: { rawBody: '', headers: { 'x-forwarded-for': forwardedFor } },
    }).catch(error => `${error.code} ${error.details.code}: ${error.message}`);
}

const REFUSED = /^resource-exhausted rate_limited/;

test('guests behind one address share a limit, which a forged header does not lift', async () => {
  const call = serve();
  for (let i = 0; i < ADDRESS_CALLS_PER_MINUTE; i++)
    expect(await call()).toBe('answered');

  expect(await call()).toMatch(REFUSED);
  expect(await call({ forwardedFor: '198.51.100.7, 203.0.113.1' })).toMatch(
    REFUSED,
  );
  expect(await call({ forwardedFor: '203.0.113.2' })).toBe('answered');
  expect(await call({ auth: { uid: 'an' } })).toBe('answered');
  jest.advanceTimersByTime(MINUTE_MS);
  expect(await call()).toBe('answered');
});

test('an account has a limit of its own', async () => {
  const call = serve();
  const auth = { uid: 'an' };
  for (let i = 0; i < ACCOUNT_CALLS_PER_MINUTE; i++)
    expect(await call({ auth })).toBe('answered');

  expect(await call({ auth, forwardedFor: '203.0.113.2' })).toMatch(REFUSED);
  expect(await call()).toBe('answered');
});

test('a refusal carries its code', async () => {
  const call = serve(() => Promise.reject(new ApiError('forbidden')));
  expect(await call()).toBe('permission-denied forbidden: forbidden');
});

test('a crash is logged with its place in the code, but its message goes nowhere', async () => {
  const call = serve(() =>
    Promise.reject(new RangeError('no road near\n10.7769,106.7009')),
  );
  expect(await call()).toBe('internal internal: internal');

  const logged = JSON.stringify(logger.error.mock.calls);
  expect(logged).toMatch(/RangeError.*callable\.test\.ts/);
  expect(logged).not.toContain('10.7769');
});
