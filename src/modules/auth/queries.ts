import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
  signInWithEmailAndPassword,
  type AuthCredential,
} from 'firebase/auth';
import type { Credentials } from '@domain/account/profile';
import { CommandError, type ErrorCode } from '@domain/errors';
import type { SocialProvider, SocialSignIn, SocialToken } from '@/services/ports';
import type { FirebaseClient } from '@/services/firebase';

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/invalid-email': 'invalid_input',
  'auth/email-already-in-use': 'email_in_use',
  'auth/account-exists-with-different-credential': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/user-disabled': 'account_disabled',
  'auth/user-token-expired': 'signed_out',
  'auth/too-many-requests': 'rate_limited',
  'auth/network-request-failed': 'unreachable',
};

const CREDENTIALS: Record<SocialProvider, (token: SocialToken) => AuthCredential> = {
  google: ({ idToken }) => GoogleAuthProvider.credential(idToken),
  apple: token => new OAuthProvider('apple.com').credential(token),
};

function getErrorCode(error: unknown): ErrorCode {
  return (error instanceof FirebaseError && ERROR_CODES[error.code]) || 'unexpected';
}

function rethrowAuthError(error: unknown): never {
  throw new CommandError(getErrorCode(error));
}

function rethrowProviderError(error: unknown): never {
  const code = getErrorCode(error);
  const isVague = code === 'wrong_credentials' || code === 'unexpected';
  throw new CommandError(isVague ? 'social_sign_in_failed' : code);
}

export async function signIn({ auth }: FirebaseClient, login: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, login.email, login.password).catch(rethrowAuthError);
}

export async function signUp({ auth }: FirebaseClient, login: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(auth, login.email, login.password).catch(rethrowAuthError);
}

/** Does nothing if the user backs out of the provider's own dialog. */
export async function signInWithProvider(
  { auth }: FirebaseClient,
  providers: SocialSignIn,
  provider: SocialProvider,
): Promise<void> {
  try {
    const token = await providers[provider]?.();
    if (token) await signInWithCredential(auth, CREDENTIALS[provider](token));
  } catch (error) {
    rethrowProviderError(error);
  }
}

export type SignInMethod = SocialProvider | 'password';

/** How the user can sign in on this device. Apple comes first, since its token must be revoked. */
export function getSignInMethod(
  { auth }: FirebaseClient,
  providers: SocialSignIn,
): SignInMethod | null {
  const linkedIds = auth.currentUser?.providerData.map(({ providerId }) => providerId) ?? [];
  if (providers.apple && linkedIds.includes('apple.com')) return 'apple';
  if (linkedIds.includes('password')) return 'password';
  return providers.google && linkedIds.includes('google.com') ? 'google' : null;
}

export async function reauthenticateWithPassword(
  { auth }: FirebaseClient,
  password: string,
): Promise<void> {
  const account = auth.currentUser;
  if (!account?.email) throw new CommandError('signed_out');
  const credential = EmailAuthProvider.credential(account.email, password);
  await reauthenticateWithCredential(account, credential).catch(rethrowAuthError);
}

/**
 * Signs in again, and revokes the app's access at a provider that asks for that when an account is
 * deleted. Resolves to false if the user backs out of the provider's dialog.
 */
export async function reauthenticateAndRevoke(
  { auth }: FirebaseClient,
  providers: SocialSignIn,
  provider: SocialProvider,
): Promise<boolean> {
  const account = auth.currentUser;
  if (!account) throw new CommandError('signed_out');
  try {
    const token = await providers[provider]?.();
    if (!token) return false;
    await reauthenticateWithCredential(account, CREDENTIALS[provider](token));
    await token.revoke?.(await account.getIdToken());
    return true;
  } catch (error) {
    rethrowProviderError(error);
  }
}

export function signedInEmail({ auth }: FirebaseClient): string {
  return auth.currentUser?.email ?? '';
}

export function nameFromProvider({ auth }: FirebaseClient): string {
  return auth.currentUser?.displayName ?? '';
}

/** Once the emailed link has been opened, fetches a token that says so. That moves the session on. */
export async function checkVerification({ auth }: FirebaseClient): Promise<boolean> {
  const account = auth.currentUser;
  await account?.reload().catch(rethrowAuthError);
  if (!account?.emailVerified) return false;
  await account.getIdToken(true).catch(rethrowAuthError);
  return true;
}
