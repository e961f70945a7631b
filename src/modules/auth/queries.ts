import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  signInWithEmailAndPassword,
  type AuthCredential,
} from 'firebase/auth';
import type { Credentials } from '@domain/account/profile';
import { CommandError, type ErrorCode } from '@domain/errors';
import type { SocialProvider, SocialSignIn, SocialToken } from '@/services/ports';
import type { FirebaseClient } from '@/services/firebase';

const REFUSALS: Record<string, ErrorCode> = {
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

function codeOf(error: unknown): ErrorCode {
  return (error instanceof FirebaseError && REFUSALS[error.code]) || 'unexpected';
}

function refuse(error: unknown): never {
  throw new CommandError(codeOf(error));
}

export async function signIn({ auth }: FirebaseClient, login: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, login.email, login.password).catch(refuse);
}

export async function signUp({ auth }: FirebaseClient, login: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(auth, login.email, login.password).catch(refuse);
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
    const code = codeOf(error);
    const isVague = code === 'wrong_credentials' || code === 'unexpected';
    throw new CommandError(isVague ? 'social_sign_in_failed' : code);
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
  await account?.reload().catch(refuse);
  if (!account?.emailVerified) return false;
  await account.getIdToken(true).catch(refuse);
  return true;
}

export function signOut({ auth }: FirebaseClient): Promise<void> {
  return auth.signOut();
}
