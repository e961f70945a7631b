import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { SocialSignIn, SocialToken } from '@/services/ports';
import { revokeAppleAccess } from './appleRevocation';
import type { Settings } from './settings';

/** A provider that is not set up for this phone is left out, and so gets no button. */
export function createSocialSignIn(settings: Settings): SocialSignIn {
  const providers: SocialSignIn = {};
  const webClientId = settings.GOOGLE_WEB_CLIENT_ID;
  // Google's URL scheme for an iOS app is its client id, backwards.
  const iosClientId = settings.GOOGLE_IOS_URL_SCHEME?.split('.').reverse().join('.');

  if (webClientId && (iosClientId || Platform.OS === 'android')) {
    GoogleSignin.configure({ webClientId, iosClientId });
    providers.google = requestGoogleToken;
  }
  if (settings.APPLE_SIGN_IN && appleAuth.isSupported) {
    providers.apple = () => requestAppleToken(settings.FIREBASE_API_KEY);
  }
  return providers;
}

async function requestGoogleToken(): Promise<SocialToken | null> {
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  if (!data) return null;
  // Firebase keeps the session. Ending Google's lets the next sign-in choose another account.
  await GoogleSignin.signOut();
  if (!data.idToken) throw new Error('Google gave no ID token. Check GOOGLE_WEB_CLIENT_ID.');
  return { idToken: data.idToken };
}

async function requestAppleToken(apiKey: string): Promise<SocialToken | null> {
  try {
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken) throw new Error('Apple gave no identity token.');
    return {
      idToken: identityToken,
      rawNonce: nonce,
      revoke: firebaseIdToken => revokeAppleAccess({ apiKey, firebaseIdToken, authorizationCode }),
    };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}
