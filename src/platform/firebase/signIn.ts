import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
  type Auth,
  type User as FirebaseUser,
} from 'firebase/auth';
import type { Provider, SignIn, User } from '../../shared/services/remote';

/** The providers' own sign-in sheets. Each gives null when the driver cancels. */
export interface ProviderTokens {
  google(): Promise<{ idToken: string } | null>;
  apple(): Promise<{ idToken: string; rawNonce?: string } | null>;
  appleRevocation: SignIn['appleRevocation'];
  /** Makes the provider ask which account to use next time. */
  signOut(): Promise<void>;
}

async function credentialFrom(tokens: ProviderTokens, provider: Provider) {
  if (provider === 'google') {
    const token = await tokens.google();
    return token && GoogleAuthProvider.credential(token.idToken);
  }
  const token = await tokens.apple();
  return token && new OAuthProvider('apple.com').credential(token);
}

const userOf = (user: FirebaseUser, role: User['role']): User => ({
  id: user.uid,
  name: user.displayName,
  email: user.email,
  // An account linked to both counts as Apple's, whose token is revoked on deletion.
  provider: user.providerData.some(info => info.providerId === 'apple.com')
    ? 'apple'
    : 'google',
  role,
});

/** A role reaches a token only when it is renewed; offline, the saved token has to do. */
async function isModerator(user: FirebaseUser): Promise<boolean> {
  const token = await user
    .getIdTokenResult(true)
    .catch(() => user.getIdTokenResult())
    .catch(() => null);
  return token?.claims.role === 'moderator';
}

export function createSignIn(auth: Auth, tokens: ProviderTokens): SignIn {
  return {
    subscribe: listener =>
      onAuthStateChanged(auth, async user => {
        listener(user && userOf(user, 'driver'));
        if (user && (await isModerator(user)) && auth.currentUser === user) {
          listener(userOf(user, 'moderator'));
        }
      }),

    async signIn(provider) {
      const credential = await credentialFrom(tokens, provider);
      if (credential) await signInWithCredential(auth, credential);
      return credential !== null;
    },

    async signOut() {
      await signOut(auth);
      await tokens.signOut();
    },

    appleRevocation: () => tokens.appleRevocation(),
  };
}
