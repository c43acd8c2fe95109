import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { ProviderTokens } from './firebase/signIn';
import { key } from './keys';

/** Apple's client id on iOS is the bundle id. */
const BUNDLE_ID = 'vn.vunglai.app';

function configuredGoogle(): typeof GoogleSignin {
  GoogleSignin.configure({
    webClientId: key('GOOGLE_WEB_CLIENT_ID'),
    ...(Platform.OS === 'ios' && { iosClientId: key('GOOGLE_CLIENT_ID_IOS') }),
  });
  return GoogleSignin;
}

async function appleSheet() {
  const answer = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  return {
    idToken: answer.identityToken,
    rawNonce: answer.nonce,
    code: answer.authorizationCode,
    clientId: BUNDLE_ID,
  };
}

async function appleWebPage() {
  const clientId = key('APPLE_SERVICE_ID_ANDROID');
  appleAuthAndroid.configure({
    clientId,
    redirectUri: key('APPLE_RETURN_URL_ANDROID'),
  });
  const { id_token: idToken, nonce, code } = await appleAuthAndroid.signIn();
  return { idToken, rawNonce: nonce, code, clientId };
}

/** The library makes the nonce, sends Apple its hash, and returns it raw. */
async function askApple() {
  try {
    return await (Platform.OS === 'ios' ? appleSheet() : appleWebPage());
  } catch (error) {
    // Android rejects with a lone string, which arrives as the message.
    const { code, message } = error as Error & { code?: string };
    const cancelled =
      code === appleAuth.Error.CANCELED ||
      message === appleAuthAndroid.Error?.SIGNIN_CANCELLED;
    if (cancelled) return null;
    throw error;
  }
}

function required(token: string | null | undefined): string {
  if (!token) throw new Error('The provider answered with no token');
  return token;
}

export const providerTokens: ProviderTokens = {
  async google() {
    await GoogleSignin.hasPlayServices();
    // A cancel resolves, with no data.
    const { data } = await configuredGoogle().signIn();
    return data && { idToken: required(data.idToken) };
  },
  async apple() {
    const answer = await askApple();
    return (
      answer && { idToken: required(answer.idToken), rawNonce: answer.rawNonce }
    );
  },
  async appleRevocation() {
    const answer = await askApple();
    return answer && { code: required(answer.code), clientId: answer.clientId };
  },
  async signOut() {
    await configuredGoogle().signOut();
  },
};
