import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { isOnWater } from '@domain/booking/fleet';
import { formatStopLabel } from '@domain/shared/places';
import { SafetySheet } from '@/modules/booking';
import { useDriverPosition } from '../../stores/driverPosition';

interface Props {
  ride: Ride;
  onClose: () => void;
}

/** Mount it to open it. The vehicle's position is the rider's only while they are aboard. */
export function RideSafetySheet({ ride, onClose }: Props): ReactElement | null {
  const { t } = useTranslation('ride');
  const position = useDriverPosition(ride.id);
  const { driver, vehicle, pickup, dropoff } = ride;
  if (!driver || !vehicle) return null;
  return (
    <SafetySheet
      visible
      onWater={isOnWater(ride.serviceCode)}
      pickup={pickup}
      vehiclePosition={ride.state === 'in_progress' ? position : undefined}
      details={t('live.shared', {
        from: formatStopLabel(pickup, null),
        to: formatStopLabel(dropoff, null),
        driver: driver.name,
        vehicle: `${vehicle.model}, ${vehicle.plateOrName}`,
      })}
      onClose={onClose}
    />
  );
}
