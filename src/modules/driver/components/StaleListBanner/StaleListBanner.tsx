import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Failure } from '@/components';
import { useOnline } from '@/services/connectionStore';

/** Says why a list that loaded earlier may be out of date. */
export function StaleListBanner({ error }: { error: Error | null }): ReactElement {
  const { t } = useTranslation();
  if (useOnline()) return <Failure error={error} />;
  return <Banner status="warning" icon="cloud-offline-outline" title={t('list.offlineTitle')} />;
}
