import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

const dev = (args, env = process.env) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/main.ts', ...args], {
    env,
    encoding: 'utf8',
  });

test('a busy port and a missing prerequisite each give one sentence', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const port = String(server.address().port);
  expect(dev(['--port', port])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      `^Port ${port}, for the preview, is busy.*\n$`,
    ),
  });

  await once(server.close(), 'close');
  expect(dev(['--port', port], { PATH: '' })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The Firebase CLI is not on PATH.*\n$/),
  });
}, 120_000);
