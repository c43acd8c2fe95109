import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleGrant } from '../../../src/core/api/account';

const APPLE = 'https://appleid.apple.com';
/** Two requests have to fit in the 10 s that the app waits. */
const REQUEST_TIMEOUT_MS = 3000;

const keySchema = z.object({
  teamId: z.string(),
  keyId: z.string(),
  privateKey: z.string(),
});

const tokensSchema = z.object({ refresh_token: z.string() });

async function clientSecret(keyJson: string, clientId: string) {
  const key = keySchema.parse(JSON.parse(keyJson));
  return new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: key.keyId })
    .setIssuer(key.teamId)
    .setSubject(clientId)
    .setAudience(APPLE)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(key.privateKey, 'ES256'));
}

/** Trades a fresh authorization code for the user's refresh token, and revokes that. */
export async function revokeAppleToken(
  { code, clientId }: AppleGrant,
  keyJson: string,
  origin = APPLE,
): Promise<void> {
  const client = {
    client_id: clientId,
    client_secret: await clientSecret(keyJson, clientId).catch(() => {
      // A parser's own message could quote the key into the log.
      throw new Error('The key is missing or malformed');
    }),
  };

  async function post(path: string, fields: Record<string, string>) {
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`${path} answered ${response.status}`);
    return response;
  }

  const exchange = await post('/auth/token', {
    grant_type: 'authorization_code',
    code,
  });
  await post('/auth/revoke', {
    token: tokensSchema.parse(await exchange.json()).refresh_token,
    token_type_hint: 'refresh_token',
  });
}
