import { NativeModules, Platform } from 'react-native';
import { createSocialSignIn } from '@/phone/socialSignIn';

const { RNGoogleSignin: google, RNAppleAuthModule: apple } = NativeModules;
const webOnly = { GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com' };
const all = {
  ...webOnly,
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.1-ios',
  APPLE_SIGN_IN: true,
};
const failure = code => Object.assign(new Error('Failed'), { code });

beforeEach(() => {
  Platform.OS = 'ios';
});

it.each([
  ['ios', {}, []],
  ['ios', webOnly, []],
  ['android', webOnly, ['google']],
  ['ios', all, ['google', 'apple']],
])('on %s with %j offers %j', (platform, settings, providers) => {
  Platform.OS = platform;
  expect(Object.keys(createSocialSignIn(settings))).toEqual(providers);
});

it('hands on the tokens that Firebase needs', async () => {
  const providers = createSocialSignIn(all);
  google.signIn.mockResolvedValue({ idToken: 'from-google' });
  apple.performRequest.mockResolvedValue({ identityToken: 'from-apple', nonce: 'once' });

  expect(await providers.google()).toEqual({ idToken: 'from-google' });
  expect(await providers.apple()).toEqual({ idToken: 'from-apple', rawNonce: 'once' });
  expect(google.configure.mock.lastCall[0].iosClientId).toBe('1-ios.apps.googleusercontent.com');
});

it.each([
  ['google', google.signIn, 'cancelled'],
  ['apple', apple.performRequest, '1001'],
])('tells backing out of %s from a failure', async (provider, nativeCall, cancelled) => {
  const signIn = createSocialSignIn(all)[provider];
  nativeCall.mockRejectedValueOnce(failure(cancelled)).mockRejectedValueOnce(failure('7'));
  expect(await signIn()).toBeNull();
  await expect(signIn()).rejects.toThrow('Failed');
});
