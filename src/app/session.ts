import { onIdTokenChanged } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { userSchema, type User } from '@domain/account/user';
import { sendProfileEdits } from '@/modules/profile';
import { keepWithdrawingTokens } from '@/modules/notifications';
import { useSession, useSignIn } from '@/modules/auth';
import { openDeviceStores, switchUserStores } from './persistedStores';
import type { FirebaseClient } from '@/services/firebase';
import { listenToDoc, type Unsubscribe } from '@/services/listen';

/** Keeps the session's stores in step with whoever is signed in. It needs no network to start. */
export function followSession(firebase: FirebaseClient): Unsubscribe {
  const { auth, db } = firebase;
  let stopUser: Unsubscribe | undefined;

  function onUser(user: User | null): void {
    const known = useSession.getState();
    const wasDeleted = known.user && !user;
    if (wasDeleted) return void auth.signOut();
    useSession.setState({ user, mode: user?.roles.includes('driver') ? known.mode : 'rider' });
    useSignIn.setState({ status: user ? 'signedIn' : 'newcomer' });
  }

  async function switchTo(uid: string | null, verified: boolean): Promise<void> {
    stopUser?.();
    useSignIn.setState({ status: 'starting', uid: null });
    await switchUserStores(uid);
    if (!uid) return useSignIn.setState({ status: 'signedOut' });
    if (!verified) return useSignIn.setState({ status: 'unverified', uid });
    useSignIn.setState({ status: useSession.getState().user ? 'signedIn' : 'opening', uid });
    sendProfileEdits(firebase);
    stopUser = listenToDoc(doc(db, 'users', uid), userSchema, { onData: onUser });
  }

  const stopWithdrawing = keepWithdrawingTokens(firebase);
  let switches = openDeviceStores();
  let last: { uid: string | null; verified: boolean } | undefined;
  const stopAuth = onIdTokenChanged(auth, account => {
    const next = { uid: account?.uid ?? null, verified: account?.emailVerified ?? false };
    if (last?.uid === next.uid && last.verified === next.verified) return;
    last = next;
    switches = switches.finally(() => switchTo(next.uid, next.verified));
  });
  return () => {
    stopAuth();
    void switches.finally(() => stopUser?.());
    stopWithdrawing();
  };
}
