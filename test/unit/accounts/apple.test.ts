import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { revokeAppleToken } from '../../../functions/src/account/apple';

// A mock of our own: it shows what we send, and not that Apple accepts it.

const { publicKey, privateKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});
const KEY = JSON.stringify({
  teamId: 'TEAM',
  keyId: 'KEY',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
});
const GRANT = { code: 'fresh', clientId: 'vn.vunglai.app' };

let origin, received;
const mock = createServer(async (request, response) => {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  received.push({ path: request.url, ...form });
  response.statusCode = form.code === 'used' ? 400 : 200;
  response.end(form.code === 'fresh' ? '{"refresh_token":"refresh"}' : '');
});

beforeAll(async () => {
  await once(mock.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${mock.address().port}`;
});
beforeEach(() => {
  received = [];
});
afterAll(() => void mock.close());

test("trades the code for the refresh token and revokes it, signing with the team's key", async () => {
  await revokeAppleToken(GRANT, KEY, origin);
  expect(received).toMatchObject([
    {
      path: '/auth/token',
      client_id: GRANT.clientId,
      grant_type: 'authorization_code',
      code: 'fresh',
    },
    {
      path: '/auth/revoke',
      client_id: GRANT.clientId,
      token: 'refresh',
      token_type_hint: 'refresh_token',
    },
  ]);
  expect(await jwtVerify(received[1].client_secret, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: {
      iss: 'TEAM',
      sub: GRANT.clientId,
      aud: 'https://appleid.apple.com',
    },
  });
});

test('fails when the code is refused', async () => {
  await expect(
    revokeAppleToken({ ...GRANT, code: 'used' }, KEY, origin),
  ).rejects.toThrow('/auth/token answered 400');
  expect(received).toHaveLength(1);
});

test.each(['{}', '', '{"privateKey": SECRET'])(
  'sends nothing with the key %j, and does not quote it',
  async key => {
    await expect(revokeAppleToken(GRANT, key, origin)).rejects.toThrow(
      /^The key is missing or malformed$/,
    );
    expect(received).toEqual([]);
  },
);
