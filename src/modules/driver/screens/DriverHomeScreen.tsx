import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  LoadingState,
  MapSheet,
  MapTop,
  OfflineState,
  Text,
  TextScaleCap,
} from '@/components';
import { callNumber } from '@/components/links';
import { TripMap } from '@/map/TripMap';
import type { MapInsets } from '@/map/types';
import { useMapRoom } from '@/map/useMapRoom';
import { useOnline } from '@/services/connectionStore';
import { useServices } from '@/services/services';
import { HEADER_TEXT_SCALE } from '@/theme';
import { HomeSummary } from '../components/HomeSummary/HomeSummary';
import { JobOutcome } from '../components/JobOutcome/JobOutcome';
import { OnlineToggle } from '../components/OnlineToggle/OnlineToggle';
import { RefusedSteps } from '../components/RefusedSteps/RefusedSteps';
import { ShiftErrorBanner } from '../components/ShiftErrorBanner/ShiftErrorBanner';
import { VehicleChoice } from '../components/VehicleChoice/VehicleChoice';
import { useOwnPosition } from '../hooks/useOwnPosition';
import type { DriverTabProps } from '../navigation/routes';
import { chosenVehicle, rideVehicles } from '../shift/choices';
import { useDriver } from '../store';
import { styles } from './styles';

/** The heights of what the collapsed sheet shows, in points. */
const PEEK = { toggle: 150, summaryAndVehicle: 265 };

export function DriverHomeScreen({
  navigation,
}: Pick<DriverTabProps<'Drive'>, 'navigation'>): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const room = useMapRoom();
  const driver = useDriver();
  const vehicle = chosenVehicle(driver);

  return (
    <View style={styles.screen}>
      <HomeMap {...room.map} />
      <MapTop {...room.top} />
      <MapSheet
        {...room.sheet}
        peek={PEEK.toggle + PEEK.summaryAndVehicle}
        minPeek={PEEK.toggle}
        title={
          <>
            <TextScaleCap max={HEADER_TEXT_SCALE}>
              <Text variant="heading" role="heading">
                {t('home.title')}
              </Text>
            </TextScaleCap>
            {vehicle && !room.tight && (
              <Text tone="muted">
                {t(`common:service.${vehicle.serviceCode}`)} · {vehicle.plateOrName}
              </Text>
            )}
          </>
        }
      >
        <RefusedSteps />
        {driver.job && (
          <JobOutcome job={driver.job} onDismiss={() => useDriver.setState({ job: null })} />
        )}
        {vehicle && (
          <TextScaleCap>
            <OnlineToggle vehicleId={vehicle.id} />
          </TextScaleCap>
        )}
        <ShiftErrorBanner />
        {vehicle ? (
          <>
            <HomeSummary
              onOpenHistory={() => navigation.navigate('History')}
              onOpenPreorders={() => navigation.navigate('Preorders')}
            />
            <VehicleChoice vehicles={rideVehicles(driver.vehicles ?? [])} chosen={vehicle} />
          </>
        ) : (
          <NoVehicle loaded={driver.vehicles !== null} />
        )}
      </MapSheet>
    </View>
  );
}

function HomeMap(props: { insets: MapInsets; controls: boolean }): ReactElement {
  const { t } = useTranslation('driver');
  const point = useOwnPosition();
  return (
    <TripMap
      {...props}
      focus={point ? [point] : []}
      markers={point ? [{ id: 'me', kind: 'me', point, label: t('job.you') }] : []}
    />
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
