import { onIdTokenChanged } from 'firebase/auth';
import { doc, runTransaction, type DocumentReference } from 'firebase/firestore';
import { userSchema, type User } from '@domain/account/user';
import { SECOND } from '@domain/shared/time';
import type { FirebaseClient } from '@/services/firebase';
import { listenToDoc, type Unsubscribe } from '@/services/listen';

const RETRY_DELAY_MS = 5 * SECOND;

export interface Login {
  uid: string | null;
  isVerified: boolean;
  /** Firebase ended the session by itself, as it does after a password reset. */
  isRevoked: boolean;
}

let isSignOutRequested = false;

export function signOut({ auth }: FirebaseClient): Promise<void> {
  isSignOutRequested = true;
  return auth.signOut();
}

/** Reports who is signed in, at once and after each change. A renewed token is no change. */
export function listenToLogin(
  { auth }: FirebaseClient,
  onLogin: (login: Login) => void,
): Unsubscribe {
  let previous: Login | undefined;
  return onIdTokenChanged(auth, account => {
    const uid = account?.uid ?? null;
    const isVerified = account?.emailVerified ?? false;
    if (previous?.uid === uid && previous.isVerified === isVerified) return;
    const isRevoked = uid === null && !!previous?.uid && !isSignOutRequested;
    isSignOutRequested = false;
    previous = { uid, isVerified, isRevoked };
    onLogin(previous);
  });
}

/**
 * Asks Authentication about the session. The SDK signs a revoked one out. A command can also get
 * `signed_out` because its token could not be renewed offline, and that session must stay.
 */
export async function checkSession({ auth }: FirebaseClient): Promise<void> {
  await auth.currentUser?.reload().catch(() => undefined);
}

/** The rules read `email_verified` from the token, which can be up to an hour older than the login. */
async function renewUnverifiedToken({ auth }: FirebaseClient): Promise<void> {
  const token = await auth.currentUser?.getIdTokenResult();
  if (token?.claims.email_verified === false) await auth.currentUser?.getIdToken(true);
}

/** A transaction's reads are the only ones that bypass the SDK's cache. */
function existsOnServer(ref: DocumentReference): Promise<boolean> {
  return runTransaction(ref.firestore, async tx => (await tx.get(ref)).exists());
}

/**
 * Reports the User, or null once the server has confirmed that there is none. The SDK also reports
 * a document as missing when an update to it is acknowledged before the listener has its content.
 */
export function listenToUser(
  firebase: FirebaseClient,
  uid: string,
  onUser: (user: User | null) => void,
): Unsubscribe {
  const ref = doc(firebase.db, 'users', uid);
  let isMissing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function confirmMissing(): Promise<void> {
    try {
      const exists = await existsOnServer(ref);
      if (isMissing && !exists) onUser(null);
    } catch {
      clearTimeout(retryTimer);
      if (isMissing) retryTimer = setTimeout(confirmMissing, RETRY_DELAY_MS);
    }
  }

  const unsubscribe = listenToDoc(ref, userSchema, {
    onData(user) {
      isMissing = user === null;
      if (user) onUser(user);
      else void confirmMissing();
    },
    onLink(isLive) {
      // The listener retries after a refusal, so a renewal that fails is tried again too.
      if (!isLive) renewUnverifiedToken(firebase).catch(() => undefined);
    },
  });
  return () => {
    isMissing = false;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
