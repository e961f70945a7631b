import { NativeModules, Platform } from 'react-native';
import { createSocialSignIn } from '@/phone/socialSignIn';

const { RNGoogleSignin: google, RNAppleAuthModule: apple } = NativeModules;
const webOnly = { GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com' };
const all = {
  ...webOnly,
  FIREBASE_API_KEY: 'sample-key',
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.1-ios',
  APPLE_SIGN_IN: true,
};
const createFailure = code => Object.assign(new Error('Failed'), { code });

it.each([
  [{}, []],
  [webOnly, Platform.select({ android: ['google'], ios: [] })],
  [all, Platform.select({ android: ['google'], ios: ['google', 'apple'] })],
])('with %j offers %j', (settings, providers) => {
  expect(Object.keys(createSocialSignIn(settings))).toEqual(providers);
});

it('returns Google’s ID token', async () => {
  google.signIn.mockResolvedValue({ idToken: 'from-google' });
  expect(await createSocialSignIn(all).google()).toEqual({ idToken: 'from-google' });
});

it.each([
  ['google', google.signIn, 'cancelled'],
  ...(Platform.OS === 'ios' ? [['apple', apple.performRequest, '1001']] : []),
])('tells backing out of %s from a failure', async (provider, nativeCall, cancelled) => {
  const signIn = createSocialSignIn(all)[provider];
  nativeCall
    .mockRejectedValueOnce(createFailure(cancelled))
    .mockRejectedValueOnce(createFailure('7'));
  expect(await signIn()).toBeNull();
  await expect(signIn()).rejects.toThrow('Failed');
});

if (Platform.OS === 'ios') {
  function signInWithApple() {
    const credential = { identityToken: 'from-apple', nonce: 'once', authorizationCode: 'code' };
    apple.performRequest.mockResolvedValue(credential);
    return createSocialSignIn(all).apple();
  }

  it('derives Google’s iOS client id from its URL scheme', () => {
    createSocialSignIn(all);
    expect(google.configure.mock.lastCall[0].iosClientId).toBe('1-ios.apps.googleusercontent.com');
  });

  it('returns Apple’s ID token and nonce', async () => {
    expect(await signInWithApple()).toMatchObject({ idToken: 'from-apple', rawNonce: 'once' });
  });

  it('revokes Apple’s access with the authorization code', async () => {
    globalThis.fetch = jest.fn(async () => Response.json({}));
    await (await signInWithApple()).revoke('firebase-token');

    const [url, { body }] = fetch.mock.lastCall;
    expect(url).toMatch(/\/v2\/accounts:revokeToken\?key=sample-key$/);
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'code',
      idToken: 'firebase-token',
    });
  });

  it('rejects when Firebase refuses the revocation', async () => {
    globalThis.fetch = async () => new Response('INVALID_IDP_RESPONSE', { status: 400 });
    const token = await signInWithApple();
    await expect(token.revoke('firebase-token')).rejects.toThrow('400: INVALID_IDP_RESPONSE');
  });
}
