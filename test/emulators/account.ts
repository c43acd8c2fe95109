import { randomInt, randomUUID } from 'node:crypto';
import { idTokenOf, type TestLogin } from '../../dev/accounts/logins';
import { seedLogins } from '../../dev/accounts/seed';
import type { CallableName, RequestOf } from '../../src/core/api/contract';
import type { MapEdit, Report, Sighting } from '../../src/core/api/reports';
import { callsTo } from './call';
import type { Emulators } from './launch';

/** The opening and closing bytes of a JPEG. */
export const PHOTO = Buffer.from('ffd8ffe0000102ffd9', 'hex').toString(
  'base64',
);

let spots = randomInt(100_000);

/** A camera far from the sample region, and two kilometres or more from any other test's. */
export function newSighting(fields: Partial<Sighting> = {}): Sighting {
  spots++;
  return {
    kind: 'camera',
    subtype: 'violation',
    lat: (800 + Math.floor(spots / 300)) / 50,
    lon: (5100 + (spots % 300)) / 50,
    bearingDeg: 90,
    value: null,
    ...fields,
  } as Sighting;
}

export async function idTokenFrom(
  authUrl: string,
  method: string,
  body = {},
): Promise<string> {
  const response = await fetch(
    `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...body, returnSecureToken: true }),
    },
  );
  return ((await response.json()) as { idToken: string }).idToken;
}

/** Creates the login, signs in through its provider as the app does, and calls as that user. */
export async function accountOf(
  server: Pick<Emulators, 'authUrl' | 'functionsUrl' | 'projectId'>,
  login: TestLogin,
) {
  await seedLogins(server, [login]);
  const idToken = await idTokenFrom(server.authUrl, 'signInWithIdp', {
    requestUri: 'http://localhost',
    postBody: String(
      new URLSearchParams({
        providerId: `${login.provider}.com`,
        id_token: idTokenOf(login),
      }),
    ),
  });
  const call = <N extends CallableName>(
    name: N,
    request = {} as RequestOf<N>,
  ) => callsTo(server.functionsUrl)(name, request, idToken);
  return {
    ...login,
    call,
    report: (sighting = newSighting(), rest = {}) =>
      call('submitReport', { clientId: randomUUID(), sighting, ...rest }),
    reports: async () => (await call('listMyReports')).items,
    publish: ({ id }: Report, edit?: MapEdit) =>
      call('decideReport', { id, decision: 'publish', edit }),
    reject: ({ id }: Report, reason: string) =>
      call('decideReport', { id, decision: 'reject', reason }),
  };
}
