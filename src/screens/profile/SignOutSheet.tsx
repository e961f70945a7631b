import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND } from '../../../domain/time';
import { Banner, ConfirmSheet } from '../../components';
import { useServices } from '../../providers/services';
import { signOut } from '../../services/auth';
import type { FirebaseClient } from '../../services/firebase';
import { deletePushToken } from '../../services/notices';
import { useFavouriteStore } from '../../stores/favourites';
import { useNotices } from '../../stores/notices';
import { useSession } from '../../stores/session';

/** Without a signal a write never settles, and signing out must still work. */
const LAST_WRITE_WAIT = 3 * SECOND;

async function leave(firebase: FirebaseClient, uid: string): Promise<void> {
  const { pushToken } = useNotices.getState();
  if (pushToken) {
    await Promise.race([
      Promise.allSettled([deletePushToken(firebase, uid, pushToken)]),
      new Promise(resolve => setTimeout(resolve, LAST_WRITE_WAIT)),
    ]);
  }
  await signOut(firebase);
}

interface Props {
  uid: string;
  onJob: boolean;
  onClose: () => void;
}

export function SignOutSheet({ uid, onJob, onClose }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const { firebase } = useServices();
  const unsentFavourites = useFavouriteStore(state => state.outbox.length > 0);
  const unsentProfile = useSession(state => state.unsent !== null);
  const leaving = useMutation({ mutationFn: () => leave(firebase, uid) });

  return (
    <ConfirmSheet
      visible
      title={t('signOut.title')}
      message={t(onJob ? 'onJob' : 'signOut.message')}
      confirmLabel={t('signOut.action')}
      disabled={onJob}
      busy={leaving.isPending}
      onConfirm={leaving.mutate}
      onClose={onClose}
    >
      {(unsentFavourites || unsentProfile) && (
        <Banner status="warning" title={t('signOut.unsent')} />
      )}
    </ConfirmSheet>
  );
}
