import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, showToast } from '@/components';
import { errorText } from '@/i18n/errors';
import { useServices } from '@/services/services';
import { signOut } from '@/modules/auth';
import { useCommand } from '@/services/useCommand';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const { firebase } = useServices();
  const deletion = useCommand('deleteAccount', {
    async onSuccess() {
      await signOut(firebase);
      showToast(t('done'));
    },
  });

  return (
    <ConfirmSheet
      visible
      danger
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      busy={deletion.isPending}
      error={deletion.error ? errorText(deletion.error) : undefined}
      onConfirm={() => deletion.mutate({})}
      onClose={onClose}
    />
  );
}
