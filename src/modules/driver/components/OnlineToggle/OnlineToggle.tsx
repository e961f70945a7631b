import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components';
import { useServices } from '@/services/services';
import { useOnline } from '@/services/connectionStore';
import { useDriver, useDriverSignals } from '../../store';

export function OnlineToggle({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t } = useTranslation('driver');
  const { location } = useServices();
  const online = useDriver(driver => driver.online);
  const hasNetwork = useOnline();
  const reachable = useDriverSignals(
    ({ sharing, listening, gps }) => sharing === 'accepted' && listening && gps === 'found',
  );

  async function goOnline(): Promise<void> {
    const allowed = (await location.requestPermission()) === 'granted';
    useDriverSignals.setState({ gps: allowed ? 'finding' : 'denied' });
    if (allowed) useDriver.setState({ online: true, vehicleId });
  }

  const progress = hasNetwork && reachable ? 'home.waiting' : 'home.connecting';
  return (
    <Toggle
      large
      label={t(online ? 'home.online' : 'home.offline')}
      detail={t(online ? progress : 'home.resting')}
      value={online}
      onChange={wanted => (wanted ? void goOnline() : useDriver.setState({ online: false }))}
    />
  );
}
