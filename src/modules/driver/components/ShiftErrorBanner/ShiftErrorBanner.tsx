import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { openAppSettings } from '@/components/links';
import { useOnline } from '@/services/connectionStore';
import { useDriver, useDriverSignals } from '../../store';

/** The worst thing that stands between the driver and the riders. Over a map it is kept short. */
export function ShiftErrorBanner({ floating }: { floating?: boolean }): ReactElement | null {
  const { t } = useTranslation(['driver', 'common']);
  const onDuty = useDriver(driver => driver.online);
  const hasNetwork = useOnline();
  const listening = useDriverSignals(signals => signals.listening);
  const gps = useDriverSignals(signals => signals.gps);
  const refused = useDriverSignals(signals => signals.sharing === 'refused');

  if (gps === 'denied') {
    return (
      <Banner
        floating={floating}
        status="danger"
        icon="location-outline"
        title={t('shiftError.denied')}
        message={floating ? undefined : t('shiftError.deniedHelp')}
        action={{ label: t('shiftError.settings'), onPress: openAppSettings }}
      />
    );
  }
  if (!hasNetwork || !listening) {
    return (
      <Banner
        floating={floating}
        status="warning"
        icon="cloud-offline-outline"
        title={t('common:reconnecting')}
      />
    );
  }
  if (refused) {
    return (
      <Banner
        floating={floating}
        status="danger"
        title={t('shiftError.refused')}
        message={floating ? undefined : t('shiftError.refusedHelp')}
      />
    );
  }
  if (onDuty && gps === 'unavailable') {
    return (
      <Banner
        floating={floating}
        status="warning"
        icon="locate-outline"
        title={t('shiftError.noGps')}
      />
    );
  }
  return null;
}
