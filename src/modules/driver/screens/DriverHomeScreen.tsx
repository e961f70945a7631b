import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, HeroScreen, LoadingState, OfflineState, TextScaleCap } from '@/components';
import { callNumber } from '@/components/links';
import { useServices } from '@/services/services';
import { useOnline } from '@/services/connectionStore';
import { useDriver } from '../store';
import { useSession } from '@/modules/auth';
import { JobOutcome } from '../components/JobOutcome/JobOutcome';
import { OnlineToggle } from '../components/OnlineToggle/OnlineToggle';
import { TroubleBanner } from '../components/TroubleBanner/TroubleBanner';
import { VehicleChoice } from '../components/VehicleChoice/VehicleChoice';
import { chosenVehicle, rideVehicles } from '../shift/choices';

export function DriverHomeScreen(): ReactElement {
  const { t } = useTranslation('driver');
  const name = useSession(session => session.user?.name);
  const driver = useDriver();
  const vehicle = chosenVehicle(driver);

  return (
    <HeroScreen title={t('home.title')} subtitle={name}>
      {driver.job && (
        <JobOutcome job={driver.job} onDismiss={() => useDriver.setState({ job: null })} />
      )}
      {vehicle && (
        <TextScaleCap>
          <OnlineToggle vehicleId={vehicle.id} />
        </TextScaleCap>
      )}
      <TroubleBanner />
      {vehicle ? (
        <VehicleChoice vehicles={rideVehicles(driver.vehicles ?? [])} chosen={vehicle} />
      ) : (
        <NoVehicle loaded={driver.vehicles !== null} />
      )}
    </HeroScreen>
  );
}

function NoVehicle({ loaded }: { loaded: boolean }): ReactElement {
  const { t } = useTranslation('driver');
  const { operator } = useServices();
  const hasNetwork = useOnline();

  if (!loaded) return hasNetwork ? <LoadingState rows={2} /> : <OfflineState />;
  return (
    <EmptyState
      icon="car-outline"
      title={t('home.noVehicle')}
      message={t('home.noVehicleHelp', { operator: operator.name })}
      action={{ label: t('home.callOperator'), onPress: () => callNumber(operator.phone) }}
    />
  );
}
