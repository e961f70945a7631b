import { onAuthStateChanged } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { userSchema } from '../../domain/user';
import { loadPreferences } from '../stores/preferences';
import { useSession, useSignIn } from '../stores/session';
import { switchUserStores } from '../stores/userStore';
import type { FirebaseClient } from './firebase';
import { listenToDoc, type Unsubscribe } from './listen';

/** Keeps the session's stores in step with whoever is signed in. It needs no network to start. */
export function followSession({ auth, db }: FirebaseClient): Unsubscribe {
  let stopUser: Unsubscribe | undefined;

  async function switchTo(uid: string | null): Promise<void> {
    stopUser?.();
    useSignIn.setState({ status: 'starting', uid: null });
    await switchUserStores(uid);
    useSignIn.setState({ status: uid ? 'signedIn' : 'signedOut', uid });
    if (!uid) return;
    stopUser = listenToDoc(doc(db, 'users', uid), userSchema, {
      onData: user => {
        useSession.setState({ user });
        useSignIn.setState({ status: user ? 'signedIn' : 'newcomer' });
      },
    });
  }

  const preferences = loadPreferences();
  let switches: Promise<unknown> = preferences;
  const stopAuth = onAuthStateChanged(auth, account => {
    switches = switches.finally(() => switchTo(account?.uid ?? null));
  });
  return () => {
    stopAuth();
    void switches.finally(() => stopUser?.());
    void preferences.then(stop => stop());
  };
}
