import { once } from 'node:events';
import { createServer } from 'node:http';
import { initializeApp } from 'firebase/app';
import { ApiError } from '../../../src/core/api/errors';
import { createBackend } from '../../../src/platform/firebase/backend';

const app = initializeApp({ projectId: 'demo-client' });
let server, call;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const backend = createBackend(
    app,
    `http://127.0.0.1:${server.address().port}`,
  );
  call = () =>
    backend
      .call('hazardsDelta', { sinceVersion: 0, cursor: undefined })
      .catch(error => {
        expect(error).toBeInstanceOf(ApiError);
        return error.code;
      });
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

test('a field that is undefined is left out, not sent as null', async () => {
  server.on('request', (request, response) => request.pipe(response));
  expect(await call()).toEqual({ sinceVersion: 0 });
});

test('no connection is "offline"', async () => {
  server.on('request', request => request.socket.destroy());
  expect(await call()).toBe('offline');
});

test('a server that stays silent for 10 s is "timeout"', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const settled = jest.fn();
  call().then(settled);
  await once(server, 'request');
  await jest.advanceTimersByTimeAsync(9999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith('timeout');
});

test.each([
  [
    400,
    '{"error":{"status":"FAILED_PRECONDITION","details":{"code":"no_route"}}}',
    'no_route',
  ],
  [401, '{"error":{"status":"UNAUTHENTICATED"}}', 'sign_in_required'],
  [429, 'Rate exceeded.', 'rate_limited'],
  [500, '', 'internal'],
  [200, '<html>Wi-Fi sign-in</html>', 'internal'],
])('HTTP %i %s is "%s"', async (status, body, code) => {
  server.on('request', (_, response) => response.writeHead(status).end(body));
  expect(await call()).toBe(code);
});
