import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ride } from '@domain/booking/booking';
import { IconButton, MapSheet, MapTop, Row } from '@/components';
import { useMapRoom } from '@/map/useMapRoom';
import { useServices } from '@/services/services';
import { DriverCard, Plate } from '../../components/DriverCard/DriverCard';
import { followDriver } from '../../stores/driverPosition';
import { mapScreen } from '../styles';
import { OtherLiveRides } from './OtherLiveRides';
import { RideActions } from './RideActions';
import { RideMap } from './RideMap';
import { RideSummary } from './RideSummary';
import { SearchProgress } from './SearchProgress';
import { StatusBanner } from './StatusBanner';
import { useStyles } from './styles';

const DRIVER_CARD_HEIGHT = 112;

interface Props {
  ride: Ride;
  changeRows: ReactNode;
  onBack: () => void;
  onOpenRide: (ride: Ride) => void;
}

/** Searching and Trip Live. They share one map, so that it does not reload when a driver accepts. */
export function RideUnderWay({ ride, changeRows, onBack, onOpenRide }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { firebase } = useServices();
  const room = useMapRoom();
  const { id, driverId, driver, vehicle } = ride;
  useEffect(
    () => (driverId ? followDriver(firebase, id, driverId) : undefined),
    [firebase, id, driverId],
  );
  const otherRides = <OtherLiveRides ride={ride} onOpen={onOpenRide} />;

  return (
    <View style={mapScreen}>
      <RideMap {...room.map} ride={ride} />
      <MapTop {...room.top}>
        <Row style={styles.topRow}>
          <IconButton icon="arrow-back" variant="floating" label={t('back')} onPress={onBack} />
          <StatusBanner ride={ride} />
        </Row>
        {!room.tight && otherRides}
      </MapTop>
      <MapSheet
        {...room.sheet}
        peek={driver ? DRIVER_CARD_HEIGHT : undefined}
        title={
          vehicle ? (
            <Plate vehicle={vehicle} tight={room.tight} />
          ) : (
            <SearchProgress startedAt={ride.search?.startedAt ?? ride.createdAt} />
          )
        }
        footer={<RideActions ride={ride} />}
      >
        {room.tight && otherRides}
        {driver && vehicle && <DriverCard driver={driver} vehicle={vehicle} />}
        <RideSummary ride={ride} />
        {changeRows}
      </MapSheet>
    </View>
  );
}
