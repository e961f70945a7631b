import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroScreen, LoadingState, OfflineState, Wordmark } from '@/components';
import { useOnline } from '@/services/connectionStore';
import { OtherAccountButton } from './OtherAccountButton';

/** Shown between a sign-in on a new device and the arrival of the User. */
export function OpeningScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <HeroScreen top={<Wordmark onHero />} title={t('signIn.title')}>
      {useOnline() ? <LoadingState /> : <OfflineState />}
      <OtherAccountButton />
    </HeroScreen>
  );
}
