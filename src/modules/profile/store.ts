import type { ProfileEdit } from '@domain/account/profile';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import type { FirebaseClient } from '@/services/firebase';
import { writeProfile } from './queries';
import { useSession } from '@/modules/auth';

/**
 * Hands the unsent edits to Firestore, which queues them and shows them in its snapshots, but
 * forgets them at a restart.
 */
export function sendProfileEdits(firebase: FirebaseClient): void {
  const { user, unsent } = useSession.getState();
  if (!user || !unsent) return;
  void writeProfile(firebase, user.id, unsent)
    .catch(() => showToast(i18n.t('profile:notSaved'), 'danger'))
    .finally(() => {
      if (useSession.getState().unsent === unsent) useSession.setState({ unsent: null });
    });
}

/** Takes effect at once, also offline. */
export function editProfile(firebase: FirebaseClient, edit: ProfileEdit): void {
  useSession.setState(({ user, unsent }) => ({
    user: user && { ...user, ...edit },
    unsent: { ...unsent, ...edit },
  }));
  sendProfileEdits(firebase);
}
