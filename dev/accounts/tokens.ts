import type { ProviderTokens } from '../../src/platform/firebase/signIn';
import type { Provider } from '../../src/shared/services/remote';
import { idTokenOf, TEST_LOGINS, type TestLogin } from './logins';

/** Stands in for a provider's sheet: null is a cancel, and a rejection is a refusal. */
export type LoginChooser = (
  logins: readonly TestLogin[],
) => Promise<TestLogin | null>;

export function testProviderTokens(choose: LoginChooser): ProviderTokens {
  async function tokenFrom(provider: Provider) {
    const login = await choose(
      Object.values(TEST_LOGINS).filter(each => each.provider === provider),
    );
    return login && { idToken: idTokenOf(login) };
  }

  return {
    google: () => tokenFrom('google'),
    apple: () => tokenFrom('apple'),
    // The emulated functions hold no Apple key, so they never send this anywhere.
    appleRevocation: async () => ({ code: 'test', clientId: 'test' }),
    signOut: async () => {},
  };
}
