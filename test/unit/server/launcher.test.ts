import { once } from 'node:events';
import { createServer } from 'node:net';
import { claimPort, HOST } from '../../emulators/ports';
import { checkPrerequisites } from '../../emulators/prerequisites';

afterEach(() => jest.restoreAllMocks());

test('a busy port is named', async () => {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await expect(claimPort('the preview', port)).rejects.toThrow(
    `Port ${port}, for the preview, is busy`,
  );
  server.close();
});

test('a missing Firebase CLI is named', () => {
  jest.replaceProperty(process, 'env', { PATH: __dirname });
  expect(checkPrerequisites).toThrow('The Firebase CLI is not on PATH');
});
