import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useServices } from '@/services/services';
import { signOut } from '../sessionQueries';

export function OtherAccountButton(): ReactElement {
  const { t } = useTranslation('account');
  const { firebase } = useServices();
  return <Button variant="plain" label={t('otherAccount')} onPress={() => signOut(firebase)} />;
}
