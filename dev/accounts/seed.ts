import { TEST_LOGINS, type TestLogin } from './logins';

/** Creates the test logins, with their roles, in the Auth emulator. */
export async function seedLogins(
  { authUrl, projectId }: { authUrl: string; projectId: string },
  logins: readonly TestLogin[] = Object.values(TEST_LOGINS),
): Promise<void> {
  const users = logins.map(({ id, name, email, provider, role }) => ({
    localId: id,
    displayName: name,
    email,
    emailVerified: true,
    customAttributes: JSON.stringify({ role }),
    providerUserInfo: [{ providerId: `${provider}.com`, rawId: id, email }],
  }));
  const response = await fetch(
    `${authUrl}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts:batchCreate`,
    {
      method: 'POST',
      headers: {
        // The emulator's documented stand-in for an administrator's credential.
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ users, allowOverwrite: true }),
    },
  );
  if (!response.ok) {
    throw new Error(`Could not seed the test logins: ${await response.text()}`);
  }
}
