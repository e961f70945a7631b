import type { User } from '@domain/account/user';
import { errorCodeOf } from '@domain/errors';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import { refusalText } from '@/i18n/errors';
import {
  checkSession,
  listenToLogin,
  listenToUser,
  signOut,
  useSession,
  useSignIn,
  type Login,
} from '@/modules/auth';
import { keepWithdrawingTokens } from '@/modules/notifications';
import { sendProfileEdits } from '@/modules/profile';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { queryClient } from '@/services/queryClient';
import { closeUserStores, openDeviceStores, switchUserStores } from './persistedStores';

function subscribeToSignedOutErrors(firebase: FirebaseClient): Unsubscribe {
  return queryClient.getMutationCache().subscribe(event => {
    const hasFailed = event.type === 'updated' && event.action.type === 'error';
    if (hasFailed && errorCodeOf(event.mutation.state.error) === 'signed_out') {
      void checkSession(firebase);
    }
  });
}

/** The stores stay on the device, so that unsent edits go out when the same user signs in again. */
function requestNewSignIn(): void {
  showToast(refusalText('signed_out'), 'neutral');
  closeUserStores();
  useSignIn.setState({ status: 'signedOut' });
}

/** Keeps the session's stores in step with whoever is signed in. It needs no network to start. */
export function followSession(firebase: FirebaseClient): Unsubscribe {
  let unsubscribeFromUser: Unsubscribe | undefined;

  function applyUser(user: User | null): void {
    const stored = useSession.getState();
    if (stored.user && !user) {
      showToast(i18n.t('profile:deletion.done'));
      return void signOut(firebase);
    }
    useSession.setState({ user, mode: user?.roles.includes('driver') ? stored.mode : 'rider' });
    useSignIn.setState({ status: user ? 'signedIn' : 'onboarding' });
  }

  async function applyLogin({ uid, isVerified, isRevoked }: Login): Promise<void> {
    unsubscribeFromUser?.();
    useSignIn.setState({ status: 'starting', uid: null });
    if (isRevoked) return requestNewSignIn();
    await switchUserStores(uid);
    if (!uid) return useSignIn.setState({ status: 'signedOut' });
    if (!isVerified) return useSignIn.setState({ status: 'unverified', uid });
    useSignIn.setState({ status: useSession.getState().user ? 'signedIn' : 'opening', uid });
    sendProfileEdits(firebase);
    unsubscribeFromUser = listenToUser(firebase, uid, applyUser);
  }

  let queue = openDeviceStores();
  const unsubscribers = [
    keepWithdrawingTokens(firebase),
    subscribeToSignedOutErrors(firebase),
    listenToLogin(firebase, login => {
      queue = queue.finally(() => applyLogin(login));
    }),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    void queue.finally(() => unsubscribeFromUser?.());
  };
}
