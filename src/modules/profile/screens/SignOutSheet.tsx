import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet } from '@/components';
import { useServices } from '@/services/services';
import { useAction } from '@/services/useAction';
import { signOut, useSession } from '@/modules/auth';
import { useOutbox } from '@/services/outbox';

interface Props {
  onJob: boolean;
  onClose: () => void;
}

export function SignOutSheet({ onJob, onClose }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const { firebase } = useServices();
  const unsentCommands = useOutbox(state => state.entries.length > 0);
  const unsentProfile = useSession(state => state.unsent !== null);
  const leaving = useAction({ mutationFn: () => signOut(firebase) });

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
      {(unsentCommands || unsentProfile) && <Banner status="warning" title={t('signOut.unsent')} />}
    </ConfirmSheet>
  );
}
